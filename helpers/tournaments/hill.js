import { groupBy } from '../common/index.js';

// A queue change is `{ type, playerId, after }`: a join, leave or skip made after so many results.

function startersOf({ playerIds, queueChanges }) {
	const changesOf = groupBy(queueChanges, ({ playerId }) => playerId);
	return playerIds.filter((playerId) => changesOf.get(playerId)?.[0].type !== 'join');
}

/** Works king, queue and reign out from the results and the queue changes between them. */
export function replayHill(tournament) {
	const changesAfter = groupBy(tournament.queueChanges, ({ after }) => after);
	const line = startersOf(tournament);
	let reignCount = 0;

	function changeLine({ type, playerId }) {
		if (playerId === line[0]) reignCount = 0;
		if (type !== 'join') line.splice(line.indexOf(playerId), 1);
		if (type !== 'leave') line.push(playerId);
	}

	changesAfter.get(0)?.forEach(changeLine);
	tournament.results.forEach(({ winner }, index) => {
		const kingWon = winner === 'A';
		line.push(...line.splice(kingWon ? 1 : 0, 1));
		reignCount = kingWon ? reignCount + 1 : 1;
		changesAfter.get(index + 1)?.forEach(changeLine);
	});

	return { kingId: line[0], queue: line.slice(1), reignCount };
}

/** The queue changes made since one of the tournament's results. */
export function queueChangesSince({ results, queueChanges }, match) {
	const resultsBefore = results.findIndex(({ id }) => id === match.id);
	return queueChanges.filter(({ after }) => after > resultsBefore);
}

/** Forgets the queue changes made since a result, and the latecomers they brought. */
export function rewindQueue(tournament, match) {
	const undone = new Set(queueChangesSince(tournament, match));
	const queueChanges = tournament.queueChanges.filter((change) => !undone.has(change));
	const playerIds = [...startersOf(tournament), ...queueChanges.map(({ playerId }) => playerId)];
	return { ...tournament, queueChanges, playerIds: [...new Set(playerIds)] };
}
