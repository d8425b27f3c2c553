import { memoize } from '../common/index.js';
import { isWalkover } from '../scoring/index.js';

export const activePlayers = memoize((players) => players.filter(({ archived }) => !archived));

/** The sort is stable, so equal ratings stay in the order the players were added. */
export const byRating = (players) => [...players].sort((one, other) => other.rating - one.rating);

export const byName = memoize((players) => {
	const { compare } = new Intl.Collator(undefined, { numeric: true });
	return [...players].sort((one, other) => compare(one.name, other.name));
});

/** Active players, best first, each with a `place`. Equal ratings share one. */
export const leaderboardOf = memoize((players) => {
	let place = 0;
	return byRating(activePlayers(players)).map((player, index, ranked) => {
		if (player.rating !== ranked[index - 1]?.rating) place = index + 1;
		return { ...player, place };
	});
});

/** Gives a look-up of how far into the history a player last played: 0 for never. */
export const lastPlayedIn = memoize((history) => {
	const positions = new Map();
	history.forEach((match, index) => {
		if (!isWalkover(match)) {
			positions.set(match.playerAId, index + 1).set(match.playerBId, index + 1);
		}
	});
	return (playerId) => positions.get(playerId) ?? 0;
});

export function byRecentPlay(players, history) {
	const lastPlayed = lastPlayedIn(history);
	return [...players].sort((one, other) => lastPlayed(other.id) - lastPlayed(one.id));
}
