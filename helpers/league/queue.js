import { sideOf } from '../scoring/index.js';
import { liveMatchesIn, withResults } from '../tournaments/index.js';
import { findPlayer, findTournament } from './lookups.js';
import { abandonMatch, isUntouched } from './matches.js';
import { refuseUnlessActive } from './players.js';
import { refuseIf } from './Refusal.js';
import { withTournament } from './tournaments.js';

/** Which of 'join', 'skip' and 'leave' are open to a player in king of the hill. */
export function queueOptions({ status, kingId, queue }, playerId) {
	if (status !== 'active' || !kingId) return [];
	if (playerId === kingId) return queue.length > 0 ? ['leave'] : [];
	if (!queue.includes(playerId)) return ['join'];
	return playerId === queue.at(-1) ? ['leave'] : ['skip', 'leave'];
}

function callOffChallenge(league, tournament, playerId) {
	const challenge = liveMatchesIn(tournament, league.live).find((match) => sideOf(match, playerId));
	if (!challenge) return league;
	refuseIf(
		!isUntouched(challenge),
		`${findPlayer(league, playerId).name} is playing. Finish or abandon that match first.`,
	);
	return abandonMatch(league, { matchId: challenge.id });
}

export function changeQueue(league, { tournamentId, playerId, type }) {
	const tournament = findTournament(league, tournamentId);
	refuseIf(!queueOptions(tournament, playerId).includes(type), 'The queue has changed since.');
	if (type === 'join') refuseUnlessActive(league, [playerId]);

	const { results, playerIds, queueChanges } = tournament;
	const changed = {
		...tournament,
		playerIds: [...new Set([...playerIds, playerId])],
		queueChanges: [...queueChanges, { type, playerId, after: results.length }],
	};
	return withTournament(
		callOffChallenge(league, tournament, playerId),
		withResults(changed, results),
	);
}
