import { StyleSheet, View } from 'react-native';
import { namesIn } from '../../helpers/league/index.js';
import { formatNames } from '../../helpers/text/index.js';
import { championIdsOf } from '../../helpers/tournaments/index.js';
import useLeague from '../../hooks/useLeague.js';
import { colors, layout, space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Icon from '../Common/Icon.jsx';
import Text from '../Common/Text.jsx';

export default function Champion({ tournament }) {
	const names = championIdsOf(tournament).map(useLeague(namesIn));
	const isWon = names.length > 0;

	return (
		<View
			accessible
			testID="champion"
			style={[layout.card, layout.row, styles.card, isWon && layout.highlighted]}
		>
			<Icon
				name={isWon ? 'trophy' : 'flag-outline'}
				size={28}
				color={isWon ? colors.ball : colors.quiet}
			/>
			<View style={layout.fill}>
				<Caption>{['Finished early', 'Champion'][names.length] ?? 'Joint champions'}</Caption>
				<Text variant="figure" numberOfLines={2}>
					{isWon ? formatNames(names) : 'No champion'}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14, marginTop: space.page, paddingVertical: 10, paddingHorizontal: 14 },
});
