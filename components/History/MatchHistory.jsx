import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newestFirst } from '../../helpers/common/index.js';
import { filterHistory, findPlayer, findTournament } from '../../helpers/league/index.js';
import { byName } from '../../helpers/players/index.js';
import { formatDate, formatDay, formatTime, isSameDay } from '../../helpers/text/index.js';
import useLeague from '../../hooks/useLeague.js';
import { layout, space } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import Heading from '../Common/Heading.jsx';
import List from '../Common/List.jsx';
import ResultRow from '../Common/ResultRow.jsx';
import Filter from './Filter.jsx';

export default function MatchHistory() {
	const [chosen, setChosen] = useState({});
	const history = useLeague((league) => league.history);
	const players = useLeague((league) => league.players);
	const tournaments = useLeague((league) => league.tournaments);
	// Looked up, so that a filter for something since deleted falls away.
	const player = useLeague((league) => findPlayer(league, chosen.playerId));
	const tournament = useLeague((league) => findTournament(league, chosen.tournamentId));
	const matches = useMemo(
		() => newestFirst(filterHistory(history, { player, tournament })),
		[history, player, tournament],
	);

	if (history.length === 0) {
		return (
			<List
				empty={
					<EmptyState
						icon="time-outline"
						title="No matches yet"
						hint="Start one from Home. Every finished match is kept here."
					/>
				}
			/>
		);
	}

	// Each row knows whether it opens a day, which spares grouping years of matches up front.
	const renderMatch = ({ item: match, index }) => (
		<>
			{(index === 0 || !isSameDay(match.endedAt, matches[index - 1].endedAt)) && (
				<Heading>{formatDay(match.endedAt)}</Heading>
			)}
			<ResultRow match={match} formatEnd={formatTime} />
		</>
	);

	return (
		<List
			data={matches}
			renderItem={renderMatch}
			header={
				<View style={[layout.row, styles.filters]}>
					<Filter
						noun="player"
						current={player}
						getItems={() => byName(players)}
						onPick={(playerId) => setChosen({ ...chosen, playerId })}
					/>
					<Filter
						noun="tournament"
						current={tournament}
						getItems={() =>
							newestFirst(tournaments).map(({ id, name, createdAt }) => ({
								id,
								name,
								detail: formatDate(createdAt),
							}))
						}
						onPick={(tournamentId) => setChosen({ ...chosen, tournamentId })}
					/>
				</View>
			}
			empty={
				<EmptyState icon="funnel-outline" title="No matches fit these filters">
					<Button label="Clear filters" onPress={() => setChosen({})} />
				</EmptyState>
			}
		/>
	);
}

const styles = StyleSheet.create({
	filters: { alignItems: 'stretch', marginBottom: space.gap },
});
