import { useCallback, useEffect, useState } from 'react';
import { findLiveMatch } from '../helpers/league/index.js';
import useServices from './useServices.js';

const SECONDS = 60;

/** A match's one-minute clock. `secondsLeft` is null unless it runs; the next point dismisses it. */
export default function useTimeOut(matchId) {
	const { store } = useServices();
	const [secondsLeft, setSecondsLeft] = useState(null);
	const isRunning = secondsLeft !== null;

	useEffect(() => {
		if (!isRunning) return undefined;
		// Counted from the clock, since timers stop while the app is in the background.
		const end = Date.now() + SECONDS * 1000;
		const ticker = setInterval(
			() => setSecondsLeft(Math.max(0, Math.round((end - Date.now()) / 1000))),
			1000,
		);

		const pointsNow = () => findLiveMatch(store.getLeague(), matchId)?.points;
		const pointsAtStart = pointsNow();
		const unsubscribe = store.subscribe(() => {
			if (pointsNow() !== pointsAtStart || store.getLeague().board.matchId !== matchId) {
				setSecondsLeft(null);
			}
		});

		return () => {
			clearInterval(ticker);
			unsubscribe();
		};
	}, [isRunning, store, matchId]);

	const toggle = useCallback(() => setSecondsLeft((left) => (left === null ? SECONDS : null)), []);

	return { secondsLeft, toggle };
}
