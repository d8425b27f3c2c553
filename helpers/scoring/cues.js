import { replayMatch } from './replayMatch.js';
import { setsToWin, winningScore } from './rules.js';
import { ofSide, seenFrom, SIDES } from './sides.js';

const halfway = ({ pointsToWin }) => Math.floor(pointsToWin / 2);

function countEndChanges(rules, { setNo, score }) {
	const changedInLastSet = setNo === rules.bestOf && Math.max(...score) >= halfway(rules);
	return setNo - 1 + Number(changedInLastSet);
}

/** Derived from the score, so an undo across a change of ends swaps the sides back. */
export function sideOnTheLeft({ rules, sidesSwapped }, state, swapAtEndChange) {
	const swaps = Number(sidesSwapped) + (swapAtEndChange ? countEndChanges(rules, state) : 0);
	return SIDES[swaps % 2];
}

/** What an umpire would call before the next rally. */
export function cuesFor(match) {
	const { rules, points } = match;
	const now = replayMatch(match);
	if (now.winner) return [];

	const before = replayMatch({ ...match, points: points.slice(0, -1) });
	const onSetPoint = SIDES.filter((side) => {
		const [own, against] = seenFrom(side, now.score);
		return own + 1 === winningScore(rules, against);
	});
	const isMatchPoint = onSetPoint.some(
		(side) => ofSide(now.setsWon, side) + 1 === setsToWin(rules),
	);

	return [
		countEndChanges(rules, now) > countEndChanges(rules, before) && 'Change ends',
		rules.winByTwo && Math.min(...now.score) >= rules.pointsToWin - 1 && 'Deuce',
		onSetPoint.length > 0 && (isMatchPoint ? 'Match point' : 'Set point'),
	].filter(Boolean);
}
