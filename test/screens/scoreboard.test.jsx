import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createClub } from '../leagues/createClub.js';
import {
	expectServer,
	flip,
	launch,
	launchWithPair,
	menu,
	press,
	score,
	sees,
	seesNo,
	startMatch,
	tap,
	wait,
	zones,
} from './phone.jsx';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const expectOnTheLeft = (name) => expect(zones()[0]).toHaveAccessibleName(new RegExp(name));

test('taps count one each: within one frame, and from overlapping fingers', async () => {
	await launchWithPair();
	await startMatch();
	const [left] = zones();
	await act(async () => [left, left, left].forEach((zone) => fireEvent.press(zone)));
	expect(score()).toBe('3–0');

	// As on Android: both fingers are reported to the first one's view, and only one makes a press.
	const fingers = [10, 700].map((pageX, identifier) => ({
		nativeEvent: { changedTouches: [{ identifier, pageX }] },
	}));
	for (const event of ['touchStart', 'touchEnd']) {
		fingers.forEach((finger) => fireEvent(left, event, finger));
	}
	fireEvent.press(left, fingers[0]);
	await wait();
	expect(score()).toBe('4–1');
});

test('a stray tap after match point presses nothing; then Rematch changes the server', async () => {
	await launchWithPair();
	await startMatch('Best of: 1');
	await tap('A'.repeat(11));
	await press('Rematch');
	sees('Mira wins 1–0');
	await wait(1000);
	await press('Rematch');
	expect(score()).toBe('0–0');
	expectServer('Jonas');
});

test('sides stay put at a change of ends until the button is pressed', async () => {
	await launchWithPair();
	await startMatch();
	await tap('A'.repeat(11));
	sees('Change ends');
	expectOnTheLeft('Mira');
	await press('Swap sides');
	expectOnTheLeft('Jonas');
	sees('0–11');
});

test('with the setting on, sides swap by themselves, and undo swaps them back', async () => {
	await launchWithPair();
	await press('Settings');
	await flip(/Swap sides automatically/);
	await press('Home');
	await startMatch();
	await tap('A'.repeat(11));
	expectOnTheLeft('Jonas');
	await press('Undo');
	expectOnTheLeft('Mira');
});

test('the time-out counts down from a minute, and the next point dismisses it', async () => {
	await launchWithPair();
	await startMatch();
	await press('Time-out');
	sees('Time-out 1:00');
	await wait(15_000);
	sees('Time-out 0:45');
	await wait(50_000);
	sees('Time-out over');
	await tap('A');
	seesNo(/^Time-out/);
});

test('screen readers hear the score and the server', async () => {
	await launchWithPair();
	await startMatch();
	await tap('AB');
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
		'Mira 1, Jonas 1. Jonas to serve.',
	);
});

test('the screen is held awake only on the board, and only while the setting is on', async () => {
	let isHeld = false;
	useKeepAwake.mockImplementation(function useLock() {
		useEffect(() => {
			isHeld = true;
			return () => (isHeld = false);
		}, []);
	});
	await launchWithPair();
	await startMatch();
	expect(isHeld).toBe(true);
	await press('Back');
	expect(isHeld).toBe(false);
	await press(/^Mira vs Jonas/);
	await menu('Keep screen awake: on');
	expect(isHeld).toBe(false);
});

test('the board switches to another live match', async () => {
	const club = createClub(['Mira', 'Jonas', 'Wen']);
	club.score(club.open(club.casual('Wen', 'Mira')), 'BB');
	club.open(club.casual('Mira', 'Jonas'));
	await launch({ league: club.league });
	await press('Switch match');
	await press(/^Wen vs Mira/);
	expect(score()).toBe('0–2');
});

test('abandoning asks first, and leads Home rather than back to setup', async () => {
	await launchWithPair();
	await startMatch();
	await tap('A');
	await menu('Abandon match');
	expect(screen.getByRole('heading')).toHaveTextContent('Abandon this match?');
	await press('Abandon');
	sees('Ready to play');
});
