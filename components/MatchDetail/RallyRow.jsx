import { StyleSheet, View } from 'react-native';
import { ofSide } from '../../helpers/scoring/index.js';
import { formatScore } from '../../helpers/text/index.js';
import { colors, layout } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Text from '../Common/Text.jsx';

export default function RallyRow({ rally: { score, winner, server }, index, names }) {
	return (
		<View accessible style={[layout.row, styles.row, index % 2 === 0 && styles.striped]}>
			<Text variant="strong" style={styles.score}>
				{formatScore(score)}
			</Text>
			<Text numberOfLines={1} style={layout.fill}>
				{ofSide(names, winner)}
			</Text>
			<Caption numberOfLines={1} style={styles.server}>{`Serve: ${ofSide(names, server)}`}</Caption>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 8, paddingHorizontal: 10 },
	striped: { backgroundColor: colors.card },
	score: { minWidth: 48 },
	server: { flex: 1, textAlign: 'right' },
});
