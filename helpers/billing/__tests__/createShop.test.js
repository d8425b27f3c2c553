import { createBilling } from '../../../test/standIns/createBilling.js';
import { createStore, EMPTY_LEAGUE, hasFullVersion } from '../../league/index.js';
import { createShop } from '../index.js';

jest.useFakeTimers();

function openShop(billing) {
	const store = createStore(EMPTY_LEAGUE, async () => {});
	return { ...createShop(store, billing), isFull: () => hasFullVersion(store.getLeague()) };
}

test.each([
	['buys', 'unlocked'],
	['cancels', 'cancelled'],
	['fails', 'unavailable'],
	['offline', 'unavailable'],
])('when the store %s, buying ends as %s', async (outcome, ending) => {
	const shop = openShop(createBilling({ outcome }));
	expect(await shop.buy()).toBe(ending);
	expect(shop.isFull()).toBe(ending === 'unlocked');
});

test('without billing there is no price, purchase or restore', async () => {
	const shop = openShop();
	expect([await shop.getPrice(), await shop.buy(), await shop.restore()]).toEqual([
		null,
		'unavailable',
		'unavailable',
	]);
});

test('the wait ends after 15 seconds, and a later token still unlocks', async () => {
	const shop = openShop(createBilling({ outcome: 'slow' }));
	const onEnd = jest.fn();
	shop.buy().then(onEnd);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(onEnd).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect([onEnd.mock.lastCall, shop.isFull()]).toEqual([['unavailable'], false]);
	await jest.advanceTimersByTimeAsync(5000);
	expect(shop.isFull()).toBe(true);
});

test('neither an empty nor a failed Restore takes the full version away', async () => {
	const billing = createBilling();
	const shop = openShop(billing);
	await shop.buy();
	await billing.forgetPurchase();
	expect(await shop.restore()).toBe('none');
	billing.outcome = 'fails';
	expect(await shop.restore()).toBe('unavailable');
	expect(shop.isFull()).toBe(true);
});
