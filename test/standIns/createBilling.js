import { createMemoryStore } from './createMemoryStore.js';

export const STORE_OUTCOMES = ['buys', 'cancels', 'fails', 'slow', 'offline'];

const OWNED_KEY = 'stand-in-store:owned';
const TOKEN = 'stand-in-purchase-token';

/**
 * A stand-in for an app store. Set its `outcome` at any time; a slow store answers after `slowMs`.
 * The `account` remembers the purchase, as a store account outlives an install.
 */
export function createBilling({
	outcome = 'buys',
	slowMs = 20_000,
	account = createMemoryStore(),
} = {}) {
	const answering = (respond) => async () => {
		const asked = billing.outcome;
		if (asked === 'offline') throw new Error('No network');
		if (asked === 'slow') await new Promise((resolve) => setTimeout(resolve, slowMs));
		return respond(asked);
	};

	const billing = {
		outcome,
		getProduct: answering(() => ({ price: '€6.99' })),
		buy: answering(async (asked) => {
			if (asked === 'cancels') return { cancelled: true };
			if (asked === 'fails') return { error: 'Payment declined' };
			await account.setItem(OWNED_KEY, TOKEN);
			return { token: TOKEN };
		}),
		restore: answering(async (asked) =>
			asked === 'fails'
				? { error: 'Request refused' }
				: { token: await account.getItem(OWNED_KEY) },
		),
		forgetPurchase: () => account.multiRemove([OWNED_KEY]),
	};
	return billing;
}
