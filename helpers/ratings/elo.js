export const STARTING_RATING = 1000;

const K = 32;

/** What the winner gains and the loser gives up. */
export function ratingGain(winnerRating, loserRating) {
	const expected = 1 / (1 + 10 ** ((loserRating - winnerRating) / 400));
	return Math.round(K * (1 - expected));
}

/** A match's two rating fields. `0 - gain`, because `-gain` would make a -0. */
export function ratingDeltas(winner, gain) {
	const ratingDeltaA = winner === 'A' ? gain : 0 - gain;
	return { ratingDeltaA, ratingDeltaB: 0 - ratingDeltaA };
}

export const ratingDeltaOn = (match, side) =>
	side === 'A' ? match.ratingDeltaA : match.ratingDeltaB;
