import {
	formatCount,
	formatDay,
	formatNames,
	formatOrdinal,
	formatSigned,
	searchByName,
} from '../index.js';

test('figures read naturally', () => {
	expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatOrdinal).join(' ')).toBe(
		'1st 2nd 3rd 4th 11th 12th 21st 113th',
	);
	expect([14, 0, -14].map(formatSigned)).toEqual(['+14', '0', '−14']);
	expect([formatCount(1, 'match'), formatCount(2, 'match'), formatCount(0, 'win')]).toEqual([
		'1 match',
		'2 matches',
		'0 wins',
	]);
});

test.each([
	['A', 'A'],
	['ABC', 'A, B and C'],
	['ABCDEF', 'A, B, C, D, E and F'],
	['ABCDEFG', 'A, B, C, D, E and 2 others'],
])('the names %s are listed as %j', (names, expected) => {
	expect(formatNames([...names])).toBe(expected);
});

test('days are named by the local calendar, not by 24 hours', () => {
	const justPastMidnight = new Date(2026, 0, 9, 0, 5);
	const days = [
		new Date(2026, 0, 9, 0, 1),
		new Date(2026, 0, 8, 23, 59),
		new Date(2026, 0, 7, 23, 59),
	];
	expect(days.map((day) => formatDay(day, justPastMidnight))).toEqual([
		'Today',
		'Yesterday',
		'Wednesday 7 Jan 2026',
	]);
});

test('search ignores case, accents and stray spaces', () => {
	expect(searchByName([{ name: 'Tomás' }, { name: 'Wen' }], ' OMAS ')).toEqual([{ name: 'Tomás' }]);
});
