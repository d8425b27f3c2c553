import { isState, leapPast } from './messages.js';

/**
 * The watch's side of the link. Its view is `{ status, snapshot, refused }`, where the status is
 * 'unreachable', 'waiting' for a fresh snapshot, or 'ready'.
 */
export function createPhoneLink(transport) {
	let view = { status: 'unreachable', snapshot: null, refused: false };
	let matchId = null;
	let stateSeq = 0;
	let commandSeq = -1;

	const send = (type, seq, side = null) =>
		transport.send({ type, matchId, side, snapshot: null, seq });

	// The answer outranks `stateSeq`, even from a phone that restarted with its clock set back.
	const requestState = () => send('state', stateSeq);

	function command(type, side) {
		if (view.status !== 'ready' || !view.snapshot) return;
		commandSeq += 1;
		send(type, commandSeq, side);
	}

	/** Listens to the phone until the function that it gives is called. */
	function connect(onChange) {
		function show(changes) {
			view = { ...view, ...changes };
			onChange();
		}

		function receive(message) {
			if (!isState(message) || view.status === 'unreachable') return;
			if (message.seq < stateSeq) return requestState();

			const { snapshot, lastCommand = 0, refused = false } = message;
			if (commandSeq < lastCommand) commandSeq = leapPast(lastCommand);
			// After a gap, this may be a straggler from before the phone restarted.
			const isInDoubt = message.seq > stateSeq + 1;
			matchId = message.matchId;
			stateSeq = message.seq;
			show({ status: 'ready', snapshot, refused });
			if (isInDoubt) requestState();
		}

		const subscriptions = [
			transport.onMessage(receive),
			transport.onReachability((isReachable) => {
				show({ status: isReachable ? 'waiting' : 'unreachable' });
				if (isReachable) requestState();
			}),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}

	return {
		connect,
		getView: () => view,
		point: (side) => command('point', side),
		undo: () => command('undo'),
	};
}
