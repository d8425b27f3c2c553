import { createNativeStackNavigator } from '@react-navigation/native-stack';
import MatchDetailScreen from '../components/MatchDetail/MatchDetailScreen.jsx';
import MatchSetupScreen from '../components/MatchSetup/MatchSetupScreen.jsx';
import PlayerDetailScreen from '../components/Players/PlayerDetailScreen.jsx';
import TournamentScreen from '../components/Tournaments/TournamentScreen.jsx';
import TournamentSetupScreen from '../components/TournamentSetup/TournamentSetupScreen.jsx';
import UpgradeScreen from '../components/Upgrade/UpgradeScreen.jsx';

const { Navigator, Screen } = createNativeStackNavigator();

const byId = ({ params }) => params.id;

/** One tab's stack: its own first screen, then the screens that any tab can lead to. */
export default function TabStack({ root }) {
	return (
		<Navigator screenOptions={{ headerShown: false }}>
			<Screen name="Root" component={root} />
			<Screen name="MatchSetup" component={MatchSetupScreen} />
			<Screen name="MatchDetail" component={MatchDetailScreen} getId={byId} />
			<Screen name="PlayerDetail" component={PlayerDetailScreen} getId={byId} />
			<Screen name="TournamentSetup" component={TournamentSetupScreen} />
			<Screen name="Tournament" component={TournamentScreen} getId={byId} />
			<Screen name="Upgrade" component={UpgradeScreen} />
		</Navigator>
	);
}
