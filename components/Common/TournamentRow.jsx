import { formatDate } from '../../helpers/text/index.js';
import { describeProgress } from '../../helpers/tournaments/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import { colors } from '../../theme/index.js';
import Caption from './Caption.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

export default function TournamentRow({ tournament, showsDate }) {
	const goTo = useGoTo();

	return (
		<Row
			left={<Icon name="trophy-outline" size={24} color={colors.ball} />}
			title={<Text variant="strong">{tournament.name}</Text>}
			detail={describeProgress(tournament)}
			right={
				showsDate ? (
					<Caption>{formatDate(tournament.createdAt)}</Caption>
				) : (
					<Icon name="chevron-forward" />
				)
			}
			onPress={() => goTo.tournament(tournament.id)}
		/>
	);
}
