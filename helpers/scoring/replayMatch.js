import { serverAfter, setsToWin, winningScore } from './rules.js';

/**
 * Works the score out from a points list. `sets` holds the finished sets; `score` and `setNo` are
 * those of the set being played or, once there is a winner, of the last one.
 */
export function replayMatch(match) {
	const { rules, points } = match;
	const sets = [];
	const setsWon = [0, 0];
	let score = [0, 0];

	for (const side of points) {
		const own = side === 'A' ? 0 : 1;
		score[own] += 1;
		if (score[own] < winningScore(rules, score[1 - own])) continue;

		sets.push(score);
		setsWon[own] += 1;
		if (setsWon[own] === setsToWin(rules)) {
			return { sets, setsWon, score, setNo: sets.length, server: null, winner: side };
		}
		score = [0, 0];
	}

	const setNo = sets.length + 1;
	const server = serverAfter(match, setNo, score[0] + score[1]);
	return { sets, setsWon, score, setNo, server, winner: null };
}
