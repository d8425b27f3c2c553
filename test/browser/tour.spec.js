// Visits every screen and dialog at four sizes. The pictures stay in test-results/ to look through.
import { closeBoard, finishTournament } from '../../helpers/league/index.js';
import { pointsForSets } from '../../helpers/scoring/index.js';
import { createClub } from '../leagues/createClub.js';
import { createRandom } from '../leagues/createRandom.js';
import { playFixtures } from '../leagues/generateLeague.js';
import { startingWith } from './driveApp.js';
import { expect, test } from './fixtures.js';
import { inspect } from './inspect.js';

const SIZES = [
	[320, 568],
	[390, 844],
	[844, 390],
	[1280, 800],
];
const NAMES = [
	'Maximiliana Wolfeschlegelstein',
	'W'.repeat(30),
	'Tomás',
	'Wen',
	'Priya Ramachandran-Subramanian',
	'Olle',
];
const LONG_TITLE = 'The Thursday evening championship of the north-east district';
const FADE_MS = 300;

function busyLeague() {
	const random = createRandom(3);
	const club = createClub([...NAMES, 'Newcomer', 'Visitor']);
	function run(format, name, played) {
		const tournamentId = club.start(format, { name, players: NAMES });
		playFixtures(club, played, random);
		return tournamentId;
	}
	club.apply(finishTournament, { tournamentId: run('round_robin', 'Finished league', 15) });
	run('king_of_hill', 'Hill', 3);
	run('knockout', 'Cup', 2);
	run('round_robin', LONG_TITLE, 4);
	club.play(club.casual(NAMES[0], NAMES[1], { bestOf: 5 }), '12-10 10-12 15-13 11-13 14-12');
	club.score(club.open(club.casual('Wen', 'Visitor')), 'ABA');
	const decider = [
		[12, 10],
		[10, 12],
		[15, 13],
		[11, 13],
		[100, 99],
	];
	club.score(club.open(club.casual(NAMES[0], NAMES[1], { bestOf: 5 })), pointsForSets(decider));
	return closeBoard(club.league);
}

const fillTheDisk = (page) =>
	page.evaluate(() => {
		Storage.prototype.setItem = () => {
			throw new Error('The disk is full');
		};
	});

async function look({ page }, name) {
	await page.mouse.move(0, 0);
	await page.waitForTimeout(FADE_MS);
	await expect
		.soft(async () => expect(await inspect(page)).toEqual([]), name)
		.toPass({ timeout: 10_000 });
	await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

for (const [width, height] of SIZES) {
	test.describe(`at ${width}×${height}`, () => {
		test.use({ viewport: { width, height } });

		test('empty screens and refusals', async ({ app, page }) => {
			await app.launch();
			for (const tab of ['Leaderboard', 'History', 'Settings', 'Players', 'Home']) {
				await app.tab(tab);
				await look(app, `empty ${tab}`);
			}
			await app.press('New match');
			await look(app, 'empty match setup');
			await app.press('Add player');
			await app.type('Name', 'W'.repeat(31));
			await app.answer('Add');
			await look(app, 'name refused');
			await app.answer('Cancel');
			await app.press('Back');
			await app.press('New tournament');
			await look(app, 'empty tournament setup');
			await app.choose('Knockout, needs the full version');
			await look(app, 'upgrade');

			await page.evaluate(() => localStorage.setItem('edgeball:head', '{"vers'));
			await page.reload();
			await expect(app.button('Retry')).toBeVisible();
			await look(app, 'unreadable');
			await app.press('Start afresh');
			await look(app, 'start afresh');
		});

		test('players and history', async ({ app }) => {
			await app.launch({ league: busyLeague() });
			await app.tab('Players');
			await look(app, 'players');
			await app.press('Add many');
			await app.type('Names', `1. Wen\n2. Ada\n3. ada\n4. ${'M'.repeat(30)}`);
			await look(app, 'add many');
			await app.answer('Cancel');
			await app.menu('Delete', 'More for Newcomer');
			await look(app, 'delete player');
			await app.answer('Cancel');
			await app.press(startingWith(NAMES[0]));
			await look(app, 'player detail');
			await app.tab('Head-to-head');
			await look(app, 'head-to-head');
			await app.tab('Leaderboard');
			await look(app, 'leaderboard');
			await app.press('Share');
			await look(app, 'share');
			await app.answer('Done');
			await app.tab('History');
			await look(app, 'history');
			await app.press(/^Filter by tournament/);
			await look(app, 'filter');
			await app.answer('Cancel');
			await app.press(startingWith(`${NAMES[0]} beat`));
			await look(app, 'match detail');
			await app.text('2–2').first().scrollIntoViewIfNeeded();
			await look(app, 'match points');
			await app.tab('Settings');
			await app.press('Delete all data');
			await look(app, 'delete all');
		});

		test('tournaments', async ({ app }) => {
			await app.launch({ league: busyLeague() });
			await app.press('New tournament');
			await app.press('Select all');
			await look(app, 'tournament setup');
			await app.press('Back');
			await app.press(startingWith(LONG_TITLE));
			for (const tab of ['Fixtures', 'Standings', 'Up next']) {
				await app.tab(tab);
				await look(app, tab);
			}
			await app.press(/^Enter result for/);
			await app.type('Set scores', '11-7, 11-10');
			await app.answer('Save');
			await look(app, 'result refused');
			await app.answer('Walkover');
			await look(app, 'walkover');
			await app.answer('Cancel');
			await app.press('Finish tournament');
			await look(app, 'finish early');
			await app.answer('Cancel');
			await app.press('Back');
			await app.press(/^Cup/);
			await look(app, 'bracket');
			await app.press('Back');
			await app.press(/^Hill/);
			await look(app, 'hill');
			await app.press('Join the queue');
			await look(app, 'join');
			await app.answer('Cancel');
			await app.tab('History');
			await app.tab('Tournaments');
			await look(app, 'past tournaments');
			await app.press(/^Finished league/);
			await look(app, 'champion');
		});

		test('scoring', async ({ app, page }) => {
			await app.launch({ league: busyLeague() });
			await app.press('New match');
			await app.pick(NAMES[0], NAMES[1]);
			await look(app, 'match setup');
			await app.choose('First server: Toss');
			await look(app, 'match rules');
			await app.press('Back');
			await look(app, 'home');
			await app.press(startingWith(`${NAMES[0]} vs`));
			await look(app, 'board');
			await app.press('Switch match');
			await look(app, 'switch match');
			await app.answer('Cancel');
			await app.press('More');
			await look(app, 'board menu');
			await fillTheDisk(page);
			await page.getByRole('menuitem', { name: 'Change first server' }).click();
			await app.press('Time-out');
			await look(app, 'board with everything');
			await app.score(NAMES[0]);
			await look(app, 'summary');
			await app.answer('Done');
			await look(app, 'save failed');
		});
	});
}
