import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import Text from '../Common/Text.jsx';

export default function Wordmark() {
	return (
		<View accessible role="heading" aria-label="Edgeball" style={layout.row}>
			<View style={styles.ball} />
			<Text allowFontScaling={false} style={[styles.word, styles.light]}>
				EDGE<Text style={[styles.word, styles.heavy]}>BALL</Text>
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	ball: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.ball },
	word: { fontSize: 20, letterSpacing: 3.5 },
	light: { fontWeight: '300' },
	heavy: { fontWeight: '800' },
});
