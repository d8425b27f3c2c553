import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createClub } from '../leagues/createClub.js';
import { launch, launchWithPair, menu, pick, press, score, sees, seesNo, type } from './phone.jsx';

function clubToday() {
	const club = createClub(['Mira', 'Jonas', 'Wen'], { now: Date.now() });
	club.play(club.casual('Mira', 'Jonas'), '11-2, 11-3');
	return club;
}

test('a casual result is previewed, entered without a list of points, and taken back whole', async () => {
	await launchWithPair();
	await press('New match');
	await pick('Mira', 'Jonas');
	await press('Enter result');
	type('Set scores', '7, -9');
	await press('Save');
	sees('Set 3 is missing: it takes 2 sets to win.');
	type('Set scores', '7, -9, -5');
	sees('Jonas wins 2–1');
	await press('Save');

	await press(/^Jonas beat Mira/);
	sees('This result was entered, so it has no list of points.');
	seesNo('Longest run');
	await menu('Undo result');
	sees('Ready to play');
});

test('match details list the points, and can reopen the match', async () => {
	await launch({ league: clubToday().league });
	await press(/^Mira beat Jonas/);
	for (const text of [
		'Mira wins 2–0',
		'Set 1 · 11–2',
		'2–1',
		'Serve: Jonas',
		'Longest run',
		'10',
	]) {
		sees(text);
	}
	await menu('Undo last point');
	expect(score()).toBe('10–3');
	await press('Back');
	sees('In progress');
});

test("match details give every score from the winner's side", async () => {
	const club = clubToday();
	club.play(club.casual('Mira', 'Wen'), '0-11, 3-11');
	await launch({ league: club.league });
	await press(/^Wen beat Mira/);
	for (const text of [
		'11–0, 11–3',
		'Set 1 · 11–0',
		'2–0',
		'Wen leads above the line, Mira below it.',
	]) {
		sees(text);
	}
	expect(screen.getAllByText(/^Serve:/)[0]).toHaveTextContent('Serve: Mira');
});

test('deleting a match asks first and leaves its page', async () => {
	await launch({ league: clubToday().league });
	await press(/^Mira beat Jonas/);
	await menu('Delete match');
	await press('Delete');
	sees('Ready to play');
});

test("a result goes to the system's share sheet as plain text", async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({});
	await launch({ league: clubToday().league });
	await press(/^Mira beat Jonas/);
	await press('Share');
	expect(share.mock.lastCall[0].message).toMatch(
		/^Mira beat Jonas 2–0 \(11–2, 11–3\)\n9 Jan 2026, 19:\d\d$/,
	);
});

test('history is grouped by day, and filters by player and tournament together', async () => {
	const club = clubToday();
	club.start('round_robin');
	club.play(club.fixture('Wen', 'Mira'));
	club.play(club.fixture('Wen', 'Jonas'));
	await launch({ league: club.league });
	await press('History');
	expect(screen.getAllByText('Today')).toHaveLength(1);
	await press(/^Filter by player/);
	await press('Mira');
	expect(screen.getAllByText(/ beat /)).toHaveLength(2);
	await press(/^Filter by tournament/);
	await press(/^Club night/);
	expect(screen.getByText(/ beat /)).toHaveTextContent('Wen beat Mira');
});
