import { groupBy } from '../common/index.js';
import { describePairing, tellResult } from '../league/index.js';
import {
	formatCount,
	formatDateTime,
	formatNames,
	formatRecord,
	formatSigned,
} from '../text/index.js';
import {
	championIdsOf,
	describeProgress,
	explainTies,
	fixturesOf,
	roundNameOf,
	setDifference,
	standingsOf,
} from '../tournaments/index.js';

// Lines rather than columns: chat apps set text in a proportional font.

const paragraphs = (...blocks) =>
	blocks
		.filter((lines) => lines.length > 0)
		.map((lines) => lines.join('\n'))
		.join('\n\n');

function tableBlocks(tournament, nameOf) {
	const standings = standingsOf(tournament);
	const line = (row) =>
		`${row.place}. ${nameOf(row.playerId)}: ${formatCount(row.points, 'point')} (won ${row.won}, lost ${row.lost}, sets ${formatSigned(setDifference(row))})`;
	return [standings.map(line), explainTies(standings, nameOf)];
}

function bracketBlocks(tournament, nameOf) {
	const paired = fixturesOf(tournament, []).filter(
		({ playerAId, playerBId }) => playerAId && playerBId,
	);
	const line = (fixture) =>
		fixture.match ? tellResult(fixture.match, nameOf) : describePairing(fixture, nameOf);
	const rounds = groupBy(paired, ({ id }) => roundNameOf(tournament, id));
	return [...rounds].map(([name, fixtures]) => [name, ...fixtures.map(line)]);
}

const hillBlocks = ({ kingId, reignCount, results }, nameOf) => [
	[`King: ${nameOf(kingId)} (${formatCount(reignCount, 'win')} in a row)`],
	results.map((match) => tellResult(match, nameOf)),
];

const BLOCKS = { round_robin: tableBlocks, knockout: bracketBlocks, king_of_hill: hillBlocks };

export const matchAsText = (match, nameOf) =>
	`${tellResult(match, nameOf)}\n${formatDateTime(match.endedAt)}`;

export function tournamentAsText(tournament, nameOf) {
	const champions = formatNames(championIdsOf(tournament).map(nameOf));
	return paragraphs(
		[tournament.name, describeProgress(tournament)],
		champions ? [`Won by ${champions}`] : [],
		...BLOCKS[tournament.format](tournament, nameOf),
	);
}

export const leaderboardAsText = (leaderboard) =>
	paragraphs(
		['Leaderboard'],
		leaderboard.map((row) => `${row.place}. ${row.name}: ${row.rating} (${formatRecord(row)})`),
	);
