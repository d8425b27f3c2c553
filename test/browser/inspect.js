import axe from 'axe-core';

/** Runs in the page: controls under 44 points, and text that the window or its own box cuts off. */
function measureFaults(scope) {
	const within = document.querySelector(scope);
	const inView = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
	const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
	const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'].map(
		(role) => `[role="${role}"]`,
	);

	const small = [...within.querySelectorAll([...roles, 'input', 'textarea'].join())]
		.filter(
			(control) => inView(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44,
		)
		.map((control) => `small target: ${nameOf(control)}`);

	const cutOff = [...within.querySelectorAll('[dir="auto"]:not(input, textarea)')]
		.filter(
			(text) =>
				inView(text) && text.offsetWidth > 1 && !text.closest('[data-testid="bracket-rounds"]'),
		)
		// Paper draws a field's label in a box that it shifts and scales.
		.filter(
			(text) =>
				!text.dataset.testid?.startsWith('text-input') &&
				getComputedStyle(text).color !== 'rgba(0, 0, 0, 0)',
		)
		.filter((text) => {
			const { left, right } = text.getBoundingClientRect();
			const overflows =
				text.scrollWidth > text.clientWidth + 1 &&
				getComputedStyle(text).textOverflow !== 'ellipsis';
			return left < -1 || right > window.innerWidth + 1 || overflows;
		})
		.map((text) => `cut off: ${text.textContent}`);

	return [...small, ...cutOff];
}

/** What is wrong with the screen that is showing: serious axe findings, small targets, cut-off text. */
export async function inspect(page, scope = 'html') {
	if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
	const { violations } = await page.evaluate(
		(within) => window.axe.run(within, { resultTypes: ['violations'] }),
		scope,
	);
	const findings = violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 300)}`);
	return [...findings, ...(await page.evaluate(measureFaults, scope))];
}
