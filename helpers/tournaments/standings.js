import { groupBy, memoize } from '../common/index.js';
import { resultOf } from '../scoring/index.js';
import { formatNames, formatOrdinal } from '../text/index.js';
import { rankPlayers } from './rankPlayers.js';

export const standingsOf = memoize(({ playerIds, results, tieBreak }) =>
	rankPlayers(playerIds, results.map(resultOf), tieBreak),
);

/** A sentence for each tie in the table: what settled it, or that the place is shared. */
export function explainTies(standings, nameOf) {
	const places = [...groupBy(standings, ({ place }) => place).values()];
	const namesIn = (rows) => formatNames(rows.map(({ playerId }) => nameOf(playerId)));

	return places.flatMap((rows, index) => {
		const { place, aboveOn } = rows.at(-1);
		const above = aboveOn && `above ${namesIn(places[index + 1])} on ${aboveOn}`;
		if (rows.length === 1) return above ? `${namesIn(rows)} is ${above}.` : [];
		if (!above && rows.every(({ played }) => played === 0)) return [];
		return `${namesIn(rows)} share ${formatOrdinal(place)} place${above ? `, ${above}` : ''}.`;
	});
}
