import { newestFirst } from '../../helpers/common/index.js';
import { namesIn } from '../../helpers/league/index.js';
import { formatCount } from '../../helpers/text/index.js';
import useFixtures from '../../hooks/useFixtures.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { colors } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Icon from '../Common/Icon.jsx';
import List from '../Common/List.jsx';
import ResultRow from '../Common/ResultRow.jsx';
import Row from '../Common/Row.jsx';
import Text from '../Common/Text.jsx';
import FixtureRow from './FixtureRow.jsx';
import JoinQueueButton from './JoinQueueButton.jsx';
import QueueMenu from './QueueMenu.jsx';

export default function Hill({ tournament }) {
	const { kingId, queue, reignCount, results, rules, status } = tournament;
	const goTo = useGoTo();
	const nameOf = useLeague(namesIn);
	const fixtures = useFixtures(tournament);
	const isActive = status === 'active';

	const rowFor = (playerId) => ({
		action: isActive && (
			<QueueMenu tournament={tournament} playerId={playerId} name={nameOf(playerId)} />
		),
		onPress: () => goTo.player(playerId),
	});

	const sections = [
		{
			key: 'king',
			title: 'King',
			data: [kingId],
			renderItem: () => (
				<Row
					left={<Icon name="ribbon-outline" size={28} color={colors.ball} />}
					title={<Text variant="figure">{nameOf(kingId)}</Text>}
					detail={`Reign: ${formatCount(reignCount, 'win')}`}
					{...rowFor(kingId)}
				/>
			),
		},
		{
			key: 'challenge',
			title: 'Next challenge',
			data: fixtures.filter(({ isPending }) => isPending),
			renderItem: ({ item }) => <FixtureRow fixture={item} rules={rules} detail="Tap to play" />,
		},
		{
			key: 'queue',
			title: 'Queue',
			data: isActive ? queue : [],
			renderItem: ({ item, index }) => (
				<Row left={<Caption>{index + 1}</Caption>} title={nameOf(item)} {...rowFor(item)} />
			),
		},
		{
			key: 'join',
			data: isActive ? [tournament] : [],
			renderItem: () => <JoinQueueButton tournament={tournament} />,
		},
		{
			key: 'results',
			title: 'Results',
			data: newestFirst(results),
			renderItem: ({ item }) => <ResultRow match={item} />,
		},
	];

	return (
		<List sections={sections} keyExtractor={(item) => item.id ?? item} initialNumToRender={20} />
	);
}
