import { isWalkover, sideOf } from '../scoring/index.js';
import { ratingDeltaOn, STARTING_RATING } from './elo.js';

export const NEW_RECORD = { rating: STARTING_RATING, wins: 0, losses: 0, streak: 0, bestStreak: 0 };

// Changes the player in place: a launch counts years of matches through here.
function count(player, match, side) {
	if (isWalkover(match)) return;
	player.rating += ratingDeltaOn(match, side);
	if (match.winner === side) {
		player.wins += 1;
		player.streak = player.streak > 0 ? player.streak + 1 : 1;
		if (player.streak > player.bestStreak) player.bestStreak = player.streak;
	} else {
		player.losses += 1;
		player.streak = player.streak < 0 ? player.streak - 1 : -1;
	}
}

/** The player after more finished matches of theirs. */
export function countMatches(player, matches) {
	const counted = { ...player };
	for (const match of matches) count(counted, match, sideOf(match, player.id));
	return counted;
}

/** The players with rating, wins, losses and streaks worked out from the whole history. */
export function countHistory(players, history) {
	const counted = new Map(players.map((player) => [player.id, { ...player, ...NEW_RECORD }]));
	for (const match of history) {
		count(counted.get(match.playerAId), match, 'A');
		count(counted.get(match.playerBId), match, 'B');
	}
	return [...counted.values()];
}
