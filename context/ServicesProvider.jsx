import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createShop } from '../helpers/billing/index.js';
import { serveWatch } from '../helpers/watch/index.js';
import { ServicesContext } from './contexts.js';

/** Ties the store to what was handed in, for as long as the app runs. */
export default function ServicesProvider({ store, billing, watchTransport, children }) {
	const services = useMemo(
		() => ({ store, shop: createShop(store, billing), watchTransport }),
		[store, billing, watchTransport],
	);

	useEffect(
		() => (watchTransport ? serveWatch(store, watchTransport) : undefined),
		[store, watchTransport],
	);

	// Someone who left to free up space shouldn't need another point to get the missed ones saved.
	useEffect(() => {
		const subscription = AppState.addEventListener('change', store.flush);
		return () => subscription.remove();
	}, [store]);

	return <ServicesContext value={services}>{children}</ServicesContext>;
}
