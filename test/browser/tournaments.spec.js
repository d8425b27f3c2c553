import { createClub } from '../leagues/createClub.js';
import { playerNames } from '../leagues/generateLeague.js';
import { expect, test } from './fixtures.js';
import { SITES } from './sites.js';

const leagueOf = (...names) => createClub(names).league;

/** Each row of the table that is showing, as its cells. */
const tableOf = async (app) =>
	(await app.button(/^Place \d/).allInnerTexts()).map((row) => row.replaceAll('\n', ' '));

test('a club night: live and entered results, a walkover and a correction', async ({
	app,
	page,
}) => {
	await app.launch({ league: leagueOf() });
	await app.tab('Players');
	await app.press('Add many');
	await app.type('Names', '1. Ann\n2. Bo\n\n3. Cy, Di');
	await app.answer('Add');
	await app.tab('Home');
	await app.createTournament('Round robin', 'Tie-breaks: ITTF');

	await app.press(/^Ann vs Di/);
	await app.score('Di', 3);
	await app.score('Ann', 22);
	await app.answer('Back to tournament');

	await app.enterResult('Bo vs Cy', '5-11, 7-11');
	await app.press(/^Cy beat Bo/);
	await app.menu('Undo result');
	await app.enterResult('Bo vs Cy', '11:5 11:7');

	await page.reload();
	await app.press(/league/);
	await app.tab('Up next');
	await app.enterResult('Ann vs Cy', '1-2 (9, -9, -10)');
	await app.enterResult('Ann vs Bo', '11/8, 6/11, 11/4');
	await app.press('Enter result for Bo vs Di');
	await app.answer('Walkover');
	await app.answer(/^Bo wins/);
	await app.enterResult('Cy vs Di', '11–6 11–2');
	await app.press('Finish tournament');

	// Ann, Bo and Cy beat each other in turn; their sets in those matches are 3–3, 3–2 and 2–3.
	await expect(page.getByTestId('champion')).toContainText('Bo');
	expect(await tableOf(app)).toEqual([
		'1 Bo 3 2 1 +3 +27 5',
		'2 Ann 3 2 1 +2 +22 5',
		'3 Cy 3 2 1 +1 +6 5',
		'4 Di 3 0 3 −6 −55 2',
	]);
	await expect(app.text('Bo is above Ann on set ratio among the 3 tied players.')).toBeVisible();

	// By the Elo formula: 16, 16, then 17 (984 beats 1016), 17 (999 beats 1016) and 15 (1001 beats 984).
	await app.tab('Leaderboard');
	await expect
		.poll(() => tableOf(app))
		.toEqual(['1 Ann 2–1 W1 1016', '1 Cy 2–1 W2 1016', '3 Bo 1–1 L1 999', '4 Di 0–2 L2 969']);
});

test('a knockout is played to its champion', async ({ app, page }) => {
	const open = (fixtureId) =>
		page.getByTestId(`fixture-${fixtureId}`).getByRole('button').first().click();
	await app.launch({ league: leagueOf('Ann', 'Bo', 'Cy') });
	await app.createTournament('Knockout', 'Best of: 1');
	await open('1.1');
	await app.score('Bo', 11);
	await app.answer('Undo');
	await app.score('Cy', 12);
	await app.answer('Back to tournament');
	await open('2.0');
	await app.score('Cy', 4);
	await app.press('Back');

	await open('1.1');
	await app.menu('Undo last point');
	await expect(page.getByRole('dialog')).toContainText('Ann vs Cy (Final) has already started.');
	await app.answer('OK');
	await app.press('Back');
	await open('2.0');

	await page.reload();
	await app.score('Cy', 7);
	await app.answer('Back to tournament');
	await app.press('Finish tournament');
	await expect(page.getByTestId('champion')).toContainText('Cy');
	await app.press('Back');
	await expect(app.button('New tournament')).toBeVisible();
});

test('king of the hill is played to its champion', async ({ app, page }) => {
	await app.launch({ league: leagueOf('Ann', 'Bo', 'Cy') });
	await app.createTournament('King of the hill', 'Best of: 1');
	await app.press(/^Ann vs Bo/);
	await app.score('Ann', 11);
	await app.answer('Back to tournament');
	await app.enterResult('Ann vs Cy', '11-3');
	await expect(app.text('Reign: 2 wins')).toBeVisible();

	await app.press(/^Ann beat Bo/);
	await app.menu('Undo last point');
	await app.answer('Undo');
	await app.score('Bo', 12);
	await app.answer('Back to tournament');

	await page.reload();
	await app.press(/challenge/);
	await app.press('Join the queue');
	await app.answer('Add player');
	await app.type('Name', 'Di');
	await app.answer('Add');
	await app.menu('Skip to the back', 'More for Cy');
	await app.menu('Leave', 'More for Ann');
	await app.enterResult('Bo vs Di', '-9');
	await app.press('Finish tournament');
	await app.answer('Finish');
	await expect(page.getByTestId('champion')).toContainText('Di');
});

test('the full version is bought, and restored after a reinstall', async ({ app, page }) => {
	await page.setViewportSize({ width: 1000, height: 900 });
	await app.launch({ site: SITES.dev });
	await app.tab('Settings');
	await app.press(/^Upgrade/);
	await app.choose('Store: offline');
	await app.press('Buy');
	await expect(app.text('Store unavailable, try later')).toBeVisible();
	await app.choose('Store: buys');
	await app.press('Buy');
	await expect(app.text('Full version active')).toBeVisible();

	await app.press('Reinstall');
	await app.press('New tournament');
	await app.choose('Knockout, needs the full version');
	await app.press('Restore');
	await expect(app.text('Full version active')).toBeVisible();
});

test('a round robin of 200 is created, reopened and scrolled', async ({ app, page }) => {
	await app.launch({ league: leagueOf(...playerNames(200)) });
	await app.createTournament('Round robin');
	await page.reload();
	await app.press(/0 of 19900 played/);
	await expect(async () => {
		await page.mouse.wheel(0, 600);
		await expect(app.text('Round 2')).toBeVisible({ timeout: 100 });
	}).toPass({ intervals: [50] });
	expect(await app.button(/^Enter result/).count()).toBeLessThan(100);
});

test('a knockout of 1,024 is created, reopened and scrolled both ways', async ({ app, page }) => {
	await app.launch({ league: leagueOf(...playerNames(1024)) });
	await app.createTournament('Knockout');
	await page.reload();
	await app.press(/0 of 1023 played/);
	await page.getByTestId('fixture-1.1').hover();
	await page.mouse.wheel(0, 100_000);
	await expect(page.getByTestId('fixture-1.511')).toBeInViewport();
	await app.press('Final');
	await expect(page.getByTestId('fixture-10.0')).toBeInViewport();
	expect(await page.getByTestId(/^fixture-/).count()).toBeLessThan(60);
});
