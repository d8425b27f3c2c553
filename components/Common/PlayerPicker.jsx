import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { activePlayers, byRecentPlay } from '../../helpers/players/index.js';
import { searchByName } from '../../helpers/text/index.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import List from './List.jsx';
import NameDialog from './NameDialog.jsx';
import Option from './Option.jsx';
import SearchField from './SearchField.jsx';

// More than this would push the rules far down the page.
const SHOWN_AT_FIRST = 16;

/** A setup page: a grid of players, the most recent first, between its `header` and its `footer`. */
export default function PlayerPicker({ chosenIds, onToggle, header, footer }) {
	const dialog = useDialog();
	const players = useLeague((league) => activePlayers(league.players));
	const history = useLeague((league) => league.history);
	const [query, setQuery] = useState('');
	const [showsAll, setShowsAll] = useState(false);
	// Players found by search stay in view afterwards, wherever they come in the order.
	const [foundIds, setFoundIds] = useState([]);

	const ordered = useMemo(() => byRecentPlay(players, history), [players, history]);
	const matching = searchByName(ordered, query);
	const shown = matching.filter(
		({ id }, index) => showsAll || index < SHOWN_AT_FIRST || foundIds.includes(id),
	);

	function toggle(playerId) {
		setFoundIds((ids) => [...ids, playerId]);
		setQuery('');
		onToggle(playerId);
	}

	const options = [
		...shown.map(({ id, name, rating }) => ({
			key: id,
			role: 'checkbox',
			label: name,
			note: rating,
			isChosen: chosenIds.includes(id),
			onPress: () => toggle(id),
		})),
		shown.length < matching.length && {
			key: 'more',
			role: 'button',
			icon: 'chevron-down',
			label: `Show all ${matching.length}`,
			onPress: () => setShowsAll(true),
		},
		{
			key: 'add',
			role: 'button',
			icon: 'add',
			label: 'Add player',
			onPress: () => dialog.open(<NameDialog initialName={query} onAdded={toggle} />),
		},
	].filter(Boolean);

	return (
		<List
			data={options}
			numColumns={2}
			columnWrapperStyle={styles.line}
			contentStyle={styles.page}
			renderItem={({ item: { key, ...option } }) => (
				<View style={styles.cell}>
					<Option {...option} style={[styles.option, option.role === 'button' && styles.action]} />
				</View>
			)}
			header={
				<>
					{header}
					<SearchField among={players.length} query={query} onChange={setQuery} />
				</>
			}
			footer={footer}
		/>
	);
}

const styles = StyleSheet.create({
	page: { paddingTop: 8 },
	line: { marginHorizontal: -space.gap / 2 },
	cell: { width: '50%', paddingHorizontal: space.gap / 2, paddingBottom: space.gap },
	option: { flexGrow: 1, minHeight: 48 },
	action: { borderStyle: 'dashed' },
});
