import { isWalkover } from '../scoring/index.js';
import {
	matchesDependingOn,
	queueChangesSince,
	rewindQueue,
	roundNameOf,
	withResults,
} from '../tournaments/index.js';
import { describePairing } from './describeMatch.js';
import { removeFromHistory } from './history.js';
import { findMatch, findTournament, namesIn } from './lookups.js';
import { IN_PROGRESS, isUntouched, withLiveMatch } from './matches.js';
import { Refusal } from './Refusal.js';
import { withTournament } from './tournaments.js';

/** A refusal that the same change with `confirmed: true` gets past. */
export class NeedsConfirmation extends Refusal {}

const POINTS_AFTER_UNDO = {
	scored: (points) => points.slice(0, -1),
	entered: () => [],
	walkover: (points) => points,
};

function checkUndo(league, tournament, match, { begun, confirmed }) {
	if (tournament.format === 'knockout' && begun) {
		const name = `${describePairing(begun, namesIn(league))} (${roundNameOf(tournament, begun.fixtureId)})`;
		throw new Refusal(
			begun.winner
				? `${name} already has a result. Take that match back first.`
				: `${name} has already started. Abandon that match first.`,
		);
	}
	if (!confirmed && (begun || queueChangesSince(tournament, match).length > 0)) {
		throw new NeedsConfirmation(
			'The king, the queue and the reign go back to how they stood at this match. Matches played since are kept as casual matches.',
		);
	}
}

/** Reopens the match's tournament and takes out of it whatever followed from the result. */
function rewindTournament(league, match, confirmed) {
	const tournament = findTournament(league, match.tournamentId);
	const later = matchesDependingOn(tournament, league.live, match);
	checkUndo(league, tournament, match, {
		begun: later.find((next) => !isUntouched(next)),
		confirmed,
	});

	const leaving = new Set(later);
	const results = tournament.results.filter((each) => each !== match && !leaving.has(each));
	const reopened = withResults({ ...rewindQueue(tournament, match), status: 'active' }, results);
	const keepPlayedAsCasual = (matches) =>
		matches
			.filter((each) => !(leaving.has(each) && (isUntouched(each) || isWalkover(each))))
			.map((each) => (leaving.has(each) ? { ...each, tournamentId: null, fixtureId: null } : each));
	return {
		...withTournament(league, reopened),
		live: keepPlayedAsCasual(league.live),
		history: later.some(({ winner }) => winner)
			? keepPlayedAsCasual(league.history)
			: league.history,
	};
}

/**
 * Takes back the last point, which reopens a finished match. An entered result or a walkover is
 * taken back whole, and leaves no match behind unless points had been played.
 */
export function undo(league, { matchId, confirmed = false }) {
	const match = findMatch(league, matchId);
	if (!match || isUntouched(match)) return league;

	const points = POINTS_AFTER_UNDO[match.kind](match.points);
	if (match.status === 'in_progress') return withLiveMatch(league, { ...match, points });

	const rewound = match.tournamentId ? rewindTournament(league, match, confirmed) : league;
	const reopened = points.length > 0 ? [{ ...match, ...IN_PROGRESS, points }] : [];
	return removeFromHistory({ ...rewound, live: [...rewound.live, ...reopened] }, match);
}
