import { storeLeague } from '../leagues/storeLeague.js';

/** The folders of the production web exports. */
export const SITES = { release: 'dist/web', dev: 'dev/dist', bench: 'bench/dist' };

export const ORIGIN = 'http://localhost';

/**
 * Opens an export in the page, with `league` already in the browser's storage if one is given.
 * Playwright answers the requests from the folder, so no server runs and no port is taken.
 */
export async function launch(page, { site = SITES.release, league } = {}) {
	await page.route(`${ORIGIN}/**`, (route) =>
		route.fulfill({ path: site + new URL(route.request().url()).pathname }),
	);
	if (league) {
		const { items } = await storeLeague(league);
		await page.goto(`${ORIGIN}/metadata.json`);
		await page.evaluate(
			(entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
			[...items],
		);
	}
	await page.goto(`${ORIGIN}/index.html`);
}
