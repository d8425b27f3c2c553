import { RULE_SETS } from '../scoring/index.js';

// Records are stored as arrays, without field names and without anything that can be derived.
// The order of every list in this file is part of the stored format.

const KINDS = ['scored', 'entered', 'walkover'];

/** 11132 is: to 11, win by two, best of 3, serve every 2. */
export const encodeRules = ({ pointsToWin, winByTwo, bestOf, serveInterval }) =>
	pointsToWin * 1000 + Number(winByTwo) * 100 + bestOf * 10 + serveInterval;

const RULES_BY_CODE = new Map(RULE_SETS.map((rules) => [encodeRules(rules), rules]));

export function decodeRules(code) {
	const rules = RULES_BY_CODE.get(code);
	if (!rules) throw new Error(`Unknown rules: ${code}`);
	return rules;
}

// A bit for each point, in hexadecimal. The leading 1 keeps opening zeros from vanishing.
const packPoints = (points) =>
	BigInt(`0b1${points.map((side) => (side === 'A' ? 0 : 1)).join('')}`).toString(16);

const unpackPoints = (packed) =>
	BigInt(`0x${packed}`)
		.toString(2)
		.slice(1)
		.split('')
		.map((bit) => (bit === '0' ? 'A' : 'B'));

// Few of the stored matches are ever looked at again, so points are unpacked only when read.
const POINTS_ON_DEMAND = {
	enumerable: true,
	get() {
		return unpackPoints(this.packedPoints);
	},
};

export const matchRows = (status) => ({
	encode: (match) => [
		match.id,
		match.playerAId,
		match.playerBId,
		encodeRules(match.rules),
		KINDS.indexOf(match.kind),
		match.firstServer,
		Number(match.sidesSwapped),
		match.packedPoints ?? packPoints(match.points),
		match.winner,
		match.ratingDeltaA,
		match.startedAt,
		match.endedAt === null ? null : match.endedAt - match.startedAt,
		...(match.tournamentId ? [match.tournamentId, match.fixtureId] : []),
	],

	// By index: destructuring runs an iterator, and a launch comes through here for every match.
	decode(row) {
		const match = {
			id: row[0],
			playerAId: row[1],
			playerBId: row[2],
			rules: decodeRules(row[3]),
			kind: KINDS[row[4]],
			firstServer: row[5],
			sidesSwapped: row[6] === 1,
			status,
			winner: row[8],
			ratingDeltaA: row[9],
			ratingDeltaB: row[9] === null ? null : 0 - row[9],
			startedAt: row[10],
			endedAt: row[11] === null ? null : row[10] + row[11],
			tournamentId: row[12] ?? null,
			fixtureId: row[13] ?? null,
		};
		// Not enumerable, so a changed copy of the match doesn't carry the old points along.
		Object.defineProperty(match, 'packedPoints', { value: row[7] });
		return Object.defineProperty(match, 'points', POINTS_ON_DEMAND);
	},
});

export const playerRows = {
	encode: ({ id, name, archived, createdAt }) => [id, name, archived, createdAt],
	decode: ([id, name, archived, createdAt]) => ({ id, name, archived, createdAt }),
};

export const tournamentRows = {
	encode: ({ id, name, format, playerIds, rules, tieBreak, status, createdAt, queueChanges }) => [
		id,
		name,
		format,
		playerIds,
		encodeRules(rules),
		tieBreak,
		status,
		createdAt,
		queueChanges.map(({ type, playerId, after }) => [type, playerId, after]),
	],
	decode: ([id, name, format, playerIds, rules, tieBreak, status, createdAt, queueChanges]) => ({
		id,
		name,
		format,
		playerIds,
		rules: decodeRules(rules),
		tieBreak,
		status,
		createdAt,
		queueChanges: queueChanges.map(([type, playerId, after]) => ({ type, playerId, after })),
	}),
};
