import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import WatchButton from './WatchButton.jsx';
import WatchText from './WatchText.jsx';

/** One player's initials and points, all of it their +1 button. */
export default function WatchSide({
	side,
	name,
	initials,
	points,
	isServing,
	unit,
	digitSize,
	...button
}) {
	return (
		<WatchButton
			label={`${initials} ${points}: +1 for ${name}${isServing ? ', serving' : ''}`}
			style={{ width: 38 * unit, height: 42 * unit }}
			{...button}
		>
			<View style={[styles.name, { gap: 2 * unit }]}>
				<WatchText variant="body" size={7 * unit}>
					{initials}
				</WatchText>
				{isServing && <View style={[styles.dot, { width: 4 * unit, borderRadius: 2 * unit }]} />}
			</View>
			<WatchText
				testID={`watch-points-${side}`}
				tone={isServing ? 'ball' : 'text'}
				size={digitSize}
				style={{ lineHeight: 22 * unit }}
			>
				{points}
			</WatchText>
			<WatchText size={6.5 * unit}>+1</WatchText>
		</WatchButton>
	);
}

const styles = StyleSheet.create({
	name: { flexDirection: 'row', alignItems: 'center' },
	dot: { aspectRatio: 1, backgroundColor: colors.ball },
});
