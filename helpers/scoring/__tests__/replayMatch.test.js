import * as fc from 'fast-check';
import {
	cuesFor,
	DEFAULT_RULES,
	pointsForSets,
	ralliesBySet,
	rallyFigures,
	replayMatch,
	RULE_SETS,
	sideOnTheLeft,
} from '../index.js';

const matchAt = (scores, rules) => ({
	rules: { ...DEFAULT_RULES, ...rules },
	firstServer: 'A',
	sidesSwapped: false,
	points: pointsForSets(scores),
});

/** The spec, followed one rally at a time as an umpire would, with a serve counter. */
function* umpire({ pointsToWin, winByTwo, bestOf, serveInterval }, firstServer, rallies) {
	const other = { A: 'B', B: 'A' };
	const sets = [];
	const won = { A: 0, B: 0 };
	let [score, opener, server, served] = [{ A: 0, B: 0 }, firstServer, firstServer, 0];
	for (const side of rallies) {
		score[side] += 1;
		served += 1;
		const isDeuce = winByTwo && score.A >= pointsToWin - 1 && score.B >= pointsToWin - 1;
		if (isDeuce || served === serveInterval) [server, served] = [other[server], 0];
		if (score[side] >= pointsToWin && (!winByTwo || score[side] - score[other[side]] >= 2)) {
			sets.push([score.A, score.B]);
			won[side] += 1;
			if (won[side] > bestOf / 2) return yield { sets, server: null, winner: side };
			[score, opener, server, served] = [{ A: 0, B: 0 }, other[opener], other[opener], 0];
		}
		yield { sets, server, winner: null };
	}
}

const anySide = fc.constantFrom('A', 'B');
// Traded points keep sets close, so that deuce comes up often.
const anyRallies = fc
	.array(fc.constantFrom('A', 'B', 'AB', 'BA'), { minLength: 150, maxLength: 150 })
	.map((runs) => [...runs.join('')]);

test('there are 24 rule sets', () => {
	expect(new Set(RULE_SETS.map((rules) => JSON.stringify(rules))).size).toBe(24);
});

describe.each(RULE_SETS)('%j', (rules) => {
	test('sets, server and winner agree with an umpire after every point', () => {
		const agrees = (firstServer, rallies) => {
			const points = [];
			for (const expected of umpire(rules, firstServer, rallies)) {
				points.push(rallies[points.length]);
				const { sets, server, winner } = replayMatch({ rules, firstServer, points });
				expect({ sets, server, winner }).toEqual(expected);
			}
		};
		fc.assert(fc.property(anySide, anyRallies, agrees), { numRuns: 8 });
	});

	test('set point and match point show exactly when the next point could end it', () => {
		const agrees = (rallies) => {
			const after = (points) => ({ rules, firstServer: 'A', points });
			for (let count = 0; count < rallies.length; count += 1) {
				const points = rallies.slice(0, count);
				const now = replayMatch(after(points));
				if (now.winner) return;
				const next = ['A', 'B'].map((side) => replayMatch(after([...points, side])));
				const endsMatch = next.some(({ winner }) => winner);
				const endsSet = next.some(({ sets }) => sets.length > now.sets.length);
				const cues = cuesFor(after(points));
				expect([cues.includes('Match point'), cues.includes('Set point')]).toEqual([
					endsMatch,
					endsSet && !endsMatch,
				]);
			}
		};
		fc.assert(fc.property(anyRallies, agrees), { numRuns: 4 });
	});
});

test('a finished match shows its last set', () => {
	expect(
		replayMatch(
			matchAt([
				[11, 3],
				[12, 10],
			]),
		),
	).toMatchObject({ score: [12, 10], setNo: 2, winner: 'A' });
});

test.each([
	[[[10, 10]], {}, ['Deuce']],
	[[[11, 10]], {}, ['Deuce', 'Set point']],
	[[[10, 10]], { winByTwo: false }, ['Set point']],
	[[[11, 4]], {}, ['Change ends']],
	[
		[
			[11, 4],
			[5, 0],
		],
		{},
		[],
	],
	[
		[
			[11, 4],
			[4, 11],
			[5, 4],
		],
		{},
		['Change ends'],
	],
	[
		[
			[11, 4],
			[4, 11],
			[5, 5],
		],
		{},
		[],
	],
	[[[5, 0]], { bestOf: 1, pointsToWin: 21 }, []],
	[[[3, 10]], { bestOf: 1, pointsToWin: 21 }, ['Change ends']],
	[
		[
			[11, 4],
			[11, 4],
		],
		{},
		[],
	],
])('at %j with %j the cues are %j', (scores, rules, cues) => {
	expect(cuesFor(matchAt(scores, rules))).toEqual(cues);
});

test('sides follow the changes of ends only when asked, on top of a swap by hand', () => {
	const leftAt = (scores, automatic, sidesSwapped = false) =>
		sideOnTheLeft({ ...matchAt(scores), sidesSwapped }, replayMatch(matchAt(scores)), automatic);
	expect(leftAt([[11, 4]], false)).toBe('A');
	expect(leftAt([[11, 4]], true)).toBe('B');
	expect(leftAt([[11, 4]], true, true)).toBe('A');
	expect(
		leftAt(
			[
				[11, 4],
				[4, 11],
				[4, 4],
			],
			true,
		),
	).toBe('A');
	expect(
		leftAt(
			[
				[11, 4],
				[4, 11],
				[4, 5],
			],
			true,
		),
	).toBe('B');
});

test('rally figures count serve, receive and the longest run', () => {
	const rallies = ralliesBySet({ ...matchAt([]), points: [...'ABBBBAA'] }).flat();
	expect(rallies.map(({ server }) => server).join('')).toBe('AABBAAB');
	expect(rallies.at(-1).score).toEqual([3, 4]);
	expect(rallyFigures(rallies, 'B')).toEqual({
		serve: { won: 2, played: 3 },
		receive: { won: 2, played: 4 },
		longestRun: 4,
	});
});

test('an entered result has no rallies', () => {
	expect(
		ralliesBySet({
			...matchAt([
				[11, 3],
				[11, 3],
			]),
			kind: 'entered',
		}),
	).toEqual([]);
});
