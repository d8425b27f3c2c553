import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore } from 'react';
import useServices from './useServices.js';

/** The store as a screen sees it: standing still while the screen is out of view. */
function whileInView(store, navigation) {
	let seen = store.getLeague();
	return {
		getLeague() {
			if (navigation.isFocused()) seen = store.getLeague();
			return seen;
		},
		subscribe(listener) {
			const subscriptions = [
				// Told of a change, React would run the selector, and some of those search the history.
				store.subscribe(() => navigation.isFocused() && listener()),
				navigation.addListener('focus', listener),
			];
			return () => subscriptions.forEach((unsubscribe) => unsubscribe());
		},
	};
}

/**
 * A part of the league, or all of it. `select` must give the same value for the same league.
 * Screens out of view catch up when they return, so a point renders nothing but the scoreboard.
 */
export default function useLeague(select = (league) => league) {
	const { store } = useServices();
	const navigation = useContext(NavigationContext);
	const source = useMemo(
		() => (navigation ? whileInView(store, navigation) : store),
		[store, navigation],
	);

	return useSyncExternalStore(source.subscribe, () => select(source.getLeague()));
}
