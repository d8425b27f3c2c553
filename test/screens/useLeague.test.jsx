import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import ServicesProvider from '../../context/ServicesProvider.jsx';
import { addPlayer, createStore, EMPTY_LEAGUE } from '../../helpers/league/index.js';
import useLeague from '../../hooks/useLeague.js';

test('a screen out of view runs no selector for a change, and catches up on return', () => {
	const store = createStore(EMPTY_LEAGUE, async () => {});
	const navigation = { isFocused: () => false, addListener: jest.fn(() => () => {}) };
	const countPlayers = jest.fn((league) => league.players.length);
	const wrapper = ({ children }) => (
		<ServicesProvider store={store}>
			<NavigationContext value={navigation}>{children}</NavigationContext>
		</ServicesProvider>
	);
	const { result } = renderHook(() => useLeague(countPlayers), { wrapper });

	countPlayers.mockClear();
	act(() => void store.apply(addPlayer, { name: 'Mira' }));
	expect(countPlayers).not.toHaveBeenCalled();

	const [, onFocus] = navigation.addListener.mock.lastCall;
	navigation.isFocused = () => true;
	act(onFocus);
	expect(result.current).toBe(1);
});
