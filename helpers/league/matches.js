import { removeById, replaceById } from '../common/index.js';
import { otherSide } from '../scoring/index.js';
import { findFixture } from '../tournaments/index.js';
import { findLiveMatch, findTournament } from './lookups.js';
import { refuseUnlessActive } from './players.js';
import { refuseIf } from './Refusal.js';

/** The fields of a match that has no result yet. */
export const IN_PROGRESS = {
	status: 'in_progress',
	// How the result comes about: 'scored', 'entered' or 'walkover'.
	kind: 'scored',
	winner: null,
	ratingDeltaA: null,
	ratingDeltaB: null,
	endedAt: null,
};

const BLANK_MATCH = {
	id: null,
	playerAId: null,
	playerBId: null,
	rules: null,
	tournamentId: null,
	fixtureId: null,
	firstServer: null,
	sidesSwapped: false,
	points: [],
	startedAt: null,
	...IN_PROGRESS,
};

function liveMatch(league, matchId) {
	const match = findLiveMatch(league, matchId);
	refuseIf(!match, 'This match is no longer in progress.');
	return match;
}

function addMatch(
	league,
	{ playerAId, playerBId, rules, tournamentId = null, fixtureId = null },
	{ firstServer, toss, now },
) {
	const match = {
		...BLANK_MATCH,
		id: String(league.nextId),
		playerAId,
		playerBId,
		rules,
		tournamentId,
		fixtureId,
		firstServer: firstServer ?? toss,
		startedAt: now,
	};
	return [{ ...league, live: [...league.live, match], nextId: league.nextId + 1 }, match];
}

function fixtureMatch(league, input) {
	const { tournamentId, fixtureId } = input;
	const tournament = findTournament(league, tournamentId);
	const fixture = findFixture(tournament, league.live, fixtureId);
	refuseIf(!fixture?.isPending, 'This fixture is not waiting to be played.');
	if (fixture.match) return [league, fixture.match];

	const { playerAId, playerBId } = fixture;
	return addMatch(
		league,
		{ playerAId, playerBId, rules: tournament.rules, tournamentId, fixtureId },
		input,
	);
}

function casualMatch(league, input) {
	const { playerAId, playerBId, rules } = input;
	refuseIf(playerAId === playerBId, 'Pick two different players.');
	refuseUnlessActive(league, [playerAId, playerBId]);
	return addMatch(league, { playerAId, playerBId, rules }, input);
}

/**
 * Finds or starts the live match that the input names, and gives `[league, match]`. It is named by
 * `{ matchId }`, by `{ tournamentId, fixtureId }` or by `{ playerAId, playerBId, rules }`.
 */
export function findOrStartMatch(league, input) {
	if (input.matchId) return [league, liveMatch(league, input.matchId)];
	return input.fixtureId ? fixtureMatch(league, input) : casualMatch(league, input);
}

/** Puts a match on the scoreboard, and so on the watch. */
export function openBoard(league, input) {
	const [started, match] = findOrStartMatch(league, input);
	return { ...started, board: { matchId: match.id, isOpen: true } };
}

export const closeBoard = (league) =>
	league.board.isOpen ? { ...league, board: { ...league.board, isOpen: false } } : league;

export const withLiveMatch = (league, match) => ({
	...league,
	live: replaceById(league.live, match),
});

export function switchFirstServer(league, { matchId }) {
	const match = liveMatch(league, matchId);
	return withLiveMatch(league, { ...match, firstServer: otherSide(match.firstServer) });
}

export function swapSides(league, { matchId }) {
	const match = liveMatch(league, matchId);
	return withLiveMatch(league, { ...match, sidesSwapped: !match.sidesSwapped });
}

/** Opened, but still at 0–0: discarding it loses nothing. */
export const isUntouched = (match) => match.status === 'in_progress' && match.points.length === 0;

export function abandonMatch(league, { matchId, now }) {
	const match = liveMatch(league, matchId);
	const live = removeById(league.live, matchId);
	if (isUntouched(match)) return { ...league, live };
	const abandoned = [...league.abandoned, { ...match, status: 'abandoned', endedAt: now }];
	return { ...league, live, abandoned };
}
