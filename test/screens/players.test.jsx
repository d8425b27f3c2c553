import { screen } from '@testing-library/react-native';
import { createClub } from '../leagues/createClub.js';
import { playerNames } from '../leagues/generateLeague.js';
import {
	button,
	launch,
	launchWithPair,
	menu,
	pick,
	press,
	sees,
	seesNo,
	select,
	type,
	view,
} from './phone.jsx';

function rivals() {
	const club = createClub(['Mira', 'Jonas', 'Wen']);
	club.play(club.casual('Jonas', 'Mira'));
	club.play(club.casual('Mira', 'Jonas'));
	club.play(club.casual('Mira', 'Jonas'));
	return club.league;
}

test('a refused name says why and keeps what was typed', async () => {
	await launchWithPair();
	await press('Players');
	await press('Add player');
	type('Name', ' MIRA');
	await press('Add');
	sees('There is already a player called Mira.');
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('MIRA');
});

test('pasted names are previewed, then added', async () => {
	await launchWithPair();
	await press('Players');
	await press('Add many');
	type('Names', '1. Wen\n\n2. mira, Olle');
	sees('2 new players: Wen, Olle');
	sees('Already here: mira');
	await press('Add');
	expect(screen.getAllByText('1000')).toHaveLength(4);
});

test('deleting a player leaves their page, in every tab where it is open', async () => {
	await launchWithPair();
	await press('Leaderboard');
	await press(/Mira/);
	await press('Players');
	await press(/^Mira/);
	await menu('Delete');
	await press('Delete');
	seesNo('Mira');
	await press('Leaderboard');
	expect(screen.getByRole('heading')).toHaveTextContent('Leaderboard');
});

test('a player with matches can only be archived, which hides them from the picker', async () => {
	await launch({ league: rivals() });
	await press('Players');
	await press('More for Mira');
	seesNo('Delete');
	await select('Archive');
	sees('Archived');
	await press('Home');
	await press('New match');
	seesNo('Mira');
});

test("a player's page has their figures, form and head-to-head record", async () => {
	await launch({ league: rivals() });
	await press('Players');
	await press(/^Mira/);
	for (const figure of ['1017', 'Rating · 1st of 3', '2–1', 'W2']) sees(figure);
	expect(screen.getByLabelText('Rating from 1000 to 1017 over 3 matches')).toBeOnTheScreen();
	expect(screen.getByLabelText(/Last five.*: loss, win, win/)).toBeOnTheScreen();
	await view('Head-to-head');
	expect(button(/^Jonas/)).toHaveTextContent('Jonas321');
});

test("match setup gives the pair's record and what a win is worth", async () => {
	await launch({ league: rivals() });
	await press('New match');
	await pick('Jonas', 'Mira');
	sees('A win is worth +18 to Jonas, +14 to Mira');
	sees('Mira leads 2–1 in matches');
});

test('a long picker has search, and a player added on the spot is picked', async () => {
	await launch({ league: createClub(playerNames(60)).league });
	await press('New match');
	type('Search players', 'tomas 4');
	await pick('Tomás 4');
	await press('Add player');
	type('Name', 'Guest');
	await press('Add');
	expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
	sees('A win is worth +16 to Tomás 4, +16 to Guest');
});
