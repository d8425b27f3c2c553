export const BRACKET_CELL = { width: 164, height: 74 };
export const BRACKET_MARGIN = 16;
export const BRACKET_GUTTER = 30;

const ROW = BRACKET_CELL.height + 22;
const COLUMN = BRACKET_CELL.width + BRACKET_GUTTER;

/** Where a fixture's cell sits, and how far above and below its middle its two feeders are. */
export function bracketPlace({ round, slot }) {
	const span = ROW * 2 ** (round - 1);
	return {
		left: BRACKET_MARGIN + (round - 1) * COLUMN,
		middle: span * (slot + 0.5),
		reach: round > 1 ? span / 4 : 0,
	};
}

export const bracketSize = (roundCount) => ({
	width: 2 * BRACKET_MARGIN + roundCount * COLUMN - BRACKET_GUTTER,
	height: ROW * 2 ** (roundCount - 1),
});

/** Whether any of the fixture's cell or lines lies between two heights. */
export function crossesBand(fixture, top, bottom) {
	const { middle, reach } = bracketPlace(fixture);
	const extent = Math.max(reach, BRACKET_CELL.height / 2);
	return middle + extent >= top && middle - extent <= bottom;
}
