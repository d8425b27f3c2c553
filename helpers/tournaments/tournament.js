import { formatWeekday, readName } from '../text/index.js';
import { placeOf } from './fixtureIds.js';
import { formatOf, FORMATS } from './formats/index.js';

const MAX_NAME_LENGTH = 60;
const NO_HILL = { kingId: null, queue: [], reignCount: 0 };

export const readTournamentName = (text) => readName(text, MAX_NAME_LENGTH);

/** "Friday league", then "Friday league 2". */
export function suggestName(format, tournaments, now = Date.now()) {
	const taken = new Set(tournaments.map(({ name }) => name));
	const stem = `${formatWeekday(now)} ${FORMATS[format].noun}`;
	let name = stem;
	for (let number = 2; taken.has(name); number += 1) name = `${stem} ${number}`;
	return name;
}

/**
 * The tournament after more finished matches. It holds them twice: as `results`, in order of
 * finishing, and as `resultsByRound[round][slot]`, which finds a fixture's without a search.
 */
export function addResults(tournament, matches) {
	const resultsByRound = tournament.resultsByRound.slice();
	for (const match of matches) {
		const { round, slot } = placeOf(match.fixtureId);
		resultsByRound[round] = resultsByRound[round]?.slice() ?? [];
		resultsByRound[round][slot] = match;
	}
	const played = { ...tournament, results: tournament.results.concat(matches), resultsByRound };
	return Object.assign(played, formatOf(played).hill?.(played));
}

/** The tournament with exactly these results. */
export const withResults = (tournament, results) =>
	addResults({ ...tournament, ...NO_HILL, results: [], resultsByRound: [] }, results);

const matchCountOf = (tournament) => formatOf(tournament).matchCount(tournament.playerIds.length);

export const matchesLeft = (tournament) => matchCountOf(tournament) - tournament.results.length;

/** Nobody until it is finished; several if they share first place. */
export const championIdsOf = (tournament) =>
	tournament.status === 'finished' && tournament.results.length > 0
		? formatOf(tournament).leaders(tournament)
		: [];

/** "Round robin · 3 of 10 played" */
export function describeProgress(tournament) {
	const { label } = formatOf(tournament);
	if (tournament.status === 'finished') return `${label} · finished`;
	const total = matchCountOf(tournament);
	return `${label} · ${tournament.results.length}${total < Infinity ? ` of ${total}` : ''} played`;
}
