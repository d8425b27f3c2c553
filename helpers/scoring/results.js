import { memoize, range } from '../common/index.js';
import { replayMatch } from './replayMatch.js';
import { setsToWin } from './rules.js';
import { seenFrom } from './sides.js';

export const isWalkover = (match) => match.kind === 'walkover';

/** A finished match as a table counts it: a walkover is straight sets to nil. */
export const resultOf = memoize((match) => {
	const { playerAId, playerBId, rules, winner } = match;
	const walkover = isWalkover(match);
	const sets = walkover
		? range(setsToWin(rules)).map(() => seenFrom(winner, [rules.pointsToWin, 0]))
		: replayMatch(match).sets;
	return { playerAId, playerBId, sets, walkover };
});
