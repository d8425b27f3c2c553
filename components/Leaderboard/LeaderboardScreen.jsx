import { leaderboardOf } from '../../helpers/players/index.js';
import { leaderboardAsText } from '../../helpers/sharing/index.js';
import { formatRecord, formatStreak } from '../../helpers/text/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { outcomeTone } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import List from '../Common/List.jsx';
import Screen from '../Common/Screen.jsx';
import ShareButton from '../Common/ShareButton.jsx';
import TableRow from '../Common/TableRow.jsx';

const COLUMNS = [
	{ title: '#', name: 'Place', width: 34, text: ({ place }) => place },
	{ title: 'Player', variant: 'control', text: ({ name }) => name },
	{ title: 'W–L', name: 'Won–lost', width: 76, text: formatRecord },
	{
		title: 'Streak',
		width: 46,
		text: ({ streak }) => formatStreak(streak),
		tone: ({ streak }) => outcomeTone(streak),
	},
	{
		title: 'Rating',
		width: 52,
		variant: 'strong',
		text: ({ rating }) => rating,
		tone: () => 'ball',
	},
];

export default function LeaderboardScreen({ navigation }) {
	const goTo = useGoTo();
	const leaderboard = useLeague((league) => leaderboardOf(league.players));
	const hasPlayers = leaderboard.length > 0;

	return (
		<Screen
			title="Leaderboard"
			actions={hasPlayers && <ShareButton getText={() => leaderboardAsText(leaderboard)} />}
		>
			<List
				data={leaderboard}
				initialNumToRender={18}
				header={hasPlayers && <TableRow columns={COLUMNS} />}
				renderItem={({ item, index }) => (
					<TableRow
						columns={COLUMNS}
						row={item}
						index={index}
						onPress={() => goTo.player(item.id)}
					/>
				)}
				empty={
					<EmptyState
						icon="trophy-outline"
						title="Nobody to rank yet"
						hint="Add players, and every match will move their ratings."
					>
						<Button label="Go to Players" onPress={() => navigation.navigate('Players')} />
					</EmptyState>
				}
			/>
		</Screen>
	);
}
