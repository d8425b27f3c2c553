// Draws the app's icons into assets/: a ball clipping the edge of the table.
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/browser/chromium.js';
import { colors } from '../theme/colors.js';

const MARK = `
	<path d="M17 27 Q 36 25 48 40" fill="none" stroke="${colors.ball}" stroke-width="3.4"
		stroke-linecap="round" stroke-dasharray="0 8.6" />
	<path d="M16 67 H 60" stroke="${colors.text}" stroke-width="7" stroke-linecap="round" />
	<path d="M46 68 V 81" stroke="${colors.text}" stroke-width="5" stroke-linecap="round" />
	<circle cx="69" cy="49" r="16" fill="${colors.ball}" />`;

const ICONS = [
	{ file: 'icon.png', size: 1024, scale: 1, corner: 0 },
	{ file: 'favicon.png', size: 96, scale: 1.1, corner: 20 },
	// Android masks the outer third away, and lays the rest on a background of its own.
	{ file: 'adaptive-icon.png', size: 1024, scale: 0.66, corner: 0, ground: 'none' },
];

const browser = await chromium.launch(launchOptions);
for (const { file, size, scale, corner, ground = colors.page } of ICONS) {
	const page = await browser.newPage({ viewport: { width: size, height: size } });
	await page.setContent(`
		<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
			<rect width="100" height="100" rx="${corner}" fill="${ground}" />
			<g transform="scale(${scale})" transform-origin="50 50">${MARK}</g>
		</svg>`);
	await page.screenshot({ path: `assets/${file}`, omitBackground: true });
}
await browser.close();
