import { memoize } from '../common/index.js';

const indexById = memoize((list) => new Map(list.map((item) => [item.id, item])));

const nameLookup = memoize((players) => (playerId) => indexById(players).get(playerId)?.name);

/** Gives `nameOf(playerId)`: the same function for as long as the players don't change. */
export const namesIn = (league) => nameLookup(league.players);

export const findPlayer = (league, playerId) => league.players.find(({ id }) => id === playerId);

export const findTournament = (league, tournamentId) =>
	indexById(league.tournaments).get(tournamentId);

export const findLiveMatch = (league, matchId) => league.live.find(({ id }) => id === matchId);

export const findFinishedMatch = (league, matchId) =>
	league.history.findLast(({ id }) => id === matchId);

export const findMatch = (league, matchId) =>
	findLiveMatch(league, matchId) ?? findFinishedMatch(league, matchId);

/** The match last opened on the scoreboard, unless it is gone. */
export const findBoardMatch = (league) =>
	league.board.matchId ? findMatch(league, league.board.matchId) : undefined;

export const matchesOfPlayer = (matches, playerId) =>
	matches.filter((match) => match.playerAId === playerId || match.playerBId === playerId);

/** Those of the players who are still there and not archived. */
export const findActivePlayers = (league, playerIds) =>
	playerIds
		.map((id) => indexById(league.players).get(id))
		.filter((player) => player && !player.archived);

export function filterHistory(history, { player, tournament }) {
	const matches = tournament?.results ?? history;
	return player ? matchesOfPlayer(matches, player.id) : matches;
}
