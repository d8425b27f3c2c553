import { createClub } from '../../../test/leagues/createClub.js';
import { finishTournament } from '../../league/index.js';
import { leaderboardOf } from '../../players/index.js';
import { leaderboardAsText, tournamentAsText } from '../index.js';

function afterOneResult(format, loser) {
	const club = createClub(['Ann', 'Bo', 'Cy']);
	club.start(format);
	club.play(club.fixture('Bo', loser), '7, -9, 5');
	return club;
}

const linesOf = (club) =>
	tournamentAsText(club.tournament(), club.nameOf).split('\n').filter(Boolean);

test('a table', () => {
	const club = afterOneResult('round_robin', 'Ann');
	club.apply(finishTournament, { tournamentId: club.tournament().id });
	expect(linesOf(club)).toEqual([
		'Club night',
		'Round robin · finished',
		'Won by Bo',
		'1. Bo: 2 points (won 1, lost 0, sets +1)',
		'2. Cy: 0 points (won 0, lost 0, sets 0)',
		'3. Ann: 0 points (won 0, lost 1, sets −1)',
		'Cy is above Ann on set difference.',
	]);
});

test('a bracket', () => {
	expect(linesOf(afterOneResult('knockout', 'Cy')).slice(1)).toEqual([
		'Knockout · 1 of 2 played',
		'Semi-finals',
		'Bo beat Cy 2–1 (11–7, 9–11, 11–5)',
		'Final',
		'Ann vs Bo',
	]);
});

test('a hill', () => {
	expect(linesOf(afterOneResult('king_of_hill', 'Ann')).slice(2)).toEqual([
		'King: Bo (1 win in a row)',
		'Bo beat Ann 2–1 (11–7, 9–11, 11–5)',
	]);
});

test('the leaderboard', () => {
	const { players } = afterOneResult('round_robin', 'Ann').league;
	expect(leaderboardAsText(leaderboardOf(players))).toBe(
		'Leaderboard\n\n1. Bo: 1016 (1–0)\n2. Cy: 1000 (0–0)\n3. Ann: 984 (0–1)',
	);
});
