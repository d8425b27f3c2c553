/** Every pair in the app (scores, names, ids) is in this order. */
export const SIDES = ['A', 'B'];

export const otherSide = (side) => (side === 'A' ? 'B' : 'A');

export const ofSide = (pair, side) => pair[side === 'A' ? 0 : 1];

/** The pair with that side's half first. */
export const seenFrom = (side, [a, b]) => (side === 'A' ? [a, b] : [b, a]);

export const playerIdsOf = ({ playerAId, playerBId }) => [playerAId, playerBId];

export const playerIdOn = (match, side) => (side === 'A' ? match.playerAId : match.playerBId);

export const winnerIdOf = (match) => (match.winner ? playerIdOn(match, match.winner) : null);

export function sideOf(match, playerId) {
	if (match.playerAId === playerId) return 'A';
	return match.playerBId === playerId ? 'B' : null;
}

/** The same finished match, told with its winner as side A. */
export function winnerFirst(match) {
	if (match.winner === 'A') return match;
	return {
		...match,
		playerAId: match.playerBId,
		playerBId: match.playerAId,
		ratingDeltaA: match.ratingDeltaB,
		ratingDeltaB: match.ratingDeltaA,
		firstServer: otherSide(match.firstServer),
		points: match.points.map(otherSide),
		winner: 'A',
	};
}
