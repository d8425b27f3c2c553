import { useRef } from 'react';

/** Whether a press came from a finger, rather than a mouse, a key or a screen reader. */
export const isByFinger = (event) => event?.nativeEvent?.changedTouches?.length > 0;

/**
 * Gives a view's handlers, which call `onTap(pageX)` for every finger that lifts from it. A Pressable
 * follows one finger at a time, and would drop a tap made while another finger is still down.
 */
export default function useFingerTaps(onTap) {
	const landedAt = useRef(new Map());
	const fingersOf = (event) => Array.from(event.nativeEvent.changedTouches);

	return {
		onTouchStart(event) {
			for (const { identifier, pageX } of fingersOf(event)) landedAt.current.set(identifier, pageX);
		},
		onTouchEnd(event) {
			// Otherwise a click may follow, and count again.
			if (event.cancelable) event.preventDefault();
			for (const { identifier } of fingersOf(event)) {
				const pageX = landedAt.current.get(identifier);
				if (landedAt.current.delete(identifier)) onTap(pageX);
			}
		},
	};
}
