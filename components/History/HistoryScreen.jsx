import { useState } from 'react';
import { View } from 'react-native';
import { newestFirst } from '../../helpers/common/index.js';
import useLeague from '../../hooks/useLeague.js';
import { layout } from '../../theme/index.js';
import List from '../Common/List.jsx';
import Screen from '../Common/Screen.jsx';
import TournamentRow from '../Common/TournamentRow.jsx';
import UnderlinedTabs from '../Common/UnderlinedTabs.jsx';
import MatchHistory from './MatchHistory.jsx';

const TABS = ['Matches', 'Tournaments'];

export default function HistoryScreen() {
	const tournaments = useLeague((league) => league.tournaments);
	const [tab, setTab] = useState(TABS[0]);
	const hasTournaments = tournaments.length > 0;

	return (
		<Screen title="History">
			{hasTournaments && (
				<View style={layout.column}>
					<UnderlinedTabs tabs={TABS} current={tab} onChange={setTab} />
				</View>
			)}
			{hasTournaments && tab === 'Tournaments' ? (
				<List
					data={newestFirst(tournaments)}
					renderItem={({ item }) => <TournamentRow tournament={item} showsDate />}
				/>
			) : (
				<MatchHistory />
			)}
		</Screen>
	);
}
