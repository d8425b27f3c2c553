// The width of a bold tabular digit, as a share of its size, in the widest system font.
const DIGIT_WIDTH = 0.65;
const LINE_HEIGHT = 1.3;

const clamp = (value, low, high) => Math.round(Math.min(Math.max(value, low), high));

/** The largest type in which both players' scores fit this width. One digit is sized as two. */
export const digitSizeFor = (score, width) =>
	Math.floor(width / (DIGIT_WIDTH * Math.max(2, String(Math.max(...score)).length)));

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
	const words = names.flatMap((name) => name.split(/[ -]/));
	const lettersInLine = Math.max(
		...words.map((word) => word.length),
		...names.map((name) => name.length / nameLines),
	);
	const nameRoom = Math.ceil(board.name * LINE_HEIGHT * nameLines);
	const dotRoom = Math.ceil(board.dot * LINE_HEIGHT);
	return {
		nameLines,
		nameRoom,
		nameSize: clamp(width / (DIGIT_WIDTH * lettersInLine), 13, board.name),
		dotRoom,
		dotSize: board.dot,
		digitSize: Math.max(
			board.name,
			Math.min(digitSizeFor(score, width), height - nameRoom - dotRoom),
		),
	};
}
