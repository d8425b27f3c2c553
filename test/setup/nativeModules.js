jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Otherwise every icon would render again when its font "arrives", outside the test's act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

beforeEach(() => {
	jest.useFakeTimers({ now: new Date(2026, 0, 9, 19) });
});
