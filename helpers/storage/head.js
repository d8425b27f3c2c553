import { decodeRules, encodeRules, matchRows } from './rows.js';

export const FORMAT_VERSION = 1;

export class NewerFormat extends Error {}

const liveRows = matchRows('in_progress');

/** The head holds all that a point can change, and the key of the index of everything else. */
export const encodeHead = (league, { indexKey, nextKey }) =>
	JSON.stringify({
		version: FORMAT_VERSION,
		indexKey,
		nextKey,
		live: league.live.map(liveRows.encode),
		settings: { ...league.settings, defaultRules: encodeRules(league.settings.defaultRules) },
		board: league.board,
		seenCommands: league.seenCommands,
		entitlement: league.entitlement,
		tournamentsCreated: league.tournamentsCreated,
		nextId: league.nextId,
	});

export function decodeHead(text) {
	const { version, indexKey, nextKey, live, settings, ...rest } = JSON.parse(text);
	if (version > FORMAT_VERSION) throw new NewerFormat(`Stored in format ${version}`);

	const counters = [version, nextKey, rest.nextId, rest.tournamentsCreated];
	if (!counters.every(Number.isInteger) || !rest.board || !rest.seenCommands || !rest.entitlement) {
		throw new Error('The head is incomplete');
	}
	const fields = {
		...rest,
		// Copying unpacks the points, which a live match reads at every tap.
		live: live.map((row) => ({ ...liveRows.decode(row) })),
		settings: { ...settings, defaultRules: decodeRules(settings.defaultRules) },
	};
	return { indexKey, nextKey, fields };
}
