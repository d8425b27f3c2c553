import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
	process.env.CHROMIUM_PATH ??
	NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');

/** Playwright's launch options for the machine's own Chromium. */
export const launchOptions = { executablePath };
