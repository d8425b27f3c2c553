const MAX_LEAP = 2 ** 30;

/**
 * A side that has restarted can't know which of its earlier messages are still on their way, so it
 * leaves a wide, random gap after the last seq that the other side has seen.
 */
export const leapPast = (seq) => seq + Math.floor(Math.random() * MAX_LEAP);

// What each side accepts. Anything else that arrives is dropped.

const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isText = (value) => typeof value === 'string';
const isSide = (value) => value === 'A' || value === 'B';
const isPairOf = (isItem, value) =>
	Array.isArray(value) && value.length === 2 && value.every(isItem);

const isSnapshot = (snapshot) =>
	isPairOf(isText, snapshot?.names) &&
	isPairOf(isCount, snapshot.points) &&
	isPairOf(isCount, snapshot.sets) &&
	isCount(snapshot.setNo);

/** From the watch, a `state` message asks for one. */
export const isStateRequest = (message) => message?.type === 'state' && isCount(message.seq);

export const isState = (message) =>
	isStateRequest(message) &&
	isCount(message.lastCommand ?? 0) &&
	(message.snapshot === null || (isText(message.matchId) && isSnapshot(message.snapshot)));

export const isCommand = (message) =>
	isCount(message?.seq) &&
	isText(message.matchId) &&
	(message.type === 'undo' || (message.type === 'point' && isSide(message.side)));
