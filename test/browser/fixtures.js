import { test as base, expect } from '@playwright/test';
import { storeLeague } from '../leagues/storeLeague.js';
import { driveApp } from './driveApp.js';
import { SITES, urlOf } from './sites.js';

export { expect };

/** Opens a site in the page, with `league` already in the browser's storage if one is given. */
export async function launch(page, { league, site = SITES.release } = {}) {
	if (league) {
		const { items } = await storeLeague(league);
		await page.goto(`${urlOf(site)}/metadata.json`);
		await page.evaluate(
			(entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
			[...items],
		);
	}
	await page.goto(urlOf(site));
}

/** Every test fails on a console error, and on a request that leaves the app's own origin. */
export const test = base.extend({
	async app({ page }, run) {
		const faults = [];
		let origin;
		page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
		page.on('pageerror', (error) => faults.push(error.stack));
		page.on(
			'request',
			(request) => request.url().startsWith(`${origin}/`) || faults.push(request.url()),
		);

		await run({
			...driveApp(page),
			launch({ site = SITES.release, league } = {}) {
				origin = urlOf(site);
				return launch(page, { site, league });
			},
		});
		expect(faults).toEqual([]);
	},
});
