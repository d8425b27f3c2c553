import { winnerIdOf } from '../../scoring/index.js';
import { formatCount } from '../../text/index.js';
import { replayHill } from '../hill.js';

export default {
	label: 'King of the hill',
	noun: 'challenge',
	matchCount: () => Infinity,

	describePlan: (playerCount) =>
		`The highest rated starts as king, with ${formatCount(playerCount - 1, 'challenger')} in the queue`,

	roundSizes({ results, queue, status }) {
		const hasNextChallenge = status === 'active' && queue.length > 0;
		return Array(results.length + Number(hasNextChallenge)).fill(1);
	},

	roundName: (_, round) => `Challenge ${round}`,

	pairing({ results, kingId, queue }, round) {
		const { playerAId = kingId, playerBId = queue[0] } = results[round - 1] ?? {};
		return { playerAId, playerBId, isBye: false };
	},

	dependsOn: ({ round }, earlier) => round > earlier.round,

	hill: replayHill,

	// Not `kingId`: whoever inherits the hill from a king who left has won nothing yet.
	leaders: ({ results }) => [winnerIdOf(results.at(-1))],
};
