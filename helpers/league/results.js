import { removeById } from '../common/index.js';
import { countMatches, ratingDeltas, ratingGain } from '../ratings/index.js';
import {
	faultInSets,
	isWalkover,
	playerIdsOf,
	pointsForSets,
	replayMatch,
	seenFrom,
} from '../scoring/index.js';
import { addResults } from '../tournaments/index.js';
import { findLiveMatch, findPlayer, findTournament } from './lookups.js';
import { findOrStartMatch, withLiveMatch } from './matches.js';
import { refuseFor, refuseIf } from './Refusal.js';
import { withTournament } from './tournaments.js';

/** Moves a match that has a winner into the history, with its ratings and its tournament. */
function finishMatch(league, decided, now) {
	const [winner, loser] = seenFrom(decided.winner, playerIdsOf(decided)).map((id) =>
		findPlayer(league, id),
	);
	const gain = isWalkover(decided) ? 0 : ratingGain(winner.rating, loser.rating);
	const { ratingDeltaA, ratingDeltaB } = ratingDeltas(decided.winner, gain);
	const match = { ...decided, ratingDeltaA, ratingDeltaB, status: 'finished', endedAt: now };

	const players = league.players.slice();
	for (const player of [winner, loser]) {
		players[players.indexOf(player)] = countMatches(player, [match]);
	}

	const rated = {
		...league,
		live: removeById(league.live, match.id),
		history: league.history.concat([match]),
		players,
	};
	if (!match.tournamentId) return rated;
	const tournament = findTournament(league, match.tournamentId);
	return withTournament(rated, addResults(tournament, [match]));
}

/** A tap that comes after match point changes nothing. */
export function scorePoint(league, { matchId, side, now }) {
	const before = findLiveMatch(league, matchId);
	if (!before) return league;
	const match = { ...before, points: [...before.points, side] };
	const { winner } = replayMatch(match);
	return winner ? finishMatch(league, { ...match, winner }, now) : withLiveMatch(league, match);
}

export function withEnteredSets(match, sets) {
	const points = pointsForSets(sets);
	return { ...match, kind: 'entered', points, winner: points.at(-1) };
}

/** Finishes a match from its set scores alone. */
export function enterResult(league, input) {
	const [started, match] = findOrStartMatch(league, input);
	refuseFor(faultInSets(input.sets, match.rules));
	return finishMatch(started, withEnteredSets(match, input.sets), input.now);
}

/** Points played before a retirement are kept, so taking it back resumes the match. */
export function giveWalkover(league, input) {
	const [started, match] = findOrStartMatch(league, input);
	refuseIf(!match.tournamentId, 'Only a tournament match can be won by walkover.');
	return finishMatch(started, { ...match, kind: 'walkover', winner: input.winner }, input.now);
}
