import { act, screen } from '@testing-library/react-native';
import { createClub } from '../leagues/createClub.js';
import { playerNames } from '../leagues/generateLeague.js';
import { createBilling } from '../standIns/createBilling.js';
import { createLoopback } from '../standIns/createLoopback.js';
import {
	button,
	choose,
	expectServer,
	launch,
	launchWithPair,
	press,
	relaunch,
	score,
	scrollToEnd,
	sees,
	seesNo,
	startMatch,
	tap,
	wait,
} from './phone.jsx';

const TEN_ALL = 'AB'.repeat(10);

async function createTournament(format) {
	await press('New tournament');
	await choose(format);
	await press('Select all');
	await press('Create tournament');
}

test('acceptance 1: an empty app asks for players and lists nothing else', async () => {
	await launch();
	sees('Add players to start');
	expect(screen.getByRole('heading')).toHaveAccessibleName('Edgeball');
	seesNo(/ vs | beat /);
	await press('Go to Players');
	sees('No players yet');
});

test('acceptance 2: at deuce the serve changes every point, and it takes two in a row', async () => {
	await launchWithPair();
	await startMatch('Best of: 1');
	await tap(TEN_ALL);
	expectServer('Mira');
	await tap('A');
	expect(score()).toBe('11–10');
	expectServer('Jonas');
	sees('Deuce');
	await tap('A');
	sees('Mira wins 1–0');
	sees('12–10');
});

test('acceptance 3: without win-by-2, 11–10 wins the set', async () => {
	await launchWithPair();
	await startMatch('Win by 2: Off');
	await tap(TEN_ALL);
	seesNo('Deuce');
	await tap('A');
	sees('Set 2');
	sees('11–10');
	expect(screen.getAllByTestId('sets-won').map(({ props }) => props.children)).toEqual([1, 0]);
});

test('acceptance 4: with a serve interval of 5, the dot moves after five points', async () => {
	await launchWithPair();
	await startMatch('Serve every: 5');
	await tap('AABA');
	expectServer('Mira');
	await tap('B');
	expectServer('Jonas');
});

test('acceptance 5: undo after the end reopens the match and restores the ratings', async () => {
	await launchWithPair();
	await startMatch('Best of: 1');
	await tap('A'.repeat(11));
	await wait(1000);
	await press('Undo');
	expect(score()).toBe('10–0');
	await press('Back');
	await press('Players');
	expect(screen.getAllByText('1000')).toHaveLength(2);
});

test('acceptance 6: a win between equals makes 1016 and 984', async () => {
	await launchWithPair();
	await startMatch('Best of: 1');
	await tap('A'.repeat(11));
	sees('1016 +16');
	sees('984 −16');
	await wait(1000);
	await press('Done');
	await press('Leaderboard');
	expect(button(/Mira/)).toHaveTextContent('1Mira1–0W11016');
	expect(button(/Jonas/)).toHaveTextContent('2Jonas0–1L1984');
});

test('acceptance 7: five players make 10 fixtures in 5 rounds, with a bye in each', async () => {
	await launch({ league: createClub(playerNames(5)).league });
	await createTournament('Round robin');
	await scrollToEnd();
	expect(screen.getAllByText(/ vs /)).toHaveLength(10);
	expect(screen.getAllByText(/^Round \d$/)).toHaveLength(5);
	for (const name of playerNames(5)) sees(`Bye: ${name}`);
});

test('acceptance 8: six players make a bracket of 8, with byes for the top two seeds', async () => {
	const club = createClub(playerNames(6));
	club.play(club.casual('Olle', 'Mira'));
	await launch({ league: club.league });
	await createTournament('Knockout');
	const firstRound = screen.getAllByTestId(/^fixture-1\./);
	expect(firstRound).toHaveLength(4);
	expect(firstRound[0]).toHaveTextContent('1OlleBye');
	expect(firstRound[2]).toHaveTextContent('2JonasBye');
	expect(screen.getAllByText('Bye')).toHaveLength(2);
});

test('acceptance 9: after three free tournaments, New tournament opens Upgrade', async () => {
	await launchWithPair();
	for (let count = 0; count < 3; count += 1) {
		await createTournament('Round robin');
		await press('Back');
	}
	await press('New tournament');
	expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
	sees('You have used the 3 tournaments of the free version.');
});

test('acceptance 10: after a reinstall, Restore brings the full version back', async () => {
	const billing = createBilling();
	await billing.buy();
	await launchWithPair({ billing });
	await press('Settings');
	await press(/^Upgrade/);
	await press('Restore');
	sees('Full version active');
	await press('Home');
	await createTournament('Knockout');
	sees('Knockout · 0 of 1 played');
});

test('acceptance 11: killed at 7–4, the app reopens at 7–4 with the same server', async () => {
	const device = await launchWithPair();
	await startMatch();
	await tap('AAAAAAABBBB');
	expectServer('Jonas');
	await relaunch({ device });
	expect(score()).toBe('7–4');
	expectServer('Jonas');

	await press('Back');
	await relaunch({ device });
	sees('In progress');
});

test("acceptance 12: out of range, the watch is disabled and the phone's score stands", async () => {
	const link = createLoopback();
	await launchWithPair({ link });
	sees('Start a match on your phone');
	await startMatch();
	await press(/\+1 for Mira/);
	act(() => link.setInRange(false));

	await press(/\+1 for Mira/);
	sees('Phone not connected');
	expect(screen.getAllByRole('button', { name: /\+1 for|Undo/, disabled: true })).toHaveLength(3);
	expect(score()).toBe('1–0');

	await tap('B');
	await act(async () => link.setInRange(true));
	expect([score(), score('watch-points')]).toEqual(['1–1', '1–1']);
});
