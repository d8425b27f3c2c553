import { formatCount } from '../../text/index.js';
import { standingsOf } from '../standings.js';

// An odd field gets an empty seat: whoever faces it has the bye.
const seatCount = (playerCount) => playerCount + (playerCount % 2);

const matchCount = (playerCount) => (playerCount * (playerCount - 1)) / 2;

export default {
	label: 'Round robin',
	noun: 'league',
	matchCount,

	describePlan: (playerCount) =>
		`${formatCount(matchCount(playerCount), 'match')} in ${formatCount(seatCount(playerCount) - 1, 'round')}`,

	roundSizes({ playerIds }) {
		const seats = seatCount(playerIds.length);
		return Array(seats - 1).fill(seats / 2);
	},

	roundName: (_, round) => `Round ${round}`,

	/** The circle method: the first seat stays put while the others move one along each round. */
	pairing({ playerIds }, round, slot) {
		const moving = seatCount(playerIds.length) - 1;
		const seedIn = (seat) => (seat === 0 ? 0 : 1 + ((seat - round + moving) % moving));
		const seeds = [seedIn(slot), seedIn(moving - slot)];
		const playerBId = playerIds[Math.max(...seeds)] ?? null;
		return { playerAId: playerIds[Math.min(...seeds)], playerBId, isBye: playerBId === null };
	},

	dependsOn: () => false,

	leaders: (tournament) =>
		standingsOf(tournament)
			.filter(({ place }) => place === 1)
			.map(({ playerId }) => playerId),
};
