import * as fc from 'fast-check';
import { createClub } from '../../../test/leagues/createClub.js';
import { ratingDeltas, ratingGain } from '../../ratings/index.js';
import { replayMatch, RULE_SETS } from '../../scoring/index.js';
import { abandonMatch, canDeleteMatch, deleteMatch, switchFirstServer, undo } from '../index.js';

let club;
beforeEach(() => {
	club = createClub(['Ann', 'Bo', 'Cy']);
});

const ratings = () => club.league.players.map(({ rating }) => rating);

test.each(RULE_SETS)('undo is the exact inverse of a point with %j', (rules) => {
	const holds = (points) => {
		club = createClub(['Ann', 'Bo']);
		club.play(club.casual('Bo', 'Ann'));
		const matchId = club.open(club.casual('Ann', 'Bo', rules));
		for (const side of points) {
			const before = club.league;
			if (club.match(matchId).winner) return;
			club.score(matchId, side);
			expect(undo(club.league, { matchId })).toEqual(before);
		}
	};
	fc.assert(
		fc.property(fc.array(fc.constantFrom('A', 'B'), { minLength: 260, maxLength: 260 }), holds),
		{ numRuns: 3 },
	);
});

test('ratings stay zero-sum, and are 1000 plus the stored changes', () => {
	const anyPair = fc.shuffledSubarray(['Ann', 'Bo', 'Cy'], { minLength: 2, maxLength: 2 });
	const holds = (pairs) => {
		club = createClub(['Ann', 'Bo', 'Cy']);
		let ann = 1000;
		for (const pair of pairs) {
			const { ratingDeltaA, ratingDeltaB } = club.match(club.enter(club.casual(...pair)));
			ann += [ratingDeltaA, ratingDeltaB][pair.indexOf('Ann')] ?? 0;
		}
		expect(ratings().reduce((sum, rating) => sum + rating)).toBe(3000);
		expect(ratings()[0]).toBe(ann);
	};
	fc.assert(fc.property(fc.array(anyPair, { maxLength: 40, size: 'max' }), holds));
});

test('from a gap of 720 a win is worth 0, never -0', () => {
	expect([ratingGain(1719, 1000), ratingGain(1720, 1000), ratingGain(1000, 1720)]).toEqual([
		1, 0, 32,
	]);
	for (const winner of 'AB') {
		expect(ratingDeltas(winner, 0)).toEqual({ ratingDeltaA: 0, ratingDeltaB: 0 });
	}
});

test('a tap after match point changes nothing', () => {
	const matchId = club.play(club.casual('Ann', 'Bo'));
	const before = club.league;
	club.score(matchId, 'B');
	expect(club.league).toBe(before);
});

test('nobody faces themself', () => {
	expect(() => club.open(club.casual('Ann', 'Ann'))).toThrow('Pick two different players.');
});

test('the first server can be corrected, and the points stand', () => {
	const matchId = club.score(club.open(club.casual('Ann', 'Bo')), 'AAB');
	club.apply(switchFirstServer, { matchId });
	expect(replayMatch(club.match(matchId))).toMatchObject({ score: [2, 1], server: 'A' });
});

test('with two matches live, ratings are read as each finishes', () => {
	const first = club.open(club.casual('Ann', 'Bo', { bestOf: 1 }));
	club.play(club.casual('Ann', 'Cy'));
	club.score(first, 'A'.repeat(11));
	expect(ratings()).toEqual([1031, 985, 984]);
});

test('an abandoned match changes no rating, and one without points is discarded', () => {
	club.apply(abandonMatch, { matchId: club.open(club.casual('Ann', 'Cy')) });
	club.apply(abandonMatch, { matchId: club.score(club.open(club.casual('Ann', 'Bo')), 'AA') });
	expect(club.league).toMatchObject({
		live: [],
		history: [],
		abandoned: [{ status: 'abandoned', points: ['A', 'A'] }],
	});
	expect(ratings()).toEqual([1000, 1000, 1000]);
});

test('undoing an old result leaves later changes as they are, and recounts streaks', () => {
	club.play(club.casual('Ann', 'Bo'));
	const loss = club.play(club.casual('Bo', 'Ann'));
	club.play(club.casual('Ann', 'Bo'));
	expect(club.player('Ann')).toMatchObject({ rating: 1015, streak: 1, bestStreak: 1 });

	club.apply(undo, { matchId: loss });
	expect(club.player('Ann')).toMatchObject({
		rating: 1032,
		wins: 2,
		losses: 0,
		streak: 2,
		bestStreak: 2,
	});
	expect(club.player('Bo')).toMatchObject({ rating: 968, streak: -2, bestStreak: 0 });
});

test('order follows finishing, even when the clock was set back', () => {
	const first = club.play(club.casual('Ann', 'Bo'));
	club.now -= 86_400_000;
	const second = club.play(club.casual('Bo', 'Ann'));
	expect(club.player('Bo').streak).toBe(1);
	expect([first, second].map((id) => canDeleteMatch(club.league, club.match(id)))).toEqual([
		false,
		true,
	]);
});

test('delete needs a casual match that is the latest of both players', () => {
	const older = club.play(club.casual('Ann', 'Bo'));
	const latest = club.play(club.casual('Bo', 'Cy'));
	expect(() => club.apply(deleteMatch, { matchId: older })).toThrow('latest of both players');
	club.apply(deleteMatch, { matchId: latest });
	expect(ratings()).toEqual([1016, 984, 1000]);

	club.start('round_robin');
	expect(() => club.apply(deleteMatch, { matchId: club.play(club.fixture('Ann', 'Bo')) })).toThrow(
		'casual',
	);
});

test('an entered result is a points list like any other, and is taken back whole', () => {
	const matchId = club.enter(club.casual('Ann', 'Bo'), '7, -9, -12');
	expect(replayMatch(club.match(matchId))).toMatchObject({
		winner: 'B',
		sets: [
			[11, 7],
			[9, 11],
			[12, 14],
		],
	});
	expect(ratings()).toEqual([984, 1016, 1000]);

	club.apply(undo, { matchId });
	expect(club.league).toMatchObject({ live: [], history: [] });
	expect(ratings()).toEqual([1000, 1000, 1000]);
});
