import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newestFirst } from '../../helpers/common/index.js';
import { findPlayer, matchesOfPlayer, namesIn } from '../../helpers/league/index.js';
import { headToHead } from '../../helpers/ratings/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import useSubject from '../../hooks/useSubject.js';
import { space } from '../../theme/index.js';
import EmptyState from '../Common/EmptyState.jsx';
import List from '../Common/List.jsx';
import ResultRow from '../Common/ResultRow.jsx';
import Screen from '../Common/Screen.jsx';
import TableRow from '../Common/TableRow.jsx';
import UnderlinedTabs from '../Common/UnderlinedTabs.jsx';
import PlayerFigures from './PlayerFigures.jsx';
import PlayerMenu from './PlayerMenu.jsx';

const TABS = ['Matches', 'Head-to-head'];

const opponentColumns = (nameOf) => [
	{ title: 'Opponent', variant: 'control', text: ({ opponentId }) => nameOf(opponentId) },
	{ title: 'Played', width: 56, text: ({ wins, losses }) => wins + losses },
	{ title: 'Won', width: 48, variant: 'strong', text: ({ wins }) => wins },
	{ title: 'Lost', width: 48, text: ({ losses }) => losses },
];

export default function PlayerDetailScreen({ route }) {
	const { id } = route.params;
	const goTo = useGoTo();
	const player = useSubject(findPlayer, id);
	const history = useLeague((league) => league.history);
	const columns = opponentColumns(useLeague(namesIn));
	const matches = useMemo(() => matchesOfPlayer(history, id), [history, id]);
	const [tab, setTab] = useState(TABS[0]);
	if (!player) return null;

	const showsMatches = tab === TABS[0];
	const rows = showsMatches ? newestFirst(matches) : headToHead(matches, id);

	return (
		<Screen title={player.name} actions={<PlayerMenu player={player} />}>
			<List
				data={rows}
				keyExtractor={(row) => row.id ?? row.opponentId}
				renderItem={({ item, index }) =>
					showsMatches ? (
						<ResultRow match={item} playerId={id} />
					) : (
						<TableRow
							columns={columns}
							row={item}
							index={index}
							onPress={() => goTo.player(item.opponentId)}
						/>
					)
				}
				header={
					<View style={[styles.header, showsMatches && styles.aboveCards]}>
						<PlayerFigures player={player} matches={matches} />
						{matches.length > 0 && <UnderlinedTabs tabs={TABS} current={tab} onChange={setTab} />}
						{!showsMatches && rows.length > 0 && <TableRow columns={columns} />}
					</View>
				}
				empty={
					<EmptyState
						icon="stats-chart-outline"
						title="No matches played yet"
						hint="Results and the rating chart appear after the first one."
					/>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: space.gap },
	aboveCards: { marginBottom: space.gap },
});
