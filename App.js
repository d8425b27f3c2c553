import { StatusBar } from 'expo-status-bar';
import LeagueGate from './components/Core/LeagueGate.jsx';
import DialogHost from './components/Core/DialogHost.jsx';
import Themed from './components/Core/Themed.jsx';
import ServicesProvider from './context/ServicesProvider.jsx';
import RootStack from './pages/RootStack.jsx';

/** The phone's root. It works without `billing` and `watchTransport`, and says so. */
export default function App({ storage, billing, watchTransport }) {
	return (
		<Themed>
			<StatusBar style="light" />
			<LeagueGate storage={storage}>
				{(store) => (
					<ServicesProvider store={store} billing={billing} watchTransport={watchTransport}>
						<DialogHost>
							<RootStack />
						</DialogHost>
					</ServicesProvider>
				)}
			</LeagueGate>
		</Themed>
	);
}
