import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { NAME_MARGIN } from '../../helpers/drawing/index.js';
import { isByFinger } from '../../hooks/useFingerTaps.js';
import { colors } from '../../theme/index.js';
import Text from '../Common/Text.jsx';
import Pop from './Pop.jsx';

/** One player's half. It leaves fingers to `TapZones`, which follows all of them at once. */
function TapZone({ side, name, points, isServing, onPoint, ...sizes }) {
	const { nameSize, nameLines, nameRoom, digitSize, dotSize, dotRoom } = sizes;

	return (
		<Pressable
			role="button"
			aria-label={`Point for ${name}, ${points}${isServing ? ', serving' : ''}`}
			style={({ pressed }) => [styles.zone, pressed && styles.pressed]}
			onPress={(event) => isByFinger(event) || onPoint(side)}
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
