import { createClub } from '../../../test/leagues/createClub.js';
import { createLoopback } from '../../../test/standIns/createLoopback.js';
import { range } from '../../common/index.js';
import { createStore, findBoardMatch, openBoard } from '../../league/index.js';
import { createPhoneLink, distinctInitials, serveWatch } from '../index.js';
import { hasSeen, withSeen } from '../seenCommands.js';

function pair(league) {
	const loopback = createLoopback((deliver) => deliver());
	const store = createStore(league, async () => {});
	const watch = createPhoneLink(loopback.watch);
	const stopPhone = serveWatch(store, loopback.phone);
	watch.connect(() => {});
	return {
		loopback,
		store,
		watch,
		stopPhone,
		points: () => findBoardMatch(store.getLeague()).points.join(''),
	};
}

function pairMidMatch() {
	const club = createClub(['Ann', 'Bo']);
	const otherId = club.open(club.casual('Bo', 'Ann'));
	const matchId = club.open(club.casual('Ann', 'Bo', { bestOf: 1 }));
	return { ...pair(club.league), matchId, otherId };
}

test('a repeated command counts once, and one that was overtaken still counts', () => {
	const { loopback, matchId, points } = pairMidMatch();
	for (const [seq, side] of [
		[2, 'B'],
		[2, 'B'],
		[1, 'A'],
		[1, 'A'],
	]) {
		loopback.watch.send({ type: 'point', matchId, side, seq });
	}
	expect(points()).toBe('BA');
});

test('a command for another match is ignored and answered, also if that match is opened later', () => {
	const { loopback, store, matchId, otherId, points } = pairMidMatch();
	const answer = jest.fn();
	const command = { type: 'point', matchId: otherId, side: 'A', seq: 1 };
	loopback.watch.onMessage(answer);
	loopback.watch.send(command);
	expect(answer).toHaveBeenCalledWith(expect.objectContaining({ type: 'state', matchId }));

	store.apply(openBoard, { matchId: otherId });
	loopback.watch.send(command);
	expect(points()).toBe('');
});

test('a malformed message changes nothing on either side', () => {
	const { loopback, store, watch, matchId } = pairMidMatch();
	const [league, view] = [store.getLeague(), watch.getView()];
	const point = { type: 'point', matchId, side: 'A', seq: 1 };
	const flaws = [
		{ side: 'C' },
		{ seq: '1' },
		{ seq: -1 },
		{ seq: 1.5 },
		{ matchId: 4 },
		{ type: 'constructor' },
	];
	for (const message of [
		null,
		7,
		'point',
		[],
		{},
		...flaws.map((flaw) => ({ ...point, ...flaw })),
	]) {
		loopback.watch.send(message);
		loopback.phone.send(message);
	}
	loopback.phone.send({ type: 'state', matchId, seq: 2 ** 50, snapshot: { names: 'Ann' } });
	expect(store.getLeague()).toBe(league);
	expect(watch.getView()).toBe(view);
});

test('taps out of range are not queued, and after a reconnect they wait for a snapshot', () => {
	const { loopback, store, watch, stopPhone, points } = pairMidMatch();
	loopback.setInRange(false);
	watch.point('A');
	stopPhone();
	loopback.setInRange(true);
	expect(watch.getView().status).toBe('waiting');
	serveWatch(store, loopback.phone);
	expect([watch.getView().status, points()]).toEqual(['ready', '']);
});

test.each([
	['knockout', ['Bo', 'Cy'], ['Bo', 'Ann']],
	['king_of_hill', ['Ann', 'Bo'], ['Ann', 'Cy']],
])('in a %s, an undo that the phone would stop at is refused', (format, first, second) => {
	const club = createClub(['Ann', 'Bo', 'Cy']);
	club.start(format);
	club.play(club.fixture(...first));
	club.enter(club.fixture(...second));
	const { store, watch } = pair(club.league);
	watch.undo();
	expect(store.getLeague().history).toBe(club.league.history);
	expect(watch.getView()).toMatchObject({ refused: true, snapshot: { finished: true } });
});

test('the record of seen commands stays small and forgets none', () => {
	const seqs = range(500).map((index) => 3 * index);
	const runs = seqs.reduce((seen, seq) => withSeen(seen, seq), []);
	expect(runs).toHaveLength(24);
	expect(seqs.every((seq) => hasSeen(runs, seq))).toBe(true);
});

test.each([
	['Mira', 'jonas', 'M J'],
	['Mira Kovač', 'Max van Berg', 'MK MB'],
	['Mira', 'Max', 'Mi Ma'],
	['Jo Smith', 'Jo Smyth', 'JSi JSy'],
	['Player 1', 'Player 12', 'P1 P12'],
	['Jon', 'Jonas', 'J Ja'],
	['🇸🇪Olle', '👩‍🚀', '🇸🇪 👩‍🚀'],
])('%s and %s are told apart as %s', (a, b, expected) => {
	expect(distinctInitials([a, b]).join(' ')).toBe(expected);
});
