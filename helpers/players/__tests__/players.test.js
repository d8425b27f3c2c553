import { range } from '../../common/index.js';
import { byRecentPlay, leaderboardOf, readNameList, readPlayerName } from '../index.js';

const named = (...names) => names.map((name) => ({ name }));

describe('a name', () => {
	test.each([
		['  Mira \t Kovač\u00A0', 'Mira Kovač'],
		['Jose\u0301', 'José'],
		['\uFEFFWen\u200B', 'Wen'],
		['🏓'.repeat(30), '🏓'.repeat(30)],
		['👩‍🚀', '👩‍🚀'],
		['<b>__proto__</b>', '<b>__proto__</b>'],
	])('%j is kept as %j', (typed, name) => {
		expect(readPlayerName(typed, [])).toEqual({ name });
	});

	test.each(['', '   ', '\u200B\u200D', '\u3164', '\u2800'])('%j has nothing visible', (typed) => {
		expect(readPlayerName(typed, [])).toEqual({ error: 'Enter a name.' });
	});

	test('is counted in code points', () => {
		expect(readPlayerName('🏓'.repeat(31), []).error).toBe(
			'A name can have 30 characters at most. This one has 31.',
		);
	});

	test.each([
		['JOSE\u0301', 'José'],
		['STRASSE', 'Straße'],
		['o’neil', "O'Neil"],
		['Mi\u200Dra', 'Mira'],
	])('%j is the same as %j', (typed, existing) => {
		expect(readPlayerName(typed, named(existing)).error).toBe(
			`There is already a player called ${existing}.`,
		);
	});

	test('without its accent is another name', () => {
		expect(readPlayerName('Jose', named('José'))).toEqual({ name: 'Jose' });
	});
});

describe('a pasted list', () => {
	test.each([
		'Ada\nBo Li\nCy',
		'Ada, Bo Li,Cy,',
		'\uFEFFAda\r\n\r\n Bo  Li \r\nCy\r\n',
		'1. Ada\n2) Bo Li\n(3) Cy',
		'1 - Ada, 2: Bo Li, #3 Cy',
		'1 Ada\n2 Bo Li\n3 Cy',
		'1\tAda\n2\tBo Li\n3\tCy',
		'- Ada\n• Bo Li\n* Cy',
		'"Ada";"Bo Li";"Cy"',
	])('%j gives three names', (text) => {
		expect(readNameList(text, []).names).toEqual(['Ada', 'Bo Li', 'Cy']);
	});

	test('keeps a number that is part of a name', () => {
		expect(readNameList('50 Cent\nTable 2\n2Pac', []).names).toEqual([
			'50 Cent',
			'Table 2',
			'2Pac',
		]);
	});

	test('reports names that are there already, and names listed twice', () => {
		expect(readNameList('mira, Ada, ADA', named('Mira'))).toEqual({
			names: ['Ada'],
			known: ['mira'],
			repeated: ['ADA'],
		});
	});

	test('names the entry that is too long', () => {
		expect(readNameList(`Ada\n${'x'.repeat(31)}`, []).error).toMatch(
			/^“x{30}…”: A name can have 30/,
		);
	});

	test('takes 500 names and refuses 501', () => {
		const listOf = (count) =>
			range(count)
				.map((index) => `P${index}`)
				.join('\n');
		expect(readNameList(listOf(500), []).names).toHaveLength(500);
		expect(readNameList(listOf(501), [])).toEqual({
			error: 'That is 501 names. Add 500 at most at a time.',
		});
	});
});

test('the leaderboard shares places and leaves archived players out', () => {
	const players = [
		{ id: 'a', rating: 990 },
		{ id: 'b', rating: 1005 },
		{ id: 'c', rating: 1005 },
		{ id: 'd', rating: 1100, archived: true },
	];
	expect(leaderboardOf(players).map(({ place, id }) => `${place}${id}`)).toEqual([
		'1b',
		'1c',
		'3a',
	]);
});

test('those who played last come first', () => {
	const history = [
		{ playerAId: 'b', playerBId: 'c' },
		{ playerAId: 'c', playerBId: 'd' },
	];
	const players = [...'abcd'].map((id) => ({ id }));
	expect(byRecentPlay(players, history).map(({ id }) => id)).toEqual([...'cdba']);
});
