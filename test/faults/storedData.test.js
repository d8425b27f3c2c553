import { readFileSync } from 'node:fs';
import { range } from '../../helpers/common/index.js';
import { namesIn, scorePoint, tellResult } from '../../helpers/league/index.js';
import {
	createDeviceStorage,
	FORMAT_VERSION,
	NewerFormat,
	openLeague,
	replaceLeague,
} from '../../helpers/storage/index.js';
import { createClub } from '../leagues/createClub.js';
import { createRandom } from '../leagues/createRandom.js';
import { generateClub, playerNames, playFixtures } from '../leagues/generateLeague.js';
import { storeLeague } from '../leagues/storeLeague.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { byteLength, withAndroidLimits, withFaults } from '../standIns/faultyStores.js';

const HEAD = 'edgeball:head';

const open = (device) => openLeague(createDeviceStorage(device));
const sizesIn = ({ items }) => [...items.values()].map(byteLength);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('damaged data', () => {
	let items;
	beforeAll(async () => {
		({ items } = await storeLeague(generateClub({ players: 6, matches: 500 }).league));
	});

	async function expectRefusal(key, text, kind = Error) {
		const device = createMemoryStore(items);
		if (text === null) device.items.delete(key);
		else device.items.set(key, text);
		const untouched = new Map(device.items);
		await expect(open(withAndroidLimits(device))).rejects.toThrow(kind);
		expect(device.items).toEqual(untouched);
	}

	test('any value missing, cut off or of another shape is refused, and nothing is written', async () => {
		for (const [key, text] of items) {
			if (key === 'edgeball:in-use') continue;
			for (const damaged of [null, '', text.slice(0, -5), 'null', '{}', '[]']) {
				await expectRefusal(key, damaged);
			}
		}
	});

	test('so is a value that the device cannot read back', () =>
		expectRefusal(HEAD, items.get(HEAD).padEnd(2_200_000)));

	test('data from a newer version is told from damage', () =>
		expectRefusal(HEAD, JSON.stringify({ version: FORMAT_VERSION + 1 }), NewerFormat));
});

describe('size', () => {
	async function bytesForAPoint(matches) {
		const club = generateClub({ players: 8, matches });
		const live = range(4).map(() =>
			club.score(club.open(club.casual('Mira', 'Wen')), 'AB'.repeat(30)),
		);
		const written = [];
		const store = await open(
			withFaults(await storeLeague(club.league), (_, text) => void written.push(byteLength(text))),
		);
		store.apply(scorePoint, { matchId: live[0], side: 'A' });
		await store.flush();
		return written;
	}

	test('a point is one small write, whatever the history', async () => {
		const [[small], [large, ...more]] = [await bytesForAPoint(10), await bytesForAPoint(2000)];
		expect(more).toEqual([]);
		expect(large).toBeLessThan(Math.min(small + 30, 4096));
	});

	test('a long best-of-3 to 21 in a tournament takes under 200 bytes', async () => {
		const club = createClub(['Ann', 'Bo']);
		club.start('round_robin', { rules: { pointsToWin: 21 } });
		const before = sum(sizesIn(await storeLeague(club.league)));
		club.play(club.fixture('Ann', 'Bo'), '32-30, 30-32, 32-30');
		expect(sum(sizesIn(await storeLeague(club.league))) - before).toBeLessThan(200);
	});

	test("thousands of matches take few keys, each well within Android's limits", async () => {
		const { league } = generateClub({ players: 30, matches: 3000 });
		const device = createMemoryStore();
		await replaceLeague(createDeviceStorage(withAndroidLimits(device)), league);
		expect(device.items.size).toBeLessThan(20);
		expect(Math.max(...sizesIn(device))).toBeLessThan(64 * 1024);
		expect((await open(withAndroidLimits(device))).getLeague()).toEqual(league);
	});

	test("at Android's cap, the save fails, scoring goes on and what was stored stands", async () => {
		const club = generateClub({ players: 6, matches: 300 });
		const matchId = club.score(
			club.open(club.casual('Mira', 'Wen', { bestOf: 1 })),
			'A'.repeat(10),
		);
		const device = await storeLeague(club.league);
		const store = await open(withAndroidLimits(device, sum(sizesIn(device)) / 2 ** 20));
		store.apply(scorePoint, { matchId, side: 'A' });
		await store.flush();
		expect([store.hasSaveFailed(), store.getLeague().history.length]).toEqual([true, 301]);
		expect((await open(device)).getLeague()).toEqual(club.league);
	});

	test.each([
		['round_robin', 200, 19_900],
		['knockout', 1024, 1023],
	])('a %s of %i is created, saved and reopened', async (format, size, fixtureCount) => {
		const club = createClub(playerNames(size));
		club.start(format);
		playFixtures(club, 20, createRandom(1));
		expect(club.fixtures()).toHaveLength(fixtureCount);
		expect((await open(await storeLeague(club.league))).getLeague()).toEqual(club.league);
	});
});

// Each file is the same small league, as that format version stored it. They are never edited.
test.each(range(FORMAT_VERSION).map((index) => index + 1))(
	'format %i opens whole',
	async (version) => {
		const stored = JSON.parse(readFileSync(`test/formats/${version}.json`, 'utf8'));
		const league = (await open(createMemoryStore(Object.entries(stored)))).getLeague();
		const nameOf = namesIn(league);

		expect(league.history.map((match) => `${match.kind}: ${tellResult(match, nameOf)}`)).toEqual([
			'scored: Mira beat Tomás 2–1 (11–7, 9–11, 12–10)',
			'entered: Wen 🏓 beat Mira 1–0 (21–19)',
			'walkover: Tomás beat Wen 🏓 by walkover',
			'scored: Tomás beat Mira 2–0 (11–5, 11–7)',
			'entered: Tomás beat Wen 🏓 2–0 (11–5, 11–7)',
		]);
		expect(league).toMatchObject({
			players: [
				{
					name: 'Mira',
					rating: 982,
					wins: 1,
					losses: 2,
					streak: -2,
					bestStreak: 1,
					createdAt: '2026-01-09T18:00:00.000Z',
				},
				{ name: 'Tomás', rating: 1018, streak: 2 },
				{ name: 'Wen 🏓', rating: 1000 },
				{ name: 'Olle', archived: true },
			],
			tournaments: [
				{
					format: 'round_robin',
					status: 'finished',
					tieBreak: 'ittf',
					rules: { pointsToWin: 21, bestOf: 1 },
				},
				{ format: 'knockout', status: 'active', results: [{ fixtureId: '1.1' }] },
				{ format: 'king_of_hill', kingId: '2', queue: ['3', '1'], reignCount: 1 },
			],
			live: [
				{
					points: [...'AABAB'],
					firstServer: 'B',
					sidesSwapped: true,
					startedAt: Date.UTC(2026, 0, 9, 18),
				},
			],
			abandoned: [{ points: ['B'], endedAt: Date.UTC(2026, 0, 9, 18, 1) }],
			board: { matchId: league.live[0].id, isOpen: true },
			settings: {
				keepAwake: false,
				swapAtEndChange: true,
				defaultRules: { winByTwo: false, serveInterval: 5 },
			},
			entitlement: { fullVersion: true, purchaseToken: 'sample-purchase-token' },
			seenCommands: [[5, 9]],
			tournamentsCreated: 3,
		});
	},
);
