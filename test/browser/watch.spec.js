import { createClub } from '../leagues/createClub.js';
import { expect, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { SITES } from './sites.js';

test.use({ viewport: { width: 1000, height: 900 } });

test('a whole match is scored from the watch, whichever screen the phone shows', async ({
	app,
	page,
}) => {
	const watch = page.getByTestId('watch');
	const plusOne = (name) => watch.getByRole('button', { name: `+1 for ${name}` });
	async function watchShows(text) {
		await expect(watch).toContainText(text);
		expect(await inspect(page, '[data-testid="watch"]')).toEqual([]);
		await watch.screenshot({ path: test.info().outputPath(`${text}.png`) });
	}

	await app.launch({ site: SITES.dev, league: createClub(['Mira', 'Max']).league });
	await watchShows('Start a match on your phone');
	await app.press('New match');
	await app.pick('Mira', 'Max');
	await app.press('Start');
	await plusOne('Mira').click({ clickCount: 14 });
	await plusOne('Max').click();
	await watchShows('SET 2 · 1–0');
	await expect(app.points('A')).toHaveText('3');

	await app.press('Back');
	await app.tab('Settings');
	await app.choose('Watch: out of range');
	await watchShows('Phone not connected');
	await expect(app.text('Watch not connected')).toBeVisible();
	await app.choose('Watch: in range');
	await expect(app.text('Watch connected')).toBeVisible();

	await app.choose('Face: square');
	await plusOne('Mira').click({ clickCount: 8 });
	await watchShows('Mi wins 2–0');
	await expect(plusOne('Mira')).toBeDisabled();
	await watch.getByRole('button', { name: 'Undo' }).click();
	await plusOne('Max').click();
	await plusOne('Mira').click();
	await app.tab('History');
	await expect(app.button(/^Mira beat Max/)).toContainText('11–0, 11–2');
});
