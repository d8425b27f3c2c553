import { groupBy } from '../common/index.js';
import { isWalkover, otherSide, playerIdOn, sideOf, winnerIdOf } from '../scoring/index.js';
import { ratingDeltaOn, STARTING_RATING } from './elo.js';

// Each of these takes the player's own finished matches, oldest first.

const played = (matches) => matches.filter((match) => !isWalkover(match));

/** The player's rating at the start and after each match. */
export function ratingCourse(matches, playerId) {
	const course = [STARTING_RATING];
	for (const match of played(matches)) {
		course.push(course.at(-1) + ratingDeltaOn(match, sideOf(match, playerId)));
	}
	return course;
}

export const lastFiveResults = (matches, playerId) =>
	played(matches)
		.slice(-5)
		.map((match) => (winnerIdOf(match) === playerId ? 'win' : 'loss'));

/** The record against each opponent, most played first. */
export function headToHead(matches, playerId) {
	const opponentIn = (match) => playerIdOn(match, otherSide(sideOf(match, playerId)));
	return [...groupBy(played(matches), opponentIn)]
		.sort(([, one], [, other]) => other.length - one.length)
		.map(([opponentId, meetings]) => {
			const wins = meetings.filter((match) => winnerIdOf(match) === playerId).length;
			return { opponentId, wins, losses: meetings.length - wins };
		});
}
