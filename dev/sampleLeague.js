import { closeBoard, finishTournament } from '../helpers/league/index.js';
import { pointsForSets } from '../helpers/scoring/index.js';
import { createRandom } from '../test/leagues/createRandom.js';
import { generateClub, playerNames, playFixtures } from '../test/leagues/generateLeague.js';

const HOUR = 3_600_000;

/** A made-up club: some weeks of results, every format under way, and a match at match point. */
export function sampleLeague(now = Date.now()) {
	const random = createRandom(7);
	const club = generateClub({ players: 7, matches: 60, perDay: 10, until: now - 12 * HOUR });

	function run(format, name, playerCount, played) {
		const tournamentId = club.start(format, { name, players: playerNames(playerCount) });
		playFixtures(club, played, random);
		return tournamentId;
	}

	club.apply(finishTournament, { tournamentId: run('round_robin', 'Autumn league', 5, 10) });
	run('king_of_hill', 'Lunch challenge', 4, 3);
	run('knockout', 'Winter cup', 6, 2);
	const tournamentId = run('round_robin', 'Friday league', 5, 3);

	const fixtureId = club.fixtures().find(({ isPending }) => isPending).id;
	const soFar = [
		[11, 7],
		[9, 11],
		[11, 10],
	];
	club.score(club.open({ tournamentId, fixtureId }), pointsForSets(soFar));
	return closeBoard(club.league);
}
