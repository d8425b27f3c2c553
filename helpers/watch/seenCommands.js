// The seqs that the phone has handled, as ascending runs `[first, last]`. A highest seq alone would
// drop a command that another had overtaken.

// The runs are saved with every point. Past this many, the oldest gap is given up as lost.
const MAX_RUNS = 24;

export const hasSeen = (runs, seq) => runs.some(([first, last]) => first <= seq && seq <= last);

export const lastSeen = (runs) => runs.at(-1)?.[1] ?? 0;

export function withSeen(runs, seq) {
	const joined = [];
	for (const [first, last] of [...runs, [seq, seq]].sort(([one], [other]) => one - other)) {
		if (joined.at(-1)?.[1] === first - 1) joined.at(-1)[1] = last;
		else joined.push([first, last]);
	}
	if (joined.length > MAX_RUNS) joined.splice(0, 2, [joined[0][0], joined[1][1]]);
	return joined;
}
