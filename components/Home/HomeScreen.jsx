import { StyleSheet } from 'react-native';
import { newestFirst } from '../../helpers/common/index.js';
import { limitMet } from '../../helpers/league/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import ButtonRow from '../Common/ButtonRow.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import List from '../Common/List.jsx';
import PairingRow from '../Common/PairingRow.jsx';
import ResultRow from '../Common/ResultRow.jsx';
import Screen from '../Common/Screen.jsx';
import TournamentRow from '../Common/TournamentRow.jsx';
import Wordmark from './Wordmark.jsx';

const RECENT_RESULTS = 3;

export default function HomeScreen({ navigation }) {
	const goTo = useGoTo();
	const league = useLeague();
	const running = league.tournaments.filter(({ status }) => status === 'active');

	function newTournament() {
		const limit = limitMet(league);
		if (limit) goTo.upgrade(limit);
		else navigation.navigate('TournamentSetup');
	}

	const sections = [
		{
			key: 'in progress',
			title: 'In progress',
			data: [...newestFirst(league.live), ...newestFirst(running)],
			renderItem: ({ item }) =>
				item.format ? (
					<TournamentRow tournament={item} />
				) : (
					<PairingRow
						pairing={item}
						match={item}
						onPress={() => goTo.board({ matchId: item.id })}
					/>
				),
		},
		{
			key: 'results',
			title: 'Recent results',
			data: newestFirst(league.history.slice(-RECENT_RESULTS)),
			renderItem: ({ item }) => <ResultRow match={item} />,
		},
	];

	const empty =
		league.players.length === 0 ? (
			<EmptyState icon="people-outline" title="Add players to start">
				<Button label="Go to Players" onPress={() => navigation.navigate('Players')} />
			</EmptyState>
		) : (
			<EmptyState
				icon="play-outline"
				title="Ready to play"
				hint="Tap New match, pick two players and start scoring."
			/>
		);

	return (
		<Screen logo={<Wordmark />}>
			<List
				sections={sections}
				empty={empty}
				header={
					<ButtonRow style={styles.buttons}>
						<Button
							kind="primary"
							label="New match"
							onPress={() => navigation.navigate('MatchSetup')}
						/>
						<Button label="New tournament" onPress={newTournament} />
					</ButtonRow>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	buttons: { marginBottom: space.gap },
});
