// Takes the README's pictures from the web exports, with the sample league.
import { chromium } from '@playwright/test';
import { sampleLeague } from '../dev/sampleLeague.js';
import { launchOptions } from '../test/browser/chromium.js';
import { driveApp } from '../test/browser/driveApp.js';
import { launch, SITES } from '../test/browser/sites.js';

const NOW = new Date(2026, 0, 9, 21, 30).getTime();
const league = sampleLeague(NOW);
const browser = await chromium.launch(launchOptions);

async function open(site, width, height, deviceScaleFactor) {
	const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor });
	await page.clock.setSystemTime(NOW);
	await launch(page, { site, league });
	return driveApp(page);
}

async function shoot({ page }, name, subject = page) {
	await page.mouse.move(0, 0);
	await page.waitForTimeout(1000);
	await subject.screenshot({ path: `docs/screenshots/${name}.png` });
}

const phone = await open(SITES.release, 390, 780, 2);
await shoot(phone, 'home');
await phone.press(/ vs /);
await shoot(phone, 'scoreboard');
await phone.press('Back');
await phone.press(/^Winter cup/);
await shoot(phone, 'bracket');
await phone.tab('Leaderboard');
await phone.press(/^Place 1/);
await shoot(phone, 'player');

const wall = await open(SITES.release, 1280, 800, 1);
await wall.press(/ vs /);
await shoot(wall, 'wall');

const workbench = await open(SITES.dev, 1000, 800, 2);
await shoot(workbench, 'watch', workbench.page.getByTestId('watch'));

await browser.close();
