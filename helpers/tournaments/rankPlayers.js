import { groupBy } from '../common/index.js';

const POINTS_FOR_A_WIN = 2;

export const setDifference = (row) => row.setsWon - row.setsLost;

export const pointDifference = (row) => row.ralliesWon - row.ralliesLost;

// 0 to 0 is as level as any other draw.
const ratio = (won, lost) => (won === lost ? 1 : won / lost);

// A `mutual` step counts only the matches between the tied players.
export const TIE_BREAKS = {
	standard: {
		label: 'Standard',
		pointsForALoss: 0,
		steps: [
			{ name: 'wins', mutual: true, measure: (row) => row.won },
			{ name: 'set difference', measure: setDifference },
			{ name: 'point difference', measure: pointDifference },
		],
	},
	ittf: {
		label: 'ITTF',
		pointsForALoss: 1,
		steps: [
			{ name: 'points', mutual: true, measure: (row) => row.points },
			{ name: 'set ratio', mutual: true, measure: (row) => ratio(row.setsWon, row.setsLost) },
			{
				name: 'point ratio',
				mutual: true,
				measure: (row) => ratio(row.ralliesWon, row.ralliesLost),
			},
		],
	},
};

const emptyRow = (playerId) => ({
	playerId,
	played: 0,
	won: 0,
	lost: 0,
	points: 0,
	setsWon: 0,
	setsLost: 0,
	ralliesWon: 0,
	ralliesLost: 0,
});

/** `own` is the player's place in each set's pair. */
function addResult(row, own, { sets, walkover }, { pointsForALoss }) {
	let setsWon = 0;
	for (const set of sets) {
		row.ralliesWon += set[own];
		row.ralliesLost += set[1 - own];
		if (set[own] > set[1 - own]) setsWon += 1;
	}
	row.played += 1;
	row.setsWon += setsWon;
	row.setsLost += sets.length - setsWon;
	if (setsWon > sets.length / 2) {
		row.won += 1;
		row.points += POINTS_FOR_A_WIN;
	} else {
		row.lost += 1;
		row.points += walkover ? 0 : pointsForALoss;
	}
}

/** A row for each player, from the results between them, and those results. */
function tabulate(playerIds, results, system) {
	const rows = new Map(playerIds.map((playerId) => [playerId, emptyRow(playerId)]));
	const between = results.filter(
		(result) => rows.has(result.playerAId) && rows.has(result.playerBId),
	);
	for (const result of between) {
		addResult(rows.get(result.playerAId), 0, result, system);
		addResult(rows.get(result.playerBId), 1, result, system);
	}
	return { rows, results: between };
}

/** The players in groups of equal measure, best first. */
const splitBy = (playerIds, measure) =>
	[...groupBy(playerIds, measure)].sort(([one], [other]) => other - one).map(([, group]) => group);

function describeStep({ name, mutual }, tiedCount) {
	if (!mutual) return name;
	return tiedCount === 2 ? 'their match' : `${name} among the ${tiedCount} tied players`;
}

/**
 * The table, best first. Players whom nothing separates share a `place`. Where a tie-break put a
 * player above the next one, `aboveOn` names it.
 */
export function rankPlayers(playerIds, results, tieBreak = 'standard') {
	const system = TIE_BREAKS[tieBreak];
	const overall = tabulate(playerIds, results, system);
	const aboveOn = new Map();

	/** Tied players in order, as groups that stay level. */
	function settle(tied, candidates, steps) {
		if (tied.length === 1) return [tied];
		const mutual = tabulate(tied, candidates, system);
		for (const [index, step] of steps.entries()) {
			const { rows } = step.mutual ? mutual : overall;
			const groups = splitBy(tied, (playerId) => step.measure(rows.get(playerId)));
			if (groups.length === 1) continue;

			// A smaller group has other mutual matches, so those steps start again.
			const nextSteps = step.mutual ? steps : steps.slice(index + 1);
			const settled = groups.map((group) => settle(group, mutual.results, nextSteps));
			for (const levels of settled.slice(0, -1)) {
				aboveOn.set(levels.flat().at(-1), describeStep(step, tied.length));
			}
			return settled.flat();
		}
		return [tied];
	}

	const table = [];
	for (const tied of splitBy(playerIds, (playerId) => overall.rows.get(playerId).points)) {
		for (const level of settle(tied, overall.results, system.steps)) {
			const place = table.length + 1;
			for (const id of level) {
				table.push({ ...overall.rows.get(id), place, aboveOn: aboveOn.get(id) ?? null });
			}
		}
	}
	return table;
}
