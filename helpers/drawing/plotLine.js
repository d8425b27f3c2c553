import { range } from '../common/index.js';

// Each segment is a View, so a long series is drawn from this many stretches.
const MAX_STRETCHES = 30;

/** The indexes worth drawing: both ends, and the lowest and highest of each stretch. */
function turningPoints(values) {
	const stretch = Math.ceil(values.length / MAX_STRETCHES);
	const extremes = range(Math.ceil(values.length / stretch)).flatMap((index) => {
		const start = index * stretch;
		const part = values.slice(start, start + stretch);
		return [Math.min(...part), Math.max(...part)].map((value) => start + part.indexOf(value));
	});
	return [...new Set([0, ...extremes, values.length - 1])].sort((one, other) => one - other);
}

/** A line chart as straight segments, each by its middle, and the axis values that have room. */
export function plotLine(values, { baseline, width, height, tickRoom }) {
	const indexes = turningPoints(values);
	const drawn = indexes.map((index) => values[index]);
	const [low, high] = [Math.min(baseline, ...drawn), Math.max(baseline, ...drawn)];
	const yOf = (value) => (high === low ? height / 2 : (height * (high - value)) / (high - low));
	const points = indexes.map((index) => ({
		x: (width * index) / (values.length - 1),
		y: yOf(values[index]),
	}));

	const segments = points.slice(1).map((to, index) => {
		const from = points[index];
		const [across, down] = [to.x - from.x, to.y - from.y];
		return {
			x: from.x + across / 2,
			y: from.y + down / 2,
			length: Math.hypot(across, down),
			angle: Math.atan2(down, across),
		};
	});
	const clearOfBaseline = [high, low].filter(
		(value) => Math.abs(yOf(value) - yOf(baseline)) >= tickRoom,
	);
	const ticks = [baseline, ...clearOfBaseline].map((value) => ({ value, y: yOf(value) }));
	return { segments, ticks, baselineY: yOf(baseline) };
}
