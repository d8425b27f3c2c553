import { createClub } from '../../../test/leagues/createClub.js';
import { championIdsOf, standingsOf } from '../../tournaments/index.js';
import { abandonMatch, changeQueue, finishTournament, NeedsConfirmation, undo } from '../index.js';

let club;
let tournamentId;

function begin(format, draft) {
	club = createClub(['Ann', 'Bo', 'Cy', 'Di', 'Ed']);
	tournamentId = club.start(format, { players: ['Ann', 'Bo', 'Cy', 'Di'], ...draft });
}

function finish() {
	club.apply(finishTournament, { tournamentId });
	return championIdsOf(club.tournament()).map(club.nameOf);
}

describe('round robin', () => {
	beforeEach(() => begin('round_robin'));

	test('a fixture tosses for serve, resumes when opened again, and is freed by abandoning', () => {
		const matchId = club.score(club.open({ ...club.fixture('Ann', 'Bo'), toss: 'B' }), 'A');
		expect(club.match(matchId).firstServer).toBe('B');
		expect(club.open(club.fixture('Ann', 'Bo'))).toBe(matchId);
		club.apply(abandonMatch, { matchId });
		expect(club.match(club.open(club.fixture('Ann', 'Bo'))).points).toEqual([]);
	});

	test('a fixture takes only one result', () => {
		const fixture = club.fixture('Ann', 'Bo');
		club.enter(fixture);
		expect(() => club.enter(fixture)).toThrow('not waiting to be played');
	});

	test('a walkover is straight sets to nil in the table, and nothing in a record', () => {
		club.walkover(club.fixture('Bo', 'Ann'));
		expect(standingsOf(club.tournament())[0]).toMatchObject({
			playerId: club.id('Bo'),
			points: 2,
			setsWon: 2,
			ralliesWon: 22,
			ralliesLost: 0,
		});
		expect(club.player('Bo')).toMatchObject({ rating: 1000, wins: 0, streak: 0 });
	});

	test('taking a retirement back resumes the match at its score', () => {
		const matchId = club.score(club.open(club.fixture('Ann', 'Bo')), 'AAB');
		club.walkover(club.fixture('Bo', 'Ann'));
		club.apply(undo, { matchId });
		expect(club.match(matchId)).toMatchObject({
			status: 'in_progress',
			kind: 'scored',
			points: [...'AAB'],
		});
	});

	test('finishing early abandons live matches, and undoing a result reopens it', () => {
		const matchId = club.play(club.fixture('Cy', 'Ann'));
		club.score(club.open(club.fixture('Bo', 'Di')), 'A');
		expect(finish()).toEqual(['Cy']);
		expect([club.league.live.length, club.league.abandoned.length]).toEqual([0, 1]);
		club.apply(undo, { matchId });
		expect(club.tournament().status).toBe('active');
	});
});

describe('knockout', () => {
	let semiFinal;
	beforeEach(() => {
		begin('knockout');
		semiFinal = { matchId: club.play(club.fixture('Di', 'Ann')) };
		club.walkover(club.fixture('Bo', 'Cy'));
	});

	test('winners move on, and only the final makes a champion', () => {
		const beforeFinal = club.league;
		expect(finish()).toEqual([]);
		club.league = beforeFinal;
		club.play(club.fixture('Bo', 'Di'));
		expect(finish()).toEqual(['Bo']);
	});

	test('undo is blocked by a point or a result in the next match, which is named', () => {
		club.score(club.open(club.fixture('Di', 'Bo')), 'A');
		expect(() => club.apply(undo, { ...semiFinal, confirmed: true })).toThrow(
			'Di vs Bo (Final) has already started',
		);
		club.enter(club.fixture('Di', 'Bo'));
		expect(() => club.apply(undo, semiFinal)).toThrow('Di vs Bo (Final) already has a result');
	});

	test('a next match still at 0–0 is discarded', () => {
		club.open(club.fixture('Di', 'Bo'));
		club.apply(undo, semiFinal);
		expect(club.league.live.map(({ id }) => id)).toEqual([semiFinal.matchId]);
		expect(club.fixtures().at(-1)).toMatchObject({
			playerAId: null,
			playerBId: club.id('Bo'),
			matchId: null,
		});
	});

	test('a later match elsewhere in the bracket blocks nothing', () => {
		begin('knockout', { players: ['Ann', 'Bo', 'Cy', 'Di', 'Ed'] });
		const matchId = club.play(club.fixture('Di', 'Ed'));
		club.play(club.fixture('Bo', 'Cy'));
		club.apply(undo, { matchId });
		expect(club.match(matchId).status).toBe('in_progress');
	});
});

describe('king of the hill', () => {
	beforeEach(() => begin('king_of_hill'));

	const queueChange = (type, name) =>
		club.apply(changeQueue, { tournamentId, type, playerId: club.id(name) });

	function hill() {
		const { kingId, reignCount, queue } = club.tournament();
		return `${club.nameOf(kingId)} (${reignCount}): ${queue.map(club.nameOf).join(' ')}`;
	}

	test('the winner stays on and the loser goes to the back', () => {
		expect(hill()).toBe('Ann (0): Bo Cy Di');
		club.play(club.fixture('Ann', 'Bo'));
		club.play(club.fixture('Ann', 'Cy'));
		expect(hill()).toBe('Ann (2): Di Bo Cy');
		club.play(club.fixture('Di', 'Ann'));
		expect(hill()).toBe('Di (1): Bo Cy Ann');
		expect(finish()).toEqual(['Di']);
	});

	test('the latest result is undone without a question', () => {
		const matchId = club.play(club.fixture('Bo', 'Ann'));
		club.open(club.fixture('Bo', 'Cy'));
		club.apply(undo, { matchId });
		expect(hill()).toBe('Ann (0): Bo Cy Di');
		expect(club.league.live).toHaveLength(1);
	});

	test('an earlier result asks first, rewinds the hill, and keeps later matches as casual', () => {
		queueChange('skip', 'Bo');
		const matchId = club.play(club.fixture('Cy', 'Ann'));
		queueChange('join', 'Ed');
		const later = club.play(club.fixture('Cy', 'Di'));
		club.walkover(club.fixture('Cy', 'Bo'));
		expect(() => club.apply(undo, { matchId })).toThrow(NeedsConfirmation);

		club.apply(undo, { matchId, confirmed: true });
		expect(hill()).toBe('Ann (0): Cy Di Bo');
		expect(club.tournament().playerIds).not.toContain(club.id('Ed'));
		expect(club.league.history).toMatchObject([
			{ id: later, tournamentId: null, fixtureId: null, ratingDeltaA: 15 },
		]);
	});

	test('players join, leave, come back and are skipped', () => {
		club.play(club.fixture('Ann', 'Bo'));
		queueChange('join', 'Ed');
		queueChange('leave', 'Di');
		queueChange('skip', 'Cy');
		expect(hill()).toBe('Ann (1): Bo Ed Cy');
		queueChange('leave', 'Ann');
		queueChange('join', 'Di');
		expect(hill()).toBe('Bo (0): Ed Cy Di');
	});

	test('a challenger can be skipped at 0–0, but not once play has begun', () => {
		club.open(club.fixture('Ann', 'Bo'));
		queueChange('skip', 'Bo');
		expect(club.league.live).toEqual([]);
		club.score(club.open(club.fixture('Ann', 'Cy')), 'A');
		expect(() => queueChange('leave', 'Cy')).toThrow('Cy is playing');
	});
});
