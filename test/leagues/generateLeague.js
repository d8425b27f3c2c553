import { range } from '../../helpers/common/index.js';
import { finishTournament, withHistory, withLiveMatch } from '../../helpers/league/index.js';
import { replayMatch } from '../../helpers/scoring/index.js';
import { FORMATS } from '../../helpers/tournaments/index.js';
import { createClub } from './createClub.js';
import { createRandom } from './createRandom.js';

const FIRST_NAMES =
	'Mira Jonas Tomás Wen Priya Olle Amara Kenji Sofia Malik Ines Pavel Noor Elias Yuki Farid'.split(
		' ',
	);
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const TOURNAMENT_SIZE = 5;

/** "Mira" to "Farid", then "Mira 2" and so on. */
export const playerNames = (count) =>
	range(count).map((index) => {
		const lap = Math.floor(index / FIRST_NAMES.length);
		return FIRST_NAMES[index % FIRST_NAMES.length] + (lap > 0 ? ` ${lap + 1}` : '');
	});

/** Plays a match out by chance. Players added earlier are a little better. */
function playByChance(club, input, random) {
	const match = club.match(club.open({ ...input, toss: random() < 0.5 ? 'A' : 'B' }));
	const edge = Number(match.playerAId) < Number(match.playerBId) ? 0.53 : 0.47;
	const rallies = range(300).map(() => (random() < edge ? 'A' : 'B'));
	const { sets, winner } = replayMatch({ ...match, points: rallies });
	const played = sets.flat().reduce((sum, points) => sum + points);

	// Only match point is scored as a tap, which spares ten years of matches a replay for every rally.
	club.league = withLiveMatch(club.league, { ...match, points: rallies.slice(0, played - 1) });
	club.now += 20 * MINUTE;
	club.score(match.id, [winner]);
}

/** Plays up to `limit` fixtures of the newest tournament. */
export function playFixtures(club, limit, random) {
	const pending = club
		.fixtures()
		.filter(({ isPending }) => isPending)
		.slice(0, limit);
	for (const { id, tournamentId } of pending) {
		playByChance(club, { tournamentId, fixtureId: id }, random);
	}
	if (pending.length > 0) playFixtures(club, limit - pending.length, random);
}

/** A club with a seeded history that ends on the day of `until`, with a tournament every week. */
export function generateClub({
	players,
	matches,
	perDay = 15,
	seed = 1,
	until = Date.UTC(2026, 11, 18, 11),
}) {
	const random = createRandom(seed);
	const names = playerNames(players);
	const days = Math.ceil(matches / perDay);
	const club = createClub(names, { now: until - days * DAY });
	const past = { history: [], tournaments: [] };

	function pick(count) {
		const picked = new Set();
		while (picked.size < count) picked.add(names[Math.floor(random() * players)]);
		return [...picked];
	}

	for (const day of range(days)) {
		const quota = Math.min(perDay, matches - past.history.length);
		club.now = until - (days - 1 - day) * DAY;
		if (day % 7 === 2) {
			const format = Object.keys(FORMATS)[day % 3];
			const tournamentId = club.start(format, {
				name: `Week ${Math.ceil(day / 7)}`,
				players: pick(TOURNAMENT_SIZE),
			});
			playFixtures(club, quota, random);
			club.apply(finishTournament, { tournamentId });
		}
		while (club.league.history.length < quota) playByChance(club, club.casual(...pick(2)), random);

		// Set aside each night, so that finishing a match never copies years of them.
		past.history.push(...club.league.history);
		past.tournaments.push(...club.league.tournaments);
		club.league = { ...club.league, history: [], tournaments: [] };
	}

	club.league = withHistory({ ...club.league, tournaments: past.tournaments }, past.history);
	return club;
}
