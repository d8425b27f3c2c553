import { formatScore, tidyText } from '../text/index.js';
import { winningScore } from './rules.js';
import { countSetsWon, faultInSets } from './setScores.js';
import { seenFrom } from './sides.js';

const MAX_LENGTH = 200;
const HOW_TO = 'Write the sets like 11-7, 9-11, 11-5.';

// No set ends on so few points, so such a pair can only count sets.
const TALLY_IN_FRONT = /^\(?([0-5])(?: ?[:/] ?|- ?| - )([0-5])(?!\d)(?=.*\d)(?: - )?/;
const TALLY_BEHIND = /\( ?([0-5]) ?[-:/] ?([0-5]) ?\)\D*$/;
// In "7 -9" the dash is a sign, so it takes more than that to tell full scores from shorthand.
const CLEAR_PAIR = /\d(?: ?[:/] ?|- ?| - |\.)\d/;
const PAIR_OR_LONE_NUMBER = /(\d+)(?:(?: ?[-:/] ?|[ .])(\d+))?/g;
const SIGNED_NUMBER = /(- ?)?(\d+)/g;

/** Leaves digits and plain punctuation. A short word joins two scores ("to") or two sets ("and"). */
const simplify = (text) =>
	tidyText(
		text
			.normalize('NFKC')
			.trim()
			.replace(/[\r\n]+/g, ','),
	)
		.replace(/[-\u2010-\u2015\u2212]+/g, '-')
		.replace(/[[{]/g, '(')
		.replace(/[\]}]/g, ')')
		.replace(/(\d) ?(?:to|a|à|zu|x|×) ?(?=\d)/gi, '$1:')
		.replace(/(\d,?) [a-z]{1,3} (?=[-+]?\d)/gi, '$1,');

function splitTally(text) {
	const found = text.match(TALLY_IN_FRONT) ?? text.match(TALLY_BEHIND);
	const tally = found?.slice(1).map(Number);
	if (!tally?.some(Boolean)) return { scores: text };
	return { tally, scores: text.slice(0, found.index) + text.slice(found.index + found[0].length) };
}

/** The shorthand gives only the loser's points, with a minus where the first player lost. */
const readShorthand = (scores, rules) =>
	[...scores.matchAll(SIGNED_NUMBER)].map(([, minus, points]) =>
		seenFrom(minus ? 'B' : 'A', [winningScore(rules, Number(points)), Number(points)]),
	);

function readPairs(scores) {
	const sets = [...scores.matchAll(PAIR_OR_LONE_NUMBER)].map(([, ...pair]) =>
		pair.filter(Boolean).map(Number),
	);
	return sets.slice(0, sets.findLastIndex(([a, b]) => a !== 0 || b !== 0) + 1);
}

function readSets(scores, rules) {
	const pairs = readPairs(scores);
	if (CLEAR_PAIR.test(scores)) return pairs;
	// "11 7 11 9" has more numbers than the match has sets, so it can't be shorthand.
	const shorthand = readShorthand(scores, rules);
	const isSpacedPairs = shorthand.length > rules.bestOf && pairs.every((set) => set.length === 2);
	return isSpacedPairs ? pairs : shorthand;
}

function faultInReading(sets, tally, rules) {
	if (sets.length === 0) return HOW_TO;
	const lone = sets.findIndex((set) => set.length < 2);
	if (lone >= 0) return `Set ${lone + 1} (${sets[lone]}): it needs both players' points.`;

	const counted = formatScore(countSetsWon(sets));
	const disagrees = tally && formatScore(tally) !== counted;
	return (
		faultInSets(sets, rules) ??
		(disagrees ? `The tally says ${formatScore(tally)}, but the sets make it ${counted}.` : null)
	);
}

/** Reads a result as people write it. Gives `{ sets }`, a whole legal match, or `{ error }`. */
export function readSetScores(text, rules) {
	if (text.length > MAX_LENGTH) {
		return { error: `A result can have ${MAX_LENGTH} characters at most.` };
	}
	const simple = simplify(text);
	const [stray] = simple.match(/[^-+\d ,;:/.()|&"]+/) ?? [];
	if (stray) return { error: `“${stray}” is not a score. ${HOW_TO}` };

	const { tally, scores } = splitTally(simple);
	const sets = readSets(scores, rules);
	const error = faultInReading(sets, tally, rules);
	return error ? { error } : { sets };
}
