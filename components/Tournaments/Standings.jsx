import { StyleSheet } from 'react-native';
import { namesIn } from '../../helpers/league/index.js';
import { formatSigned } from '../../helpers/text/index.js';
import {
	explainTies,
	pointDifference,
	setDifference,
	standingsOf,
} from '../../helpers/tournaments/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import Caption from '../Common/Caption.jsx';
import List from '../Common/List.jsx';
import TableRow from '../Common/TableRow.jsx';

const columnsWith = (nameOf) => [
	{ title: '#', name: 'Place', width: 26, text: ({ place }) => place },
	{ title: 'Player', variant: 'control', text: ({ playerId }) => nameOf(playerId) },
	{ title: 'P', name: 'Played', width: 27, text: ({ played }) => played },
	{ title: 'W', name: 'Won', width: 27, text: ({ won }) => won },
	{ title: 'L', name: 'Lost', width: 27, text: ({ lost }) => lost },
	{ title: 'Sets', width: 36, text: (row) => formatSigned(setDifference(row)) },
	{
		title: '+/−',
		name: 'Point difference',
		width: 42,
		text: (row) => formatSigned(pointDifference(row)),
	},
	{
		title: 'Pts',
		name: 'Points',
		width: 32,
		variant: 'strong',
		tone: () => 'ball',
		text: ({ points }) => points,
	},
];

export default function Standings({ tournament }) {
	const goTo = useGoTo();
	const nameOf = useLeague(namesIn);
	const columns = columnsWith(nameOf);
	const standings = standingsOf(tournament);

	const table = {
		key: 'table',
		data: standings,
		renderItem: ({ item, index }) => (
			<TableRow
				columns={columns}
				row={item}
				index={index}
				onPress={() => goTo.player(item.playerId)}
			/>
		),
	};
	const ties = {
		key: 'ties',
		data: explainTies(standings, nameOf),
		renderItem: ({ item }) => <Caption style={styles.tie}>{item}</Caption>,
	};

	return (
		<List
			header={<TableRow columns={columns} />}
			sections={[table, ties]}
			initialNumToRender={16}
			contentStyle={styles.list}
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingTop: 10 },
	tie: { marginTop: 8 },
});
