import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../App.js';
import { createDeviceStorage } from '../../helpers/storage/index.js';
import WatchApp from '../../WatchApp.js';
import { createClub } from '../leagues/createClub.js';
import { storeLeague } from '../leagues/storeLeague.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';

// What a user does to the real screens, in the app's own words.

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app on a `device` or with a `league`; with a `link`, the watch too. Gives the device. */
export async function launch({ league, device, billing, link } = {}) {
	const memory = device ?? (league ? await storeLeague(league) : createMemoryStore());
	render(
		<View>
			<App storage={createDeviceStorage(memory)} billing={billing} watchTransport={link?.phone} />
			{link && <WatchApp transport={link.watch} />}
		</View>,
	);
	await wait();
	return memory;
}

export function relaunch(options) {
	screen.unmount();
	return launch(options);
}

const pressing = (role) => async (name) => {
	fireEvent.press(screen.getByRole(role, { name }));
	await wait(300);
};

export const press = pressing('button');
export const choose = pressing('radio');
export const flip = pressing('switch');
export const select = pressing('menuitem');
export const view = pressing('tab');
export const button = (name) => screen.getByRole('button', { name });
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function pick(...names) {
	for (const name of names) await pressing('checkbox')(new RegExp(`^${name},`));
}

export async function menu(item, anchor = 'More') {
	await press(anchor);
	await select(item);
}

/** Nothing is laid out here, so lists are told that all of their rows are in view. */
export async function scrollToEnd() {
	for (const list of screen.UNSAFE_getAllByType('RCTScrollView')) {
		act(() => {
			list.props.onLayout({ nativeEvent: { layout: { width: 400, height: 5000 } } });
			list.props.onContentSizeChange(400, 5000);
		});
	}
	await wait(1000);
}

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();

/** Taps the sides of the board: 'AAB'. */
export async function tap(sides) {
	for (const side of sides) fireEvent.press(screen.getByTestId(`points-${side}`));
	await wait();
}

export const score = (prefix = 'points') =>
	['A', 'B'].map((side) => screen.getByTestId(`${prefix}-${side}`).props.children).join('–');

export const zones = () => screen.getAllByRole('button', { name: /^Point for/ });

export const expectServer = (name) =>
	expect(within(button(new RegExp(`^Point for ${name},`))).getByTestId('serve-dot')).toBe(
		screen.getByTestId('serve-dot'),
	);

/** Starts Mira against Jonas from Home, with Mira serving and these options chosen. */
export async function startMatch(...choices) {
	await press('New match');
	await pick('Mira', 'Jonas');
	for (const choice of ['First server: Mira', ...choices]) await choose(choice);
	await press('Start');
}

export const launchWithPair = (options) =>
	launch({ league: createClub(['Mira', 'Jonas'], { fullVersion: false }).league, ...options });
