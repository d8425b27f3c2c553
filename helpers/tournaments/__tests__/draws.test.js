import { BracketsManager } from 'brackets-manager';
import { InMemoryDatabase } from 'brackets-memory-db';
import { createClub } from '../../../test/leagues/createClub.js';
import { playerNames } from '../../../test/leagues/generateLeague.js';
import { groupBy, range } from '../../common/index.js';
import { playerIdsOf } from '../../scoring/index.js';
import { FORMATS, roundNameOf, suggestName, upNext } from '../index.js';

const SIZES = range(63).map((index) => index + 2);

function draw(format, size) {
	const club = createClub(playerNames(size));
	club.start(format);
	return club;
}

test('in a round robin of 2 to 64, each pair meets once and everyone appears once a round', () => {
	for (const size of SIZES) {
		const fixtures = draw('round_robin', size).fixtures();
		const pairs = fixtures
			.filter(({ isBye }) => !isBye)
			.map((fixture) => playerIdsOf(fixture).sort().join());
		expect([pairs.length, new Set(pairs).size]).toEqual(Array(2).fill((size * (size - 1)) / 2));

		for (const round of groupBy(fixtures, (fixture) => fixture.round).values()) {
			const appearing = round.flatMap(playerIdsOf).filter(Boolean);
			expect([appearing.length, new Set(appearing).size]).toEqual([size, size]);
			expect(round.filter(({ isBye }) => isBye)).toHaveLength(size % 2);
		}
	}
});

test('in a knockout of 2 to 64, the first round is that of brackets-manager', async () => {
	for (const size of SIZES) {
		const manager = new BracketsManager(new InMemoryDatabase());
		const settings = { size: 2 ** Math.ceil(Math.log2(size)), seedOrdering: ['inner_outer'] };
		await manager.create.stage({
			tournamentId: 0,
			name: 'Cup',
			type: 'single_elimination',
			seeding: playerNames(size),
			settings,
		});
		const { match, participant } = await manager.get.stageData(0);
		const theirs = match
			.filter((each) => each.round_id === 0)
			.map(({ opponent1, opponent2 }) =>
				[opponent1, opponent2].map((slot) => participant[slot?.id]?.name),
			);

		const club = draw('knockout', size);
		const ours = club.fixtures().filter(({ round }) => round === 1);
		expect(ours.map((fixture) => playerIdsOf(fixture).map(club.nameOf))).toEqual(theirs);
	}
});

test('seeds go by rating, then by the order of adding, and are fixed at creation', () => {
	const club = createClub(['Ann', 'Bo', 'Cy', 'Di']);
	club.play(club.casual('Di', 'Ann'));
	club.start('knockout', { players: ['Cy', 'Ann', 'Di', 'Bo'] });
	club.play(club.casual('Cy', 'Di'));
	expect(club.tournament().playerIds.map(club.nameOf)).toEqual(['Di', 'Bo', 'Cy', 'Ann']);
});

test('knockout rounds are named from the final back', () => {
	const cup = draw('knockout', 17).tournament();
	expect([1, 2, 3, 4, 5].map((round) => roundNameOf(cup, `${round}.0`))).toEqual([
		'Round of 32',
		'Round of 16',
		'Quarter-finals',
		'Semi-finals',
		'Final',
	]);
});

test('setup says what it will make, under a name that is free', () => {
	expect(FORMATS.round_robin.describePlan(5)).toBe('10 matches in 5 rounds');
	expect(FORMATS.knockout.describePlan(6)).toBe(
		'5 matches in 3 rounds, with byes for the top 2 seeds',
	);
	expect(suggestName('knockout', [{ name: 'Friday cup' }], new Date(2026, 0, 9))).toBe(
		'Friday cup 2',
	);
});

test('up next has the pairs who are both free, longest rested first', () => {
	const club = createClub(['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Guest']);
	club.start('round_robin', { players: ['Ann', 'Bo', 'Cy', 'Di', 'Ed'] });
	club.play(club.fixture('Cy', 'Di'));
	club.play(club.fixture('Ann', 'Bo'));
	club.open(club.casual('Bo', 'Guest'));

	const next = upNext(club.tournament(), club.league.live, club.league.history);
	const pairs = next.map((fixture) => playerIdsOf(fixture).map(club.nameOf).join('-'));
	expect([pairs.slice(0, 2).sort(), pairs[2], pairs.slice(3).sort()]).toEqual([
		['Cy-Ed', 'Di-Ed'],
		'Ann-Ed',
		['Ann-Cy', 'Ann-Di'],
	]);
});
