const named = (name) => ({ name, exact: true });

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const startingWith = (text) => new RegExp(`^${escaped(text)}`);

/** What a user does on a Playwright page, in the app's own words. */
export function driveApp(page) {
	const app = {
		page,
		button: (name) => page.getByRole('button', named(name)),
		text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
		zone: (name) => app.button(startingWith(`Point for ${name},`)),
		points: (side) => page.getByTestId(`points-${side}`),

		press: (name) => app.button(name).first().click(),
		tab: (name) => page.getByRole('tab', named(name)).click(),
		choose: (name) => page.getByRole('radio', named(name)).click(),
		type: (label, text) => page.getByRole('textbox', named(label)).fill(text),
		answer: (name) => page.getByRole('dialog').getByRole('button', named(name)).click(),

		async pick(...names) {
			for (const name of names) {
				await page.getByRole('checkbox', { name: startingWith(`${name},`) }).click();
			}
		},

		async menu(item, anchor = 'More') {
			await app.press(anchor);
			await page.getByRole('menuitem', named(item)).click();
			await page.getByRole('menu').waitFor({ state: 'detached' });
		},

		async score(name, count = 1) {
			for (let point = 0; point < count; point += 1) await app.zone(name).click();
		},

		async enterResult(pairing, result) {
			await app.press(`Enter result for ${pairing}`);
			await app.type('Set scores', result);
			await app.answer('Save');
		},

		async createTournament(format, ...choices) {
			await app.press('New tournament');
			await app.choose(format);
			await app.press('Select all');
			for (const choice of choices) await app.choose(choice);
			await app.press('Create tournament');
		},
	};
	return app;
}
