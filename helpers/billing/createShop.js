import { unlockFullVersion } from '../league/index.js';

const TIME_OUT_MS = 15_000;

/** Gives `unanswered` if the request fails or takes too long. The request itself carries on. */
function withTimeOut(request, unanswered) {
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolve(unanswered), TIME_OUT_MS);
		request()
			.then(resolve, () => resolve(unanswered))
			.finally(() => clearTimeout(timer));
	});
}

const noStore = async () => ({ error: 'No billing was handed in' });

/**
 * The billing interface. Each call may also reject.
 *
 * - `getProduct()` gives `{ price }` or `{ error }`
 * - `buy()` gives `{ token }`, `{ cancelled: true }` or `{ error }`
 * - `restore()` gives `{ token }`, `{ token: null }` or `{ error }`
 */
const NO_BILLING = { getProduct: noStore, buy: noStore, restore: noStore };

/** Buying and restoring end as 'unlocked', 'cancelled', 'none' or 'unavailable'. */
export function createShop(store, billing = NO_BILLING) {
	// Also runs for an answer that comes after the time-out, whichever screen is showing.
	function redeem({ token, cancelled, error }) {
		if (token) return store.apply(unlockFullVersion, { token }) ? 'unavailable' : 'unlocked';
		if (cancelled) return 'cancelled';
		return token === null && !error ? 'none' : 'unavailable';
	}

	return {
		getPrice: () => withTimeOut(async () => (await billing.getProduct()).price ?? null, null),
		buy: () => withTimeOut(async () => redeem(await billing.buy()), 'unavailable'),
		restore: () => withTimeOut(async () => redeem(await billing.restore()), 'unavailable'),
	};
}
