import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium.js';

export default defineConfig({
	testDir: 'test/browser',
	fullyParallel: true,
	workers: 2,
	forbidOnly: true,
	timeout: 240_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		launchOptions,
		viewport: { width: 390, height: 844 },
		actionTimeout: 15_000,
		screenshot: 'only-on-failure',
	},
});
