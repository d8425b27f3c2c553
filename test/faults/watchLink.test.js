import * as fc from 'fast-check';
import { findBoardMatch, scorePoint, undo } from '../../helpers/league/index.js';
import { replayMatch } from '../../helpers/scoring/index.js';
import { createDeviceStorage, openLeague } from '../../helpers/storage/index.js';
import { createPhoneLink, serveWatch } from '../../helpers/watch/index.js';
import { createClub } from '../leagues/createClub.js';
import { createRandom } from '../leagues/createRandom.js';
import { storeLeague } from '../leagues/storeLeague.js';
import { createLoopback } from '../standIns/createLoopback.js';

const anyStep = fc.record({
	event: fc.constantFrom(
		'watchTap',
		'watchTap',
		'watchTap',
		'phoneTap',
		'lateMessage',
		'lateMessage',
		'dropLink',
		'mendLink',
		'mendLink',
		'restartWatch',
		'restartPhone',
	),
	tap: fc.constantFrom('A', 'B', 'undo'),
	// What becomes of the first few messages of the step; any more arrive.
	fates: fc.array(fc.constantFrom('arrives', 'arrives', 'lost', 'delayed', 'repeated'), {
		maxLength: 3,
	}),
	number: fc.nat(1000),
});

async function playEvening(steps) {
	const club = createClub(['Ann', 'Bo']);
	// Too long a match for the steps to finish, so that every tap counts.
	const matchId = club.open(club.casual('Ann', 'Bo', { pointsToWin: 21, bestOf: 5 }));
	const storage = createDeviceStorage(await storeLeague(club.league));
	const random = createRandom(5);
	const dice = jest.spyOn(Math, 'random').mockImplementation(random);
	const clock = jest.spyOn(Date, 'now');

	const expected = [];
	const count = (tap) => (tap === 'undo' ? expected.pop() : expected.push(tap));
	const underWay = [];
	let fates = [];
	let isInRange = true;
	let commandsSent = 0;

	const loopback = createLoopback((deliver, { type, side }) => {
		let isCounted = type === 'state';
		commandsSent += Number(!isCounted);
		function arrive() {
			if (isInRange && !isCounted) count(side ?? 'undo');
			isCounted ||= isInRange;
			deliver();
		}
		const fate = fates.shift() ?? 'arrives';
		if (fate === 'delayed' || fate === 'repeated') underWay.push(arrive);
		if (fate === 'arrives' || fate === 'repeated') arrive();
	});

	let store, stopPhone, watch, stopWatch;
	const setInRange = (value) => loopback.setInRange((isInRange = value));
	const events = {
		async restartPhone({ number }) {
			await store?.flush();
			stopPhone?.();
			// The clock may have been set either way meanwhile.
			clock.mockReturnValue(Math.floor((number + random()) * 1e6));
			store = await openLeague(storage);
			stopPhone = serveWatch(store, loopback.phone);
		},
		restartWatch() {
			stopWatch?.();
			watch = createPhoneLink(loopback.watch);
			stopWatch = watch.connect(() => {});
		},
		watchTap({ tap }) {
			const sentAfter = commandsSent + Number(watch.getView().status === 'ready');
			if (tap === 'undo') watch.undo();
			else watch.point(tap);
			expect(commandsSent).toBe(sentAfter);
		},
		phoneTap({ tap }) {
			count(tap);
			store.apply(tap === 'undo' ? undo : scorePoint, { matchId, side: tap });
		},
		lateMessage: ({ number }) => underWay[number % underWay.length]?.(),
		dropLink: () => setInRange(false),
		mendLink: () => setInRange(true),
	};

	await events.restartPhone({ number: 500 });
	events.restartWatch();
	for (const step of steps) {
		fates = [...step.fates];
		await events[step.event](step);
		expect(findBoardMatch(store.getLeague()).points).toEqual(expected);
	}

	fates = [];
	events.mendLink();
	underWay.forEach((arrive) => arrive());
	const match = findBoardMatch(store.getLeague());
	const { score, setsWon, server } = replayMatch(match);
	expect(match.points).toEqual(expected);
	expect(watch.getView()).toMatchObject({
		status: 'ready',
		snapshot: { points: score, sets: setsWon, server },
	});
	clock.mockRestore();
	dice.mockRestore();
}

test("on a bad link, each command that arrives counts once, and the watch ends on the phone's score", async () => {
	await fc.assert(
		fc.asyncProperty(fc.array(anyStep, { maxLength: 60, size: 'max' }), playEvening),
		{ numRuns: 300 },
	);
});
