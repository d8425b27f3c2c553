import { replayMatch } from './replayMatch.js';
import { serverAfter } from './rules.js';
import { SIDES } from './sides.js';

/** For each set, its rallies: who served, who won, and the score afterwards. */
export function ralliesBySet(match) {
	// The points of an entered result only carry its set scores; nobody saw their order.
	if (match.kind === 'entered') return [];

	const remaining = [...match.points];
	const finishedSets = replayMatch(match).sets.map(([a, b]) => remaining.splice(0, a + b));
	const sets = remaining.length > 0 ? [...finishedSets, remaining] : finishedSets;

	return sets.map((points, index) => {
		const setNo = index + 1;
		const score = [0, 0];
		return points.map((winner, played) => {
			score[SIDES.indexOf(winner)] += 1;
			return { setNo, winner, server: serverAfter(match, setNo, played), score: [...score] };
		});
	});
}

/** One side's points on serve and on receive, and its longest run, which may cross sets. */
export function rallyFigures(rallies, side) {
	const serve = { won: 0, played: 0 };
	const receive = { won: 0, played: 0 };
	let run = 0;
	let longestRun = 0;
	for (const { server, winner } of rallies) {
		const share = server === side ? serve : receive;
		share.played += 1;
		share.won += Number(winner === side);
		run = winner === side ? run + 1 : 0;
		longestRun = Math.max(longestRun, run);
	}
	return { serve, receive, longestRun };
}
