import {
	createTournament,
	deleteAllData,
	addPlayer,
	EMPTY_LEAGUE,
	scorePoint,
	undo,
} from '../../helpers/league/index.js';
import { DEFAULT_RULES } from '../../helpers/scoring/index.js';
import { createDeviceStorage, openLeague } from '../../helpers/storage/index.js';
import { generateClub } from '../leagues/generateLeague.js';
import { storeLeague } from '../leagues/storeLeague.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { withFaults } from '../standIns/faultyStores.js';

// Enough for more than one page of matches, and a match that stands at match point.
const club = generateClub({ players: 8, matches: 500 });
const matchId = club.score(club.open(club.casual('Mira', 'Wen', { bestOf: 1 })), 'A'.repeat(10));
const { league } = club;
const draft = {
	name: 'Cup',
	format: 'knockout',
	playerIds: league.players.map(({ id }) => id),
	rules: DEFAULT_RULES,
};

const ACTIONS = [
	['finishing a match', league, scorePoint, { matchId, side: 'A' }],
	['undoing the latest match', league, undo, { matchId: league.history.at(-1).id }],
	['undoing the oldest match', league, undo, { matchId: league.history[0].id }],
	['creating a tournament', league, createTournament, draft],
	['deleting all data', league, deleteAllData, {}],
	['the very first save', EMPTY_LEAGUE, addPlayer, { name: 'Mira' }],
];

const reopen = async (device) => (await openLeague(createDeviceStorage(device))).getLeague();

function keysLeftBehind({ items }) {
	const read = (key) => JSON.parse(items.get(`edgeball:${key}`));
	const { indexKey } = read('head');
	const pages = Object.values(read(indexKey))
		.flat()
		.map(([key]) => key);
	const inUse = ['head', 'in-use', indexKey, ...pages].map((key) => `edgeball:${key}`);
	return [...items.keys()].filter((key) => !inUse.includes(key));
}

/** Runs the action once for each key write that it makes, with that write and all after it failing. */
async function* interruptions(before, change, input) {
	const { items } = before === EMPTY_LEAGUE ? createMemoryStore() : await storeLeague(before);
	for (let allowed = 0; ; allowed += 1) {
		const device = createMemoryStore(items);
		const disk = { writesLeft: Infinity };
		const store = await openLeague(
			createDeviceStorage(withFaults(device, () => --disk.writesLeft < 0)),
		);
		disk.writesLeft = allowed;
		expect(store.apply(change, input)).toBeNull();
		await store.flush();
		if (disk.writesLeft >= 0) return expect(allowed).toBeGreaterThanOrEqual(4);
		yield { device, disk, store };
	}
}

describe.each(ACTIONS)('%s', (_, before, change, input) => {
	test('killed at any write, it reopens before or after, and leaves no key behind', async () => {
		for await (const { device, store } of interruptions(before, change, input)) {
			const relaunched = await openLeague(createDeviceStorage(device));
			expect(relaunched.getLeague()).toEqual(store.hasSaveFailed() ? before : store.getLeague());
			relaunched.apply(addPlayer, { name: 'Next' });
			await relaunched.flush();
			expect(keysLeftBehind(device)).toEqual([]);
		}
	});

	test('with the disk full at any write, the next save that works catches up', async () => {
		for await (const { device, disk, store } of interruptions(before, change, input)) {
			disk.writesLeft = Infinity;
			store.apply(addPlayer, { name: 'Next' });
			await store.flush();
			expect([store.hasSaveFailed(), keysLeftBehind(device)]).toEqual([false, []]);
			expect(await reopen(device)).toEqual(store.getLeague());
		}
	});
});

test('writes keep their order on a disk that is slow by turns', async () => {
	const device = createMemoryStore();
	let writes = 0;
	async function setItem(key, text) {
		await new Promise((resolve) => setTimeout(resolve, [9, 0, 3][writes++ % 3]));
		await device.setItem(key, text);
	}
	const store = await openLeague(createDeviceStorage({ ...device, setItem }));
	for (const name of 'ABCDEFGH') {
		store.apply(addPlayer, { name });
		await new Promise((resolve) => setTimeout(resolve, 2));
	}
	await store.flush();
	expect(await reopen(device)).toEqual(store.getLeague());
});
