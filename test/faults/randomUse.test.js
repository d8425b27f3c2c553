import * as fc from 'fast-check';
import { playerIdsOf } from '../../helpers/scoring/index.js';
import { createDeviceStorage, openLeague } from '../../helpers/storage/index.js';
import { fixturesOf } from '../../helpers/tournaments/index.js';
import { createRandom } from '../leagues/createRandom.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { Model } from './model.js';
import { userActions } from './userActions.js';

const STEPS = 160;

const ids = (list) => list.map(({ id }) => id);

const factsOfLeague = ({ players, live, history, tournaments }) => ({
	players: players.map(({ createdAt, ...player }) => player),
	live: live.map((match) => [match.id, match.tournamentId, match.points.join('')]),
	finished: history.map((match) => [match.id, match.tournamentId, match.winner, match.kind]),
	tournaments: tournaments.map((cup) => ({
		isFinished: cup.status === 'finished',
		results: ids(cup.results),
		pending: fixturesOf(cup, live)
			.filter(({ isPending }) => isPending)
			.map(playerIdsOf)
			.sort(),
		hill: cup.format === 'king_of_hill' && [cup.reignCount, cup.kingId, ...cup.queue],
	})),
});

const factsOfModel = (model) => ({
	players: model.players.map((player) => ({ ...player, ...model.record(player.id) })),
	live: model.live.map((match) => [match.id, match.cup?.id ?? null, match.points]),
	finished: model.finished.map((match) => [
		match.id,
		match.cup?.id ?? null,
		match.winner,
		match.kind,
	]),
	tournaments: model.tournaments.map((cup) => ({
		isFinished: cup.isFinished,
		results: ids(model.resultsOf(cup)),
		pending: model.pendingPairs(cup).sort(),
		hill: cup.format === 'king_of_hill' && [cup.hill.reign, ...cup.hill.line],
	})),
});

async function actAtRandom(seed) {
	const random = createRandom(seed);
	const pick = (list) => list[Math.floor(random() * list.length)];
	const storage = createDeviceStorage(createMemoryStore());
	const model = new Model();
	let store = await openLeague(storage);

	for (let step = 0; step < STEPS; step += 1) {
		const actions = userActions({ model, store, pick, random });
		let draw = random() * actions.reduce((sum, [weight]) => sum + weight, 0);
		const [, act] = actions.find(([weight]) => (draw -= weight) < 0);
		act();

		const league = store.getLeague();
		expect(factsOfLeague(league)).toEqual(factsOfModel(model));
		expect(league.players.reduce((sum, { rating }) => sum + rating, 0)).toBe(
			1000 * league.players.length,
		);

		await store.flush();
		const restarted = await openLeague(storage);
		expect(restarted.getLeague()).toEqual(league);
		if (random() < 0.15) store = restarted;
	}
}

test('after any action, the league agrees with an independent model and with what is stored', async () => {
	await fc.assert(fc.asyncProperty(fc.noShrink(fc.integer({ min: 1, max: 1e6 })), actAtRandom), {
		numRuns: 25,
	});
});
