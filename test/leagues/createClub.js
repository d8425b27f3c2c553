import * as changes from '../../helpers/league/index.js';
import {
	DEFAULT_RULES,
	pointsForSets,
	readSetScores,
	seenFrom,
	sideOf,
} from '../../helpers/scoring/index.js';
import { fixturesOf } from '../../helpers/tournaments/index.js';

const FIRST_EVENING = Date.UTC(2026, 0, 9, 18);

/** A league driven through the app's own changes, with players called by name. */
export function createClub(names, { fullVersion = true, now = FIRST_EVENING } = {}) {
	const club = {
		league: changes.EMPTY_LEAGUE,
		now,

		apply(change, input) {
			club.league = change(club.league, { now: club.now, toss: 'A', ...input });
		},

		player: (name) => club.league.players.find((player) => player.name === name),
		id: (name) => club.player(name).id,
		nameOf: (id) => changes.namesIn(club.league)(id),
		match: (matchId) => changes.findMatch(club.league, matchId),
		tournament: () => club.league.tournaments.at(-1),
		fixtures: () => fixturesOf(club.tournament(), club.league.live),

		// These two name a match for `open`, `play`, `enter` and `walkover`.
		casual: (a, b, rules) => ({
			playerAId: club.id(a),
			playerBId: club.id(b),
			rules: { ...DEFAULT_RULES, ...rules },
		}),
		fixture(a, b) {
			const fixture = club
				.fixtures()
				.find((each) => each.isPending && [a, b].every((name) => sideOf(each, club.id(name))));
			const { id: tournamentId, rules } = club.tournament();
			return {
				tournamentId,
				fixtureId: fixture.id,
				rules,
				firstNamed: sideOf(fixture, club.id(a)),
			};
		},

		open(input) {
			club.apply(changes.openBoard, input);
			return club.league.board.matchId;
		},

		score(matchId, points) {
			for (const side of points) club.apply(changes.scorePoint, { matchId, side });
			return matchId;
		},

		// Results are written from the side of the player named first, who wins unless they say otherwise.
		play: (input, result) => club.score(club.open(input), pointsForSets(setsOf(input, result))),
		enter(input, result) {
			club.apply(changes.enterResult, { ...input, sets: setsOf(input, result) });
			return club.league.history.at(-1).id;
		},
		walkover(input) {
			club.apply(changes.giveWalkover, { ...input, winner: input.firstNamed });
			return club.league.history.at(-1).id;
		},

		start(format, { players = names, rules, ...draft } = {}) {
			const playerIds = players.map(club.id);
			club.apply(changes.createTournament, {
				name: 'Club night',
				format,
				playerIds,
				rules: { ...DEFAULT_RULES, ...rules },
				...draft,
			});
			return club.tournament().id;
		},
	};

	for (let start = 0; start < names.length; start += 500) {
		club.apply(changes.addPlayers, { names: names.slice(start, start + 500) });
	}
	if (fullVersion) club.apply(changes.unlockFullVersion, { token: 'sample-purchase-token' });
	return club;
}

function setsOf({ rules, firstNamed = 'A' }, result = '11-5, 11-7') {
	const { sets, error } = readSetScores(result, rules);
	if (error) throw new Error(error);
	return sets.map((set) => seenFrom(firstNamed, set));
}
