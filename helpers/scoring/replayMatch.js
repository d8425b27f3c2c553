import { serverAfter, setsToWin, winningScore } from './rules.js';

/**
 * Works the score out from a points list. `sets` holds the finished sets; `score` and `setNo` are
 * those of the set being played or, once there is a winner, of the last one.
 */
export function replayMatch(match) {
	const { rules, points } = match;
	const sets = [];
	const setsWon = [0, 0];
	let a = 0;
	let b = 0;

	// Counted, not `for…of`: an interpreter pays for an iterator at each of a table's many points.
	for (let index = 0; index < points.length; index += 1) {
		const side = points[index];
		const own = side === 'A' ? ++a : ++b;
		if (own < rules.pointsToWin || own < winningScore(rules, a + b - own)) continue;

		sets.push([a, b]);
		if (++setsWon[side === 'A' ? 0 : 1] === setsToWin(rules)) {
			return { sets, setsWon, score: [a, b], setNo: sets.length, server: null, winner: side };
		}
		a = 0;
		b = 0;
	}

	const setNo = sets.length + 1;
	const server = serverAfter(match, setNo, a + b);
	return { sets, setsWon, score: [a, b], setNo, server, winner: null };
}
