import { findBoardMatch, namesIn, scorePoint, undo } from '../league/index.js';
import { playerIdsOf, replayMatch } from '../scoring/index.js';
import { isCommand, isStateRequest, leapPast } from './messages.js';
import { hasSeen, lastSeen, withSeen } from './seenCommands.js';

const CHANGES = { point: scorePoint, undo };

function watchedMatch(league) {
	const match = findBoardMatch(league);
	return match?.kind === 'scored' ? match : null;
}

function stateOf(league) {
	const match = watchedMatch(league);
	if (!match) return { matchId: null, snapshot: null };
	const { score, setsWon, server, setNo, winner } = replayMatch(match);
	const names = playerIdsOf(match).map(namesIn(league));
	return {
		matchId: match.id,
		snapshot: { names, points: score, sets: setsWon, server, setNo, finished: winner !== null },
	};
}

const markSeen = (league, { seq }) => ({
	...league,
	seenCommands: withSeen(league.seenCommands, seq),
});

// One change, so that a point and the seq that brought it are saved together or not at all.
const obey = (league, command) => markSeen(CHANGES[command.type](league, command), command);

/**
 * The phone's side of the link. Gives a function that stops it. The transport interface:
 *
 * - `send(message)` delivers it, or drops it when the other side is out of reach
 * - `onMessage(handler)` gives a function that unsubscribes
 * - `onReachability(handler)` does too, and calls the handler at once and at each change
 */
export function serveWatch(store, transport) {
	// Starting from the clock, states nearly always outrank those from before a restart.
	let stateSeq = Date.now();
	let lastPushed = null;

	function push({ refused = false } = {}) {
		lastPushed = store.getLeague();
		stateSeq += 1;
		const lastCommand = lastSeen(lastPushed.seenCommands);
		transport.send({
			type: 'state',
			...stateOf(lastPushed),
			side: null,
			seq: stateSeq,
			lastCommand,
			refused,
		});
	}

	function handleCommand({ type, matchId, side, seq }) {
		const league = store.getLeague();
		if (hasSeen(league.seenCommands, seq)) {
			push();
		} else if (matchId !== watchedMatch(league)?.id) {
			store.apply(markSeen, { seq });
		} else if (store.apply(obey, { type, matchId, side, seq })) {
			store.apply(markSeen, { seq });
			push({ refused: true });
		}
	}

	function receive(message) {
		if (isCommand(message)) {
			handleCommand(message);
		} else if (isStateRequest(message)) {
			if (message.seq > stateSeq) stateSeq = leapPast(message.seq);
			push();
		}
	}

	const subscriptions = [
		store.subscribe(() => store.getLeague() !== lastPushed && push()),
		transport.onMessage(receive),
		transport.onReachability((isReachable) => isReachable && push()),
	];
	return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
