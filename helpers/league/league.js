import { groupBy } from '../common/index.js';
import { countHistory } from '../ratings/index.js';
import { DEFAULT_RULES } from '../scoring/index.js';
import { withResults } from '../tournaments/index.js';

/**
 * Everything the app knows, as one immutable value. A change is a pure function
 * `(league, input) => league`, which throws a Refusal where the rules say no.
 */
export const EMPTY_LEAGUE = {
	players: [],
	tournaments: [],
	// Matches are kept by status, so a point touches only the few that are live.
	live: [],
	history: [],
	abandoned: [],
	// The match last opened, which the watch scores, and whether its scoreboard is showing.
	board: { matchId: null, isOpen: false },
	seenCommands: [],
	settings: { defaultRules: DEFAULT_RULES, keepAwake: true, swapAtEndChange: false },
	entitlement: { fullVersion: false, purchaseToken: null, verifiedAt: null },
	tournamentsCreated: 0,
	nextId: 1,
};

/** The league with this history, and with records and tournament results worked out from it. */
export function withHistory(league, history) {
	const resultsOf = groupBy(history, (match) => match.tournamentId);
	return {
		...league,
		history,
		players: countHistory(league.players, history),
		tournaments: league.tournaments.map((tournament) =>
			withResults(tournament, resultsOf.get(tournament.id) ?? []),
		),
	};
}

export const changeSettings = (league, { settings }) => ({
	...league,
	settings: { ...league.settings, ...settings },
});

/** Ids and seen commands carry on, so that a late watch command can't land in a new match. */
export function deleteAllData({ entitlement, tournamentsCreated, nextId, seenCommands }) {
	return { ...EMPTY_LEAGUE, entitlement, tournamentsCreated, nextId, seenCommands };
}
