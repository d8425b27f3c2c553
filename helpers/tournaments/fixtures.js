import { range } from '../common/index.js';
import { lastPlayedIn } from '../players/index.js';
import { playerIdsOf, winnerIdOf } from '../scoring/index.js';
import { fixtureIdAt, placeOf } from './fixtureIds.js';
import { formatOf } from './formats/index.js';

// Fixtures are never stored: they follow from the seeding and the matches, so the two can't
// disagree. `live` is always the league's matches in progress.

export const liveMatchesIn = (tournament, live) =>
	live.filter(({ tournamentId }) => tournamentId === tournament.id);

/** Gives `matchAt(round, slot)`: the fixture's match, finished or live, or null. */
function matchFinder(tournament, live) {
	const playing = new Map(liveMatchesIn(tournament, live).map((match) => [match.fixtureId, match]));
	return (round, slot) =>
		tournament.resultsByRound[round]?.[slot] ?? playing.get(fixtureIdAt(round, slot)) ?? null;
}

function fixtureAt(tournament, round, slot, matchAt) {
	const match = matchAt(round, slot);
	const { playerAId, playerBId, isBye } = formatOf(tournament).pairing(
		tournament,
		round,
		slot,
		matchAt,
	);
	return {
		id: fixtureIdAt(round, slot),
		tournamentId: tournament.id,
		round,
		slot,
		playerAId,
		playerBId,
		isBye,
		match,
		matchId: match && match.id,
		winnerId: match && winnerIdOf(match),
		isPending: tournament.status === 'active' && Boolean(playerAId && playerBId) && !match?.winner,
	};
}

/** Every fixture, round by round. */
export function fixturesOf(tournament, live) {
	const matchAt = matchFinder(tournament, live);
	return formatOf(tournament)
		.roundSizes(tournament)
		.flatMap((size, index) =>
			range(size).map((slot) => fixtureAt(tournament, index + 1, slot, matchAt)),
		);
}

/** One fixture, without working out the others; null if there is no such place. */
export function findFixture(tournament, live, fixtureId) {
	const { round, slot } = placeOf(fixtureId);

	const exists = slot < formatOf(tournament).roundSizes(tournament)[round - 1];
	return exists ? fixtureAt(tournament, round, slot, matchFinder(tournament, live)) : null;
}

export const roundNameOf = (tournament, fixtureId) =>
	formatOf(tournament).roundName(tournament, placeOf(fixtureId).round);

/** The matches, finished or live, whose players were decided by this one's result. */
export function matchesDependingOn(tournament, live, match) {
	const place = placeOf(match.fixtureId);
	return [...tournament.results, ...liveMatchesIn(tournament, live)].filter(({ fixtureId }) =>
		formatOf(tournament).dependsOn(placeOf(fixtureId), place),
	);
}

/** The pending fixtures whose players are both free, longest-rested pair first. */
export function upNext(tournament, live, history) {
	const busy = new Set(live.flatMap(playerIdsOf));
	const lastPlayed = lastPlayedIn(history);
	return fixturesOf(tournament, live)
		.filter((fixture) => fixture.isPending && !playerIdsOf(fixture).some((id) => busy.has(id)))
		.map((fixture) => {
			const [a, b] = playerIdsOf(fixture).map(lastPlayed);
			return { fixture, later: Math.max(a, b), earlier: Math.min(a, b) };
		})
		.sort((one, other) => one.later - other.later || one.earlier - other.earlier)
		.map(({ fixture }) => fixture);
}
