import { explainTies, rankPlayers } from '../index.js';

/** 'AB 11-5 9-11' is a match between A and B; 'w/o' after it marks a walkover. */
function result(line) {
	const [[playerAId, playerBId], ...rest] = line.split(' ');
	const sets = rest.filter((part) => part !== 'w/o').map((set) => set.split('-').map(Number));
	return { playerAId, playerBId, sets, walkover: rest.includes('w/o') };
}

function rank(players, lines, tieBreak) {
	const table = rankPlayers([...players], lines.map(result), tieBreak);
	return {
		order: table.map(({ place, playerId }) => `${place}${playerId}`).join(' '),
		points: table.map(({ points }) => points),
		ties: explainTies(table, (id) => id),
	};
}

// A, B and C beat each other in turn. A does best among them, and worst against D.
const CIRCLE = ['AB 11-1 11-1', 'BC 11-9 9-11 11-9', 'CA 11-9 9-11 11-9'];
const BEAT_D = ['AD 11-9 0-11 0-11 11-9 11-9', 'BD 11-0 11-0 11-0', 'CD 11-0 11-0 11-0'];

describe('standard', () => {
	test('two tied players are placed by their match, whatever their set difference', () => {
		const { order, ties } = rank('ABC', ['BA 11-9 9-11 11-9', 'AC 11-0 11-0 11-0'], 'standard');
		expect(order).toBe('1B 2A 3C');
		expect(ties).toEqual(['B is above A on their match.']);
	});

	test('a circle goes to overall set difference, then overall point difference', () => {
		expect(rank('ABCD', [...CIRCLE, ...BEAT_D], 'standard')).toEqual({
			order: '1C 2B 3A 4D',
			points: [4, 4, 4, 0],
			ties: ['C is above B on set difference.', 'B is above A on point difference.'],
		});
	});

	test('wins among the tied are counted again for a smaller group', () => {
		const amongFour = ['BA 11-9', 'AC 11-0', 'AD 11-0', 'BD 11-9', 'CB 11-0', 'DC 11-9'];
		const { order, ties } = rank('ABCDE', [...amongFour, 'CE 11-0', 'DE 11-9'], 'standard');
		expect(order).toBe('1B 2A 3D 4C 5E');
		expect(ties[1]).toBe('A is above D on wins among the 4 tied players.');
	});

	test('players whom nothing separates share the place', () => {
		const { order, ties } = rank('ABCD', ['AB 11-5', 'BC 11-5', 'CA 11-5'], 'standard');
		expect(order).toBe('1A 1B 1C 4D');
		expect(ties).toEqual(['A, B and C share 1st place.']);
	});

	test('a table without results explains nothing', () => {
		expect(rank('AB', [], 'standard')).toMatchObject({ order: '1A 1B', ties: [] });
	});
});

describe('ITTF', () => {
	test('only the matches among the tied count', () => {
		expect(rank('ABCD', [...CIRCLE, ...BEAT_D], 'ittf')).toMatchObject({
			order: '1A 2C 3B 4D',
			points: [5, 5, 5, 3],
		});
	});

	test('with sets level, the ratio of rally points decides', () => {
		// A 18/16, C 18/18, B 16/18
		expect(rank('ABC', ['AB 11-5', 'BC 11-7', 'CA 11-7'], 'ittf').order).toBe('1A 2C 3B');
	});

	test('it starts again once someone is placed', () => {
		// C has 25/17 of the rally points. A's 12/15 equals B's 20/25, which leaves them to their match.
		const { order, ties } = rank('BAC', ['AB 11-4', 'BC 16-14', 'CA 11-1'], 'ittf');
		expect([order, ties.at(-1)]).toEqual(['1C 2A 3B', 'A is above B on their match.']);
	});

	test('a walkover loss earns no point', () => {
		expect(rank('ABC', ['AB 11-0 11-0 w/o', 'AC 11-0 11-0'], 'ittf')).toMatchObject({
			order: '1A 2C 3B',
			points: [4, 1, 0],
		});
	});
});
