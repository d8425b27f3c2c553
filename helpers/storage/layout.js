import { matchRows, playerRows, tournamentRows } from './rows.js';

// head → index → pages. Only the head is ever written over, and it is written last.

export const HEAD_KEY = 'head';

/** Written once there is a head, so that a lost head is not mistaken for a fresh install. */
export const MARK_KEY = 'in-use';

/** The league's lists that grow for years, and how their records are stored. */
export const PAGED_LISTS = Object.entries({
	players: playerRows,
	tournaments: tournamentRows,
	history: matchRows('finished'),
	abandoned: matchRows('abandoned'),
});

/** What the storage is known to hold: for each list its records and pages, and their index. */
export const NOTHING_STORED = { lists: {}, index: null, nextKey: 1, isMarked: false };
