import kingOfHill from './kingOfHill.js';
import knockout from './knockout.js';
import roundRobin from './roundRobin.js';

/**
 * Every format answers the same questions:
 *
 * - `describePlan(playerCount)`: what setup will make
 * - `matchCount(playerCount)`: how many results complete it
 * - `roundSizes(tournament)`: the number of fixtures in each round
 * - `roundName(tournament, round)`
 * - `pairing(tournament, round, slot, matchAt)`: `{ playerAId, playerBId, isBye }`
 * - `dependsOn(place, earlierPlace)`: whether the earlier fixture's result decided who plays
 * - `hill(tournament)`: `{ kingId, queue, reignCount }`, in a format that has a king
 * - `leaders(tournament)`: who is champion if it ends now
 */
export const FORMATS = { round_robin: roundRobin, knockout, king_of_hill: kingOfHill };

export const formatOf = (tournament) => FORMATS[tournament.format];
