import * as fc from 'fast-check';
import { DEFAULT_RULES, pointsForSets, readSetScores, replayMatch, RULE_SETS } from '../index.js';

const read = (text, rules) => readSetScores(text, { ...DEFAULT_RULES, ...rules });

test.each([
	'11-7, 9-11, 11-5',
	'11:7 9:11 11:5',
	'11/7;9/11;11/5.',
	'11–7, 9—11, 11−5',
	' 11 - 7 ,\u00A09 -11,\t11- 5 ',
	'11-7\r\n9-11\r\n11-5\r\n',
	'11-7/9-11/11-5',
	'11-7 - 9-11 - 11-5',
	'11 7 9 11 11 5',
	'11.7 9.11 11.5',
	'11-07, 09-11 and 11-05',
	'11 to 7, 9 to 11, and 11 to 5',
	'１１：７，９：１１，１１：５',
	'\u200B11-7, 9-11, 11-5',
	'7, -9, 5',
	'+7 –9 +5',
	'2-1 (11-7, 9-11, 11-5)',
	'2:1 [7,-9,5]',
	'2-1: 11-7 9-11 11-5',
	'2-1 - 7, -9, 5',
	'2 a 1 (11/7, 9/11 e 11/5)',
	'11-7, 9-11, 11-5 (2-1)',
	'11-7,9-11,11-5,0-0,0-0',
	'11:7 9:11 11:5 : :',
])('reads %j', (text) => {
	expect(read(text)).toEqual({
		sets: [
			[11, 7],
			[9, 11],
			[11, 5],
		],
	});
});

test.each([
	['-0, -10', {}, '0-11 10-12'],
	['0 0', {}, '11-0 11-0'],
	['3 -1 2', {}, '11-3 1-11 11-2'],
	['19, 20', { pointsToWin: 21 }, '21-19 22-20'],
	['10, 10', { winByTwo: false }, '11-10 11-10'],
	['7 11', { bestOf: 1 }, '7-11'],
])('reads %j with %j as %s', (text, rules, expected) => {
	expect(
		read(text, rules)
			.sets.map((set) => set.join('-'))
			.join(' '),
	).toBe(expected);
});

test.each([
	['', 'Write the sets like 11-7, 9-11, 11-5.'],
	['11-7, 11-10', 'Set 2 (11–10): a set is won by 2 points.'],
	['11-7, 9-7', 'Set 2 (9–7): nobody reached 11.'],
	['13-7, 11-7', 'Set 1 (13–7): the set would have ended at 11.'],
	['11-11, 11-7', "Set 1 (11–11): a set can't end level."],
	['11-7, 0-0, 11-7', 'Set 2 (0–0): nobody reached 11.'],
	['11-7, 9-11', 'Set 3 is missing: it takes 2 sets to win.'],
	['11-7, 11-7, 11-7', 'Set 3 (11–7): the match was already over at 2–0.'],
	['11-7, 9', "Set 2 (9): it needs both players' points."],
	['2-0 (11-7, 9-11, 11-5)', 'The tally says 2–0, but the sets make it 2–1.'],
	['2-0 (7-11, 9-11)', 'The tally says 2–0, but the sets make it 0–2.'],
	['Jonas won 11-7, 11-7', '“Jonas” is not a score. Write the sets like 11-7, 9-11, 11-5.'],
	['11-7, 11-7'.padEnd(201), 'A result can have 200 characters at most.'],
])('refuses %j', (text, error) => {
	expect(read(text)).toEqual({ error });
});

test('any text gives either the sets of a whole legal match or a message', () => {
	const piece = fc.constantFrom(
		'11-7 ',
		'9:11,',
		'21/19 ',
		'12',
		'10',
		'7 ',
		'-9 ',
		'0',
		'2-1',
		'(',
		')',
		'-',
		' ',
		'e',
		'9'.repeat(30),
	);
	const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 6 }));
	let legal = 0;

	const holds = (text, rules) => {
		const { sets, error } = readSetScores(text, rules);
		if (!sets) return expect(error).toMatch(/^\S.+\.$/su);
		legal += 1;
		const replayed = replayMatch({ rules, firstServer: 'A', points: pointsForSets(sets) });
		expect(replayed).toMatchObject({ sets, winner: expect.any(String) });
	};
	fc.assert(fc.property(anyText, fc.constantFrom(...RULE_SETS), holds), { numRuns: 3000 });
	expect(legal).toBeGreaterThan(50);
});
