import { StyleSheet, View } from 'react-native';
import { seenFrom } from '../../helpers/scoring/index.js';
import { formatScore } from '../../helpers/text/index.js';
import { colors } from '../../theme/index.js';
import Text from '../Common/Text.jsx';

/** Sets won by each side, around the set number and the scores of the finished sets. */
export default function SetStrip({ state: { sets, setsWon, setNo }, leftSide, sizes }) {
	const small = { fontSize: sizes.small };
	const [left, right] = seenFrom(leftSide, setsWon).map((count, index) => (
		<Text
			key={index}
			testID="sets-won"
			variant="hero"
			allowFontScaling={false}
			style={{ fontSize: sizes.strip * 0.66 }}
		>
			{count}
		</Text>
	));

	return (
		<View accessible style={[styles.strip, { height: sizes.strip, gap: sizes.small }]}>
			{left}
			<View style={[styles.middle, { minWidth: sizes.small * 7 }]}>
				<Text
					variant="heading"
					tone="ball"
					allowFontScaling={false}
					style={small}
				>{`Set ${setNo}`}</Text>
				{sets.length > 0 && (
					<Text tone="quiet" centered allowFontScaling={false} style={small}>
						{sets.map((set) => formatScore(seenFrom(leftSide, set))).join('\u2002')}
					</Text>
				)}
			</View>
			{right}
		</View>
	);
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: 8,
		backgroundColor: colors.strip,
	},
	middle: { flexShrink: 1, alignItems: 'center' },
});
