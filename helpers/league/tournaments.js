import { replaceById } from '../common/index.js';
import { byRating } from '../players/index.js';
import { liveMatchesIn, readTournamentName, withResults } from '../tournaments/index.js';
import { limitMet } from './freeTier.js';
import { findTournament } from './lookups.js';
import { abandonMatch } from './matches.js';
import { refuseUnlessActive } from './players.js';
import { refuseFor, refuseIf } from './Refusal.js';

export const withTournament = (league, tournament) => ({
	...league,
	tournaments: replaceById(league.tournaments, tournament),
});

export function createTournament(league, draft) {
	const { format, playerIds, rules, tieBreak = 'standard', now } = draft;
	const { name, error } = readTournamentName(draft.name);
	const entered = new Set(playerIds);
	refuseFor(error ?? limitMet(league, draft));
	refuseIf(entered.size < 2, 'Pick at least 2 players.');
	refuseUnlessActive(league, playerIds);

	const seeds = byRating(league.players.filter(({ id }) => entered.has(id)));
	const tournament = {
		id: String(league.nextId),
		name,
		format,
		playerIds: seeds.map(({ id }) => id),
		rules,
		tieBreak,
		status: 'active',
		createdAt: new Date(now).toISOString(),
		queueChanges: [],
	};
	return {
		...league,
		tournaments: [...league.tournaments, withResults(tournament, [])],
		tournamentsCreated: league.tournamentsCreated + 1,
		nextId: league.nextId + 1,
	};
}

export function finishTournament(league, { tournamentId, now }) {
	const tournament = findTournament(league, tournamentId);
	const stopped = liveMatchesIn(tournament, league.live).reduce(
		(next, { id }) => abandonMatch(next, { matchId: id, now }),
		league,
	);
	return withTournament(stopped, { ...tournament, status: 'finished' });
}
