import {
	cuesFor,
	isWalkover,
	ofSide,
	playerIdsOf,
	replayMatch,
	winnerFirst,
} from '../scoring/index.js';
import { formatScore, formatSets } from '../text/index.js';

/** "Mira vs Jonas", for a match or a fixture. */
export const describePairing = (pairing, nameOf) => playerIdsOf(pairing).map(nameOf).join(' vs ');

/** "Set 3 · sets 1–1" */
export function describeLiveSets(match) {
	const { setNo, setsWon } = replayMatch(match);
	return `Set ${setNo} · sets ${formatScore(setsWon)}`;
}

/** The words for a finished match, with every score from the winner's side. */
export function describeResult(match, nameOf) {
	const told = winnerFirst(match);
	const [winner, loser] = playerIdsOf(told).map(nameOf);
	if (isWalkover(match)) {
		return { winner, loser, tally: 'W/O', headline: `${winner} wins`, sets: 'Walkover' };
	}

	const { sets, setsWon } = replayMatch(told);
	const tally = formatScore(setsWon);
	return {
		winner,
		loser,
		tally,
		headline: `${winner} wins ${tally}`,
		sets: formatSets(sets),
	};
}

/** "Mira beat Jonas 2–0 (11–7, 11–9)" */
export function tellResult(match, nameOf) {
	const { winner, loser, tally, sets } = describeResult(match, nameOf);
	return `${winner} beat ${loser} ${isWalkover(match) ? 'by walkover' : `${tally} (${sets})`}`;
}

/** What a screen reader says after a point. */
export function callScore(match, nameOf) {
	if (match.winner) return tellResult(match, nameOf);

	const names = playerIdsOf(match).map(nameOf);
	const { score, setsWon, setNo, server } = replayMatch(match);
	const both = ([a, b]) => `${names[0]} ${a}, ${names[1]} ${b}`;
	const startsLaterSet = setNo > 1 && score.every((points) => points === 0);
	const calls = [startsLaterSet ? `Sets: ${both(setsWon)}` : both(score), ...cuesFor(match)];
	return `${calls.join('. ')}. ${ofSide(names, server)} to serve.`;
}
