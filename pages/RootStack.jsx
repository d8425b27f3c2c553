import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import ScoreboardScreen from '../components/Scoreboard/ScoreboardScreen.jsx';
import { closeBoard, findLiveMatch } from '../helpers/league/index.js';
import useServices from '../hooks/useServices.js';
import { navigationTheme } from '../theme/libraryThemes.js';
import Tabs from './Tabs.jsx';

const { Navigator, Screen } = createNativeStackNavigator();

const BOARD_OVER_HOME = { routes: [{ name: 'Tabs' }, { name: 'Scoreboard' }] };

const wasScoring = (league) =>
	league.board.isOpen && Boolean(findLiveMatch(league, league.board.matchId));

export default function RootStack() {
	const { store } = useServices();
	const [resumes] = useState(() => wasScoring(store.getLeague()));
	const noteBoardClosed = () => store.apply(closeBoard);

	return (
		<NavigationContainer
			theme={navigationTheme}
			documentTitle={{ enabled: false }}
			initialState={resumes ? BOARD_OVER_HOME : undefined}
			onReady={resumes ? undefined : noteBoardClosed}
		>
			<Navigator screenOptions={{ headerShown: false }}>
				<Screen name="Tabs" component={Tabs} />
				<Screen
					name="Scoreboard"
					component={ScoreboardScreen}
					// A hurried tap that slides must score, not swipe the board away.
					options={{ gestureEnabled: false }}
					listeners={{ beforeRemove: noteBoardClosed }}
				/>
			</Navigator>
		</NavigationContainer>
	);
}
