import { otherSide } from './sides.js';

export const RULE_CHOICES = {
	pointsToWin: [11, 21],
	winByTwo: [true, false],
	bestOf: [1, 3, 5],
	serveInterval: [2, 5],
};

export const DEFAULT_RULES = { pointsToWin: 11, winByTwo: true, bestOf: 3, serveInterval: 2 };

/** Every combination of the choices. */
export const RULE_SETS = Object.entries(RULE_CHOICES).reduce(
	(partial, [rule, choices]) =>
		partial.flatMap((rules) => choices.map((choice) => ({ ...rules, [rule]: choice }))),
	[{}],
);

export const setsToWin = ({ bestOf }) => Math.ceil(bestOf / 2);

/** The score at which a set is won against an opponent who has `against` points. */
export const winningScore = ({ pointsToWin, winByTwo }, against) =>
	winByTwo ? Math.max(pointsToWin, against + 2) : pointsToWin;

/** Who serves in a set once `played` of its points are over. */
export function serverAfter({ rules, firstServer }, setNo, played) {
	const beforeDeuce = rules.winByTwo ? Math.min(played, 2 * (rules.pointsToWin - 1)) : played;
	const changes = Math.floor(beforeDeuce / rules.serveInterval) + (played - beforeDeuce);
	return (setNo - 1 + changes) % 2 === 0 ? firstServer : otherSide(firstServer);
}

export const describeLength = ({ pointsToWin, bestOf }) => `to ${pointsToWin} · best of ${bestOf}`;

export const describeRules = (rules) =>
	`Games ${describeLength(rules)} · win by ${rules.winByTwo ? 2 : 1} · serve every ${rules.serveInterval}`;
