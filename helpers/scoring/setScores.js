import { formatCount, formatScore } from '../text/index.js';
import { setsToWin, winningScore } from './rules.js';

export function countSetsWon(sets) {
	const wonByA = sets.filter(([a, b]) => a > b).length;
	return [wonByA, sets.length - wonByA];
}

function faultInSet(set, rules) {
	const [low, high] = [Math.min(...set), Math.max(...set)];
	const end = winningScore(rules, low);
	if (high < rules.pointsToWin) return `nobody reached ${rules.pointsToWin}`;
	if (high === low) return "a set can't end level";
	if (high < end) return 'a set is won by 2 points';
	return high > end ? `the set would have ended at ${end}` : null;
}

/** Why these sets are not a whole match under the rules, or null if they are. */
export function faultInSets(sets, rules) {
	const needed = setsToWin(rules);
	for (const [index, set] of sets.entries()) {
		const before = countSetsWon(sets.slice(0, index));
		const fault = before.includes(needed)
			? `the match was already over at ${formatScore(before)}`
			: faultInSet(set, rules);
		if (fault) return `Set ${index + 1} (${formatScore(set)}): ${fault}.`;
	}
	if (countSetsWon(sets).includes(needed)) return null;
	return `Set ${sets.length + 1} is missing: it takes ${formatCount(needed, 'set')} to win.`;
}

/** A points list that replays to these sets: level for as long as can be, then the winner's rest. */
export const pointsForSets = (sets) =>
	sets
		.map(([a, b]) => 'AB'.repeat(Math.min(a, b)) + (a > b ? 'A' : 'B').repeat(Math.abs(a - b)))
		.join('')
		.split('');
