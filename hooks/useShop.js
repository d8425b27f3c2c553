import { useEffect, useState } from 'react';
import useServices from './useServices.js';

/** The store's price, which of 'buy' and 'restore' is `busy`, and the last `outcome`. */
export default function useShop() {
	const { shop } = useServices();
	// Undefined while it is being asked for, null if the store gave none.
	const [price, setPrice] = useState();
	const [{ busy, outcome }, setRequest] = useState({});

	useEffect(() => {
		shop.getPrice().then(setPrice);
	}, [shop]);

	async function request(action) {
		setRequest({ busy: action });
		if (price === null) shop.getPrice().then(setPrice);
		setRequest({ outcome: await shop[action]() });
	}

	const isPriceMissing = price === null && !busy;
	return { price, busy, request, outcome: outcome ?? (isPriceMissing ? 'unavailable' : null) };
}
