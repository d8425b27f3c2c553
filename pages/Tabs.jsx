import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Common/Icon.jsx';
import HistoryScreen from '../components/History/HistoryScreen.jsx';
import HomeScreen from '../components/Home/HomeScreen.jsx';
import LeaderboardScreen from '../components/Leaderboard/LeaderboardScreen.jsx';
import PlayersScreen from '../components/Players/PlayersScreen.jsx';
import SettingsScreen from '../components/Settings/SettingsScreen.jsx';
import { colors } from '../theme/index.js';
import TabStack from './TabStack.jsx';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
	{ name: 'Home', icon: 'home-outline', root: HomeScreen },
	{ name: 'Players', icon: 'people-outline', root: PlayersScreen },
	{ name: 'Leaderboard', icon: 'trophy-outline', root: LeaderboardScreen },
	{ name: 'History', icon: 'time-outline', root: HistoryScreen },
	{ name: 'Settings', icon: 'settings-outline', root: SettingsScreen },
];

const BAR_HEIGHT = 54;

export default function Tabs() {
	const { bottom } = useSafeAreaInsets();

	return (
		<Navigator
			screenOptions={{
				headerShown: false,
				tabBarInactiveTintColor: colors.quiet,
				// Beside their icons, labels would make the tabs too low for a thumb.
				tabBarLabelPosition: 'below-icon',
				tabBarStyle: { height: BAR_HEIGHT + bottom },
				tabBarAllowFontScaling: false,
				tabBarItemStyle: styles.tab,
				tabBarLabelStyle: styles.label,
			}}
		>
			{TABS.map(({ name, icon, root }) => (
				<Screen
					key={name}
					name={name}
					options={{
						tabBarAccessibilityLabel: name,
						tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={22} />,
					}}
				>
					{() => <TabStack root={root} />}
				</Screen>
			))}
		</Navigator>
	);
}

const styles = StyleSheet.create({
	label: { fontFamily: 'System' },
	// Sized by their labels: a fifth of a small phone is too narrow for "Leaderboard".
	tab: { flex: undefined, flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
});
