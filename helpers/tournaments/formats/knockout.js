import { range } from '../../common/index.js';
import { winnerIdOf } from '../../scoring/index.js';
import { formatCount } from '../../text/index.js';

const LAST_ROUNDS = ['Final', 'Semi-finals', 'Quarter-finals'];

const roundCount = (playerCount) => Math.ceil(Math.log2(playerCount));

const matchCount = (playerCount) => playerCount - 1;

/** The seed, from 0, on a line of a bracket. Each seed of the half-size bracket meets its mirror. */
function seedOnLine(line, size) {
	if (size === 1) return 0;
	const seed = seedOnLine(Math.floor(line / 2), size / 2);
	return line % 2 === 0 ? seed : size - 1 - seed;
}

function firstRoundPairing({ playerIds }, slot) {
	const size = 2 ** roundCount(playerIds.length);
	const playerBId = playerIds[seedOnLine(2 * slot + 1, size)] ?? null;
	return { playerAId: playerIds[seedOnLine(2 * slot, size)], playerBId, isBye: playerBId === null };
}

function whoAdvances(tournament, round, slot, matchAt) {
	const match = matchAt(round, slot);
	if (match) return winnerIdOf(match);
	if (round > 1) return null;
	const { playerAId, isBye } = firstRoundPairing(tournament, slot);
	return isBye ? playerAId : null;
}

export default {
	label: 'Knockout',
	noun: 'cup',
	matchCount,

	describePlan(playerCount) {
		const rounds = roundCount(playerCount);
		const byes = 2 ** rounds - playerCount;
		const plan = `${formatCount(matchCount(playerCount), 'match')} in ${formatCount(rounds, 'round')}`;
		if (byes === 0) return plan;
		return `${plan}, with ${byes === 1 ? 'a bye for the top seed' : `byes for the top ${byes} seeds`}`;
	},

	roundSizes: ({ playerIds }) =>
		range(roundCount(playerIds.length))
			.map((power) => 2 ** power)
			.reverse(),

	roundName({ playerIds }, round) {
		const roundsLeft = roundCount(playerIds.length) - round;
		return LAST_ROUNDS[roundsLeft] ?? `Round of ${2 ** (roundsLeft + 1)}`;
	},

	pairing(tournament, round, slot, matchAt) {
		if (round === 1) return firstRoundPairing(tournament, slot);
		return {
			playerAId: whoAdvances(tournament, round - 1, 2 * slot, matchAt),
			playerBId: whoAdvances(tournament, round - 1, 2 * slot + 1, matchAt),
			isBye: false,
		};
	},

	dependsOn: ({ round, slot }, earlier) =>
		round === earlier.round + 1 && slot === Math.floor(earlier.slot / 2),

	leaders: ({ playerIds, results }) =>
		results.length === matchCount(playerIds.length) ? [winnerIdOf(results.at(-1))] : [],
};
