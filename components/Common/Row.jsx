import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { layout, radius, space, typography } from '../../theme/index.js';

/** A card in a list. `left` and `right` are part of it; `action` is a button of its own beside it. */
export default function Row({
	title,
	detail,
	left,
	right,
	action,
	highlighted,
	onPress,
	...props
}) {
	return (
		<View style={[layout.card, styles.card, highlighted && layout.highlighted]}>
			<List.Item
				title={title}
				titleStyle={styles.title}
				titleNumberOfLines={4}
				description={detail}
				descriptionStyle={styles.detail}
				descriptionNumberOfLines={4}
				left={() => left}
				right={() => right}
				role={onPress && 'button'}
				onPress={onPress}
				borderless
				style={[styles.item, action && styles.beforeAction]}
				containerStyle={styles.parts}
				contentStyle={styles.texts}
				{...props}
			/>
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.gap },
	item: {
		flex: 1,
		paddingVertical: 10,
		paddingLeft: 14,
		paddingRight: 14,
		borderRadius: radius.card - 1,
	},
	beforeAction: { paddingRight: 4 },
	parts: { alignItems: 'center', gap: 12, minHeight: 32, marginVertical: 0 },
	texts: { flexBasis: 0, paddingLeft: 0, gap: 3 },
	title: { ...typography.body, letterSpacing: 0 },
	detail: { ...typography.caption, letterSpacing: 0 },
});
