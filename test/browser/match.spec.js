import { pointsForSets } from '../../helpers/scoring/index.js';
import { createClub } from '../leagues/createClub.js';
import { expect, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { SITES } from './sites.js';

function leagueAt(scores, names = ['Mira', 'Jonas']) {
	const club = createClub(names);
	club.score(club.open(club.casual(...names)), pointsForSets(scores));
	return club.league;
}

async function launchWithTimeStopped(app, league) {
	await app.page.clock.install();
	await app.launch({ league });
	await expect(app.points('A')).toBeVisible();
	await app.page.clock.pauseAt(Date.now() + 60_000);
}

async function middleOf(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 11: from first launch to history, with a reload at 7–4', async ({ app, page }) => {
	await app.launch();
	await app.press('Go to Players');
	for (const name of ['Mira', 'Jonas']) {
		await app.press('Add player');
		await page.keyboard.type(`${name}\n`, { delay: 90 });
	}
	await app.tab('Home');
	await app.press('New match');
	await app.pick('Mira', 'Jonas');
	await app.press('Start');
	await app.score('Mira', 7);
	await app.score('Jonas', 4);
	const server = await app.button(/serving$/).getAttribute('aria-label');

	await page.reload();
	await expect(app.points('A')).toHaveText('7');
	await expect(app.points('B')).toHaveText('4');
	await expect(app.button(server).getByTestId('serve-dot')).toBeVisible();

	await app.score('Mira', 15);
	await app.answer('Match details');
	await expect(app.text('Set 1 · 11–4')).toBeVisible();
	await app.press('Back');
	await app.tab('Leaderboard');
	await expect(app.button(/Mira/)).toContainText('1016');
	await app.tab('History');
	await expect(app.button(/^Mira beat Jonas/)).toContainText('11–4, 11–0');
	await app.tab('Home');
	await expect(app.button('New match')).toBeVisible();
});

test.describe('with fingers', () => {
	test.use({ hasTouch: true });

	test('quick taps and overlapping taps count one each', async ({ app, page }) => {
		await app.launch({ league: leagueAt([]) });
		const left = { id: 1, ...(await middleOf(app.zone('Mira'))) };
		const right = { id: 2, ...(await middleOf(app.zone('Jonas'))) };
		const screen = await page.context().newCDPSession(page);
		const touch = (type, ...touchPoints) =>
			screen.send('Input.dispatchTouchEvent', { type, touchPoints });

		for (let tap = 0; tap < 6; tap += 1) await page.touchscreen.tap(left.x, left.y);
		await touch('touchStart', left);
		await touch('touchStart', left, right);
		await touch('touchEnd', left);
		await touch('touchEnd', right);
		await expect(app.points('A')).toHaveText('7');
		await expect(app.points('B')).toHaveText('1');
	});
});

test('a stray tap just after match point presses no button of the summary', async ({
	app,
	page,
}) => {
	await launchWithTimeStopped(
		app,
		leagueAt([
			[11, 0],
			[10, 0],
		]),
	);
	await app.zone('Mira').dispatchEvent('click');
	for (const name of ['Done', 'Rematch', 'Match details', 'Undo']) {
		const { x, y } = await middleOf(app.button(name));
		await page.mouse.click(x, y);
	}
	await expect(app.text('Mira wins 2–0')).toBeVisible();

	await page.clock.resume();
	await app.press('Rematch');
	await expect(app.points('A')).toHaveText('0');
});

test('neither the save banner nor any cue moves the tap zones', async ({ app, page }) => {
	await page.setViewportSize({ width: 1000, height: 900 });
	await app.launch({ site: SITES.dev, league: leagueAt([[10, 10]]) });
	await app.score('Mira');
	const before = await app.zone('Mira').boundingBox();
	await app.choose('Saves: fail');
	await app.score('Mira');
	await app.press('Time-out');
	await expect(app.text("Couldn't save — free up space")).toBeVisible();
	await expect(app.text('Change ends')).toBeVisible();
	expect(await app.zone('Mira').boundingBox()).toEqual(before);

	// The banner lies over the zones, and a tap on it must still score.
	await app.choose('Saves: work');
	const banner = await middleOf(app.text("Couldn't save — free up space"));
	await page.mouse.click(banner.x + 40, banner.y);
	await expect(app.points('B')).toHaveText('1');
	await expect(app.text("Couldn't save — free up space")).toBeHidden();
	await app.press('Restart app');
	await expect(app.text('12–10')).toBeVisible();
});

test('turned on its side at 1280×800, the board keeps everything and its digits stand 40% high', async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 800, height: 1280 });
	await app.launch({ league: leagueAt([[11, 10]]) });
	await app.press('Time-out');
	await page.setViewportSize({ width: 1280, height: 800 });

	const inkHeight = (digits) => {
		const { fontWeight, fontSize, fontFamily } = getComputedStyle(digits);
		const pen = document.createElement('canvas').getContext('2d');
		pen.font = `${fontWeight} ${fontSize} ${fontFamily}`;
		return pen.measureText(digits.textContent).actualBoundingBoxAscent;
	};
	await expect.poll(() => app.points('A').evaluate(inkHeight)).toBeGreaterThanOrEqual(320);
	expect((await app.zone('Jonas').boundingBox()).width).toBe(640);
	await expect(app.button('End time-out')).toBeVisible();
});

test('long names and a three-digit score show whole at every size', async ({ app, page }) => {
	const names = ['W'.repeat(30), 'Maximiliana Wolfeschlegelstein'];
	await app.launch({
		league: leagueAt(
			[
				[12, 10],
				[100, 100],
			],
			names,
		),
	});
	const isWhole = (text) =>
		text.scrollWidth <= text.clientWidth + 1 && text.scrollHeight <= text.clientHeight + 2;

	for (const [short, long] of [
		[320, 568],
		[390, 844],
		[800, 1280],
		[1024, 1366],
	]) {
		for (const size of [
			{ width: short, height: long },
			{ width: long, height: short },
		]) {
			await page.setViewportSize(size);
			await expect.poll(() => inspect(page)).toEqual([]);
			for (const name of names) {
				await expect.poll(() => app.text(name).evaluate(isWhole)).toBe(true);
			}
			for (const part of [app.points('A'), app.points('B'), page.getByTestId('serve-dot')]) {
				await expect(part).toBeInViewport({ ratio: 0.99 });
			}
			await page.screenshot({ path: test.info().outputPath(`${size.width}×${size.height}.png`) });
		}
	}
});

for (const [reducedMotion, moves] of [
	['no-preference', true],
	['reduce', false],
]) {
	test(`with reduced motion at "${reducedMotion}", the score ${moves ? 'moves' : 'stays still'}`, async ({
		app,
		page,
	}) => {
		await page.emulateMedia({ reducedMotion });
		await launchWithTimeStopped(app, leagueAt([]));
		const heightOf = async () => (await app.points('A').boundingBox()).height;
		const atRest = await heightOf();

		await app.zone('Mira').dispatchEvent('click');
		await expect(app.points('A')).toHaveText('1');
		await page.clock.runFor(50);
		expect((await heightOf()) < atRest).toBe(moves);
	});
}
