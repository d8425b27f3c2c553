import { countMatches, NEW_RECORD } from '../ratings/index.js';
import { playerIdsOf, sideOf } from '../scoring/index.js';
import { findFinishedMatch, matchesOfPlayer } from './lookups.js';
import { refuseIf } from './Refusal.js';

/** Takes a match out of the history, and counts its two players again from what remains. */
export function removeFromHistory(league, match) {
	const history = league.history.slice();
	history.splice(history.lastIndexOf(match), 1);
	const recount = (player) =>
		countMatches({ ...player, ...NEW_RECORD }, matchesOfPlayer(history, player.id));
	return {
		...league,
		history,
		players: league.players.map((player) => (sideOf(match, player.id) ? recount(player) : player)),
	};
}

export function canDeleteMatch({ history }, match) {
	const latestOf = (playerId) => history.findLast((each) => sideOf(each, playerId));
	return !match.tournamentId && playerIdsOf(match).every((id) => latestOf(id)?.id === match.id);
}

export function deleteMatch(league, { matchId }) {
	const match = findFinishedMatch(league, matchId);
	refuseIf(
		!match || !canDeleteMatch(league, match),
		'Only a casual match that is the latest of both players can be deleted.',
	);
	return removeFromHistory(league, match);
}
