import { screen } from '@testing-library/react-native';
import { createBilling } from '../standIns/createBilling.js';
import { button, choose, launchWithPair, press, sees, seesNo, type, wait } from './phone.jsx';

const UNAVAILABLE = 'Store unavailable, try later';

async function openUpgrade(billing) {
	await launchWithPair({ billing });
	await press('Settings');
	await press(/^Upgrade/);
}

test('with nothing handed in, there is no store and no watch', async () => {
	await openUpgrade();
	await press('Buy');
	sees(UNAVAILABLE);
	await press('Back');
	sees('No watch is paired');
});

test('a locked format leads to Upgrade, and the draft is there afterwards', async () => {
	await launchWithPair({ billing: createBilling() });
	await press('New tournament');
	type('Tournament name', 'Garage open');
	await press('Select all');
	await choose('Knockout, needs the full version');
	sees('€6.99');
	await press('Buy');
	await press('Continue');
	await press('Back');
	sees('Discard this draft?');
	await press('Cancel');
	await press('Create tournament');
	expect(screen.getByRole('heading')).toHaveTextContent('Garage open');
	sees('Knockout · 0 of 1 played');
});

test('a slow store is busy for 15 seconds, and its late token unlocks on another screen', async () => {
	await openUpgrade(createBilling({ outcome: 'slow' }));
	await press('Buy');
	expect(button('Restore')).toBeDisabled();
	await wait(15_000);
	sees(UNAVAILABLE);
	expect(button('Buy')).toBeEnabled();
	await press('Back');
	await wait(5000);
	sees('Full version active');
});

test('cancelling is no error', async () => {
	await openUpgrade(createBilling({ outcome: 'cancels' }));
	await press('Buy');
	seesNo(UNAVAILABLE);
});

test('Restore works without a price, and says when there was no purchase', async () => {
	await openUpgrade({ ...createBilling(), getProduct: async () => ({ error: 'No such product' }) });
	sees(UNAVAILABLE);
	await press('Restore');
	sees('No purchase was found for this store account.');
});
