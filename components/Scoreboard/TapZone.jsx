import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { NAME_MARGIN } from '../../helpers/drawing/index.js';
import { scorePoint } from '../../helpers/league/index.js';
import useServices from '../../hooks/useServices.js';
import { colors } from '../../theme/index.js';
import Text from '../Common/Text.jsx';
import Pop from './Pop.jsx';

/**
 * A Pressable follows one finger at a time, and would drop a tap made while another finger is still
 * down. So fingers score as they lift, and `onPress` is left for mice, keys and screen readers.
 */
const everyTap = (onTap) => ({
	onTouchEnd(event) {
		if (event.cancelable) event.preventDefault();
		onTap();
	},
	onPress(event) {
		if (!event?.nativeEvent?.changedTouches?.length) onTap();
	},
});

function TapZone({ matchId, side, name, points, isServing, ...sizes }) {
	const { store } = useServices();
	const { nameSize, nameLines, nameRoom, digitSize, dotSize, dotRoom } = sizes;

	return (
		<Pressable
			role="button"
			aria-label={`Point for ${name}, ${points}${isServing ? ', serving' : ''}`}
			style={({ pressed }) => [styles.zone, pressed && styles.pressed]}
			{...everyTap(() => store.apply(scorePoint, { matchId, side }))}
		>
			<View style={styles.content}>
				<View style={[styles.name, { height: nameRoom }]}>
					<Text
						variant="title"
						centered
						numberOfLines={nameLines}
						allowFontScaling={false}
						style={{ fontSize: nameSize }}
					>
						{name}
					</Text>
				</View>
				<Pop from={0.88} on={points}>
					<Text
						testID={`points-${side}`}
						variant="hero"
						tone={isServing ? 'ball' : 'text'}
						allowFontScaling={false}
						style={[styles.digits, { fontSize: digitSize, lineHeight: digitSize }]}
					>
						{points}
					</Text>
				</Pop>
				<View style={{ height: dotRoom }}>
					{isServing && (
						<Pop from={0.3}>
							<View
								testID="serve-dot"
								style={[styles.dot, { width: dotSize, borderRadius: dotSize / 2 }]}
							/>
						</Pop>
					)}
				</View>
			</View>
		</Pressable>
	);
}

export default memo(TapZone);

const styles = StyleSheet.create({
	zone: { flex: 1, justifyContent: 'center', userSelect: 'none' },
	pressed: { backgroundColor: colors.pressed },
	// A finger that landed on the serve dot would lose its tap when the dot moves on.
	content: { alignItems: 'center', pointerEvents: 'none' },
	name: { alignSelf: 'stretch', justifyContent: 'flex-end', paddingHorizontal: NAME_MARGIN },
	digits: { includeFontPadding: false },
	dot: { aspectRatio: 1, backgroundColor: colors.ball },
});
