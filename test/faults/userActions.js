import * as app from '../../helpers/league/index.js';
import { RULE_SETS } from '../../helpers/scoring/index.js';
import { fixturesOf } from '../../helpers/tournaments/index.js';

const NAMES = ['Ann', 'ANN', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'];
const SIDES = ['A', 'B'];

/** Everything a user can do, each as `[weight, action]`, done to both the model and the store. */
export function userActions({ model, store, pick, random }) {
	const nextId = () => String(store.getLeague().nextId);

	/** The app must refuse exactly what the model does. */
	const both = (verdict, change, input) =>
		expect(store.apply(change, input) === null).toBe(verdict !== false);

	const on = (list, action) => () => list().length > 0 && action(pick(list()));
	const players = () => model.players;
	const live = () => model.live;
	const cups = () => model.tournaments.slice(-2);

	/** A casual pair or a pending fixture: the model's match, and how the app names it. */
	function anyMatch() {
		const cup = random() < 0.8 ? pick(cups()) : undefined;
		const pair = cup && pick(model.pendingPairs(cup));
		if (!pair) {
			const [A, B, rules] = [pick(players()).id, pick(players()).id, pick(RULE_SETS)];
			return [model.start({ id: nextId(), A, B, rules }), { playerAId: A, playerBId: B, rules }];
		}
		const [A, B] = pair;
		const fixtures = fixturesOf(app.findTournament(store.getLeague(), cup.id), []);
		const { id } = fixtures.findLast(
			({ playerAId, playerBId }) => playerAId === A && playerBId === B,
		);
		return [
			model.start({ id: nextId(), A, B, rules: cup.rules, cup }),
			{ tournamentId: cup.id, fixtureId: id, rules: cup.rules },
		];
	}

	function open() {
		const [match, input] = anyMatch();
		both(match, app.openBoard, input);
		return match;
	}

	function score(match) {
		const favourite = pick(SIDES);
		for (let taps = pick([1, 5, 40, 90]); taps > 0; taps -= 1) {
			const side = random() < 0.5 ? favourite : pick(SIDES);
			both(model.point(match, side), app.scorePoint, { matchId: match.id, side });
		}
	}

	function enterResult() {
		const [match, input] = anyMatch();
		const { pointsToWin, bestOf } = input.rules;
		const winner = pick(SIDES);
		const sets = Array((bestOf + 1) / 2).fill(winner === 'A' ? [pointsToWin, 4] : [4, pointsToWin]);
		both(match && model.finish(match, winner, 'entered'), app.enterResult, { ...input, sets });
	}

	function walkover() {
		const [match, winner] = [open(), pick(SIDES)];
		if (match) {
			both(Boolean(match.cup) && model.finish(match, winner, 'walkover'), app.giveWalkover, {
				matchId: match.id,
				winner,
			});
		}
	}

	function undo(match) {
		const confirmed = pick([true, false]);
		both(model.undo(match, confirmed), app.undo, { matchId: match.id, confirmed });
	}

	function name(change, player) {
		const typed = pick(NAMES);
		both(model.name(player, typed), change, { playerId: player.id, name: typed });
	}

	function archive(player) {
		player.archived = random() < 0.3;
		both(true, app.setArchived, { playerId: player.id, archived: player.archived });
	}

	function createTournament() {
		const [format, rules] = [pick(['round_robin', 'knockout', 'king_of_hill']), pick(RULE_SETS)];
		const playerIds = model.players.filter(() => random() < 0.7).map(({ id }) => id);
		const draft = { name: 'Cup', format, playerIds, rules, tieBreak: pick(['standard', 'ittf']) };
		both(model.createTournament(nextId(), format, playerIds, rules), app.createTournament, draft);
	}

	function changeQueue(cup) {
		const [playerId, type] = [pick(players()).id, pick(['join', 'leave', 'skip'])];
		both(model.changeQueue(cup, playerId, type), app.changeQueue, {
			tournamentId: cup.id,
			playerId,
			type,
		});
	}

	return [
		[10, () => name(app.addPlayer, { id: nextId(), archived: false })],
		[2, on(players, (player) => name(app.renamePlayer, player))],
		[2, on(players, archive)],
		[
			2,
			on(players, (player) =>
				both(model.deletePlayer(player), app.deletePlayer, { playerId: player.id }),
			),
		],
		[12, on(players, open)],
		[16, on(live, score)],
		[12, on(players, enterResult)],
		[4, on(players, walkover)],
		[3, on(live, undo)],
		[10, on(() => model.finished.slice(-6), undo)],
		[
			3,
			on(
				() => model.finished.slice(-3),
				(match) => both(model.deleteMatch(match), app.deleteMatch, { matchId: match.id }),
			),
		],
		[3, on(live, (match) => both(model.remove(match), app.abandonMatch, { matchId: match.id }))],
		[
			2,
			on(live, ({ id }) =>
				both(true, pick([app.swapSides, app.switchFirstServer, app.closeBoard]), { matchId: id }),
			),
		],
		[5, createTournament],
		[10, on(cups, changeQueue)],
		[
			1,
			on(cups, (cup) =>
				both(model.finishTournament(cup), app.finishTournament, { tournamentId: cup.id }),
			),
		],
		[
			1,
			() =>
				both(true, app.changeSettings, {
					settings: { defaultRules: pick(RULE_SETS), keepAwake: pick([true, false]) },
				}),
		],
		[4, () => both((model.isFull = true), app.unlockFullVersion, { token: 'token' })],
		[0.2, () => both(model.deleteAll(), app.deleteAllData)],
	];
}
