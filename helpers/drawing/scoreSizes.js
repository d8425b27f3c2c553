// The width of a bold tabular digit, as a share of its size, in the widest system font.
const DIGIT_WIDTH = 0.65;
const LINE_HEIGHT = 1.3;

export const NAME_MARGIN = 8;

const clamp = (value, low, high) => Math.round(Math.min(Math.max(value, low), high));

/** The largest type in which both players' scores fit this width. One digit is sized as two. */
export const digitSizeFor = (score, width) =>
	Math.floor(width / (DIGIT_WIDTH * Math.max(2, String(Math.max(...score)).length)));

/** A generous guess at a text's width, in ems. */
function widthOf(text) {
	const count = (letters) => text.match(letters)?.length ?? 0;
	return (
		0.56 * [...text].length +
		0.14 * count(/[A-Z]/g) +
		0.3 * count(/[mw@]/gi) +
		0.5 * count(/[^ -\u052F]/g)
	);
}

/** The largest type in which both names show whole. A word is broken only to stay readable. */
function nameSizeFor(names, width, lines, fullSize) {
	const widest = (texts) => Math.max(...texts.map(widthOf));
	const unbroken = width / widest(names.flatMap((name) => name.split(/[ -]/)));
	// Wrapping leaves part of each line but the last empty.
	const whole = (width * (1 + 0.7 * (lines - 1))) / widest(names);
	return Math.floor(Math.min(fullSize, whole, Math.max(unbroken, fullSize / 2, 13)));
}

/** The scoreboard's type sizes that follow from the whole screen's. */
export function boardSizes({ width, height }) {
	const shorter = Math.min(width, height);
	return {
		strip: clamp(Math.min(width * 0.165, height * 0.135), 52, 130),
		small: clamp(shorter * 0.033, 13, 30),
		name: clamp(shorter * 0.058, 18, 60),
		dot: clamp(shorter * 0.066, 16, 64),
	};
}

/** How one half of the board shares its room: long names get smaller, and the digits take the rest. */
export function zoneSizes({ width, height }, board, { names, nameLines, score }) {
	const nameRoom = Math.ceil(board.name * LINE_HEIGHT * nameLines);
	const dotRoom = Math.ceil(board.dot * LINE_HEIGHT);
	return {
		nameLines,
		nameRoom,
		nameSize: nameSizeFor(names, width - 2 * NAME_MARGIN, nameLines, board.name),
		dotRoom,
		dotSize: board.dot,
		digitSize: Math.max(
			board.name,
			Math.min(digitSizeFor(score, width), height - nameRoom - dotRoom),
		),
	};
}
