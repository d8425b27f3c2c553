import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import Text from '../Common/Text.jsx';

function describeTimeOut(seconds) {
	if (seconds === 0) return 'Time-out over';
	return `Time-out ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The umpire's calls as badges, after the time-out clock if it runs. */
export default function Cues({ cues, secondsLeft, fontSize }) {
	const padding = {
		paddingHorizontal: fontSize * 0.8,
		paddingVertical: 4,
		borderRadius: fontSize * 2,
	};

	const badge = (text, tone, background) => (
		<View key={text} style={[padding, { backgroundColor: colors[background] }]}>
			<Text variant="heading" tone={tone} allowFontScaling={false} style={{ fontSize }}>
				{text}
			</Text>
		</View>
	);

	return (
		<View style={styles.cues}>
			{secondsLeft !== null && badge(describeTimeOut(secondsLeft), 'onBall', 'ball')}
			{cues.map((cue) => badge(cue, 'ball', 'ballTint'))}
		</View>
	);
}

const styles = StyleSheet.create({
	cues: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		columnGap: 8,
		rowGap: 3,
	},
});
