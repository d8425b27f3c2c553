import { test as base, expect } from '@playwright/test';
import { driveApp } from './driveApp.js';
import { launch, ORIGIN } from './sites.js';

export { expect };

/** Every test fails on a console error, and on a request that leaves the app's own origin. */
export const test = base.extend({
	async app({ page }, run) {
		const faults = [];
		page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
		page.on('pageerror', (error) => faults.push(error.stack));
		page.on(
			'request',
			(request) => request.url().startsWith(`${ORIGIN}/`) || faults.push(request.url()),
		);
		page.on('websocket', (socket) => faults.push(socket.url()));

		await run({ ...driveApp(page), launch: (options) => launch(page, options) });
		expect(faults).toEqual([]);
	},
});
