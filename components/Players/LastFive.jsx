import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Text from '../Common/Text.jsx';

const LETTERS = { win: 'W', loss: 'L' };

export default function LastFive({ results }) {
	return (
		<View
			accessible
			role="img"
			aria-label={`Last five, latest last: ${results.join(', ')}`}
			style={styles.row}
		>
			<Caption style={layout.fill}>Last five</Caption>
			{results.map((result, index) => (
				<View key={index} style={[layout.card, styles.result]}>
					<Text variant="strong" tone={result} maxFontSizeMultiplier={1.3}>
						{LETTERS[result]}
					</Text>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	result: { alignItems: 'center', justifyContent: 'center', width: 32, height: 32 },
});
