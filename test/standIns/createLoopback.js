function listen(handlers, handler) {
	handlers.add(handler);
	return () => void handlers.delete(handler);
}

/**
 * Both ends of a watch link. `carry(deliver, message)` decides when, and how often, a message
 * arrives; by default once, and at once.
 */
export function createLoopback(carry = (deliver) => Promise.resolve().then(deliver)) {
	const reachabilityHandlers = new Set();
	const inboxes = { phone: new Set(), watch: new Set() };
	let isInRange = true;

	const end = (own, other) => ({
		send(message) {
			const text = JSON.stringify(message);
			const deliver = () =>
				isInRange && inboxes[other].forEach((handler) => handler(JSON.parse(text)));
			if (isInRange) carry(deliver, message);
		},
		onMessage: (handler) => listen(inboxes[own], handler),
		onReachability(handler) {
			handler(isInRange);
			return listen(reachabilityHandlers, handler);
		},
	});

	function setInRange(value) {
		isInRange = value;
		reachabilityHandlers.forEach((handler) => handler(value));
	}

	return { phone: end('phone', 'watch'), watch: end('watch', 'phone'), setInRange };
}
