import { memoize, removeById, replaceById } from '../common/index.js';
import { readPlayerName, sortNames } from '../players/index.js';
import { NEW_RECORD } from '../ratings/index.js';
import { sideOf } from '../scoring/index.js';
import { findActivePlayers, findPlayer } from './lookups.js';
import { refuseFor, refuseIf } from './Refusal.js';

const changePlayer = (league, playerId, fields) => ({
	...league,
	players: replaceById(league.players, { ...findPlayer(league, playerId), ...fields }),
});

export function refuseUnlessActive(league, playerIds) {
	refuseIf(
		findActivePlayers(league, playerIds).length < playerIds.length,
		'One of these players is archived or deleted.',
	);
}

/** Adds those of the names that are new. */
export function addPlayers(league, { names, now }) {
	const sorted = sortNames(names, league.players);
	refuseFor(sorted.error);
	const added = sorted.names.map((name, index) => ({
		id: String(league.nextId + index),
		name,
		archived: false,
		createdAt: new Date(now).toISOString(),
		...NEW_RECORD,
	}));
	return {
		...league,
		players: [...league.players, ...added],
		nextId: league.nextId + added.length,
	};
}

export function addPlayer(league, { name, now }) {
	refuseFor(readPlayerName(name, league.players).error);
	return addPlayers(league, { names: [name], now });
}

export function renamePlayer(league, { playerId, name: typed }) {
	const { name, error } = readPlayerName(typed, removeById(league.players, playerId));
	refuseFor(error);
	return changePlayer(league, playerId, { name });
}

export const setArchived = (league, { playerId, archived }) =>
	changePlayer(league, playerId, { archived });

const playersOfMatches = memoize((matches) =>
	matches.reduce((ids, match) => ids.add(match.playerAId).add(match.playerBId), new Set()),
);

const playersOfTournaments = memoize(
	(tournaments) => new Set(tournaments.flatMap(({ playerIds }) => playerIds)),
);

export const canDeletePlayer = ({ live, history, tournaments }, playerId) =>
	!playersOfTournaments(tournaments).has(playerId) &&
	!playersOfMatches(live).has(playerId) &&
	!playersOfMatches(history).has(playerId);

export function deletePlayer(league, { playerId }) {
	refuseIf(
		!canDeletePlayer(league, playerId),
		'A player with a match or a place in a tournament can only be archived.',
	);
	return {
		...league,
		players: removeById(league.players, playerId),
		abandoned: league.abandoned.filter((match) => !sideOf(match, playerId)),
	};
}
