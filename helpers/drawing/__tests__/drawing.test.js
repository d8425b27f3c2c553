import { bracketPlace, crossesBand, plotLine } from '../index.js';

const BOX = { baseline: 1000, width: 300, height: 100, tickRoom: 14 };

test('a long series is drawn in few segments and keeps its peak and its low', () => {
	const values = Array(20_000).fill(1000);
	[values[7777], values[12_345]] = [1300, 900];
	const { segments, ticks, baselineY } = plotLine(values, BOX);
	expect(segments.length).toBeLessThan(64);
	expect(ticks.map(({ value }) => value)).toEqual([1000, 1300, 900]);
	expect(baselineY).toBe(75);
});

test('a flat series is a level line', () => {
	expect(plotLine([1000, 1000], BOX).segments).toEqual([{ x: 150, y: 50, length: 300, angle: 0 }]);
});

test("a fixture's lines reach the two before it, and are drawn while any of them is in view", () => {
	const fixture = { round: 5, slot: 1 };
	const { middle, reach } = bracketPlace(fixture);
	const [upper, lower] = [2, 3].map((slot) => bracketPlace({ round: 4, slot }).middle);
	expect([middle - reach, middle + reach]).toEqual([upper, lower]);
	expect([crossesBand(fixture, 0, upper), crossesBand(fixture, 0, upper - 1)]).toEqual([
		true,
		false,
	]);
});
