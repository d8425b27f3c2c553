import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, TOUCH_TARGET } from '../../theme/index.js';
import Text from './Text.jsx';

/**
 * A line of a striped table or, without a `row`, its heading. A column is
 * `{ title, name, width, text(row), tone(row), variant }`; the one without a width takes the rest.
 */
export default function TableRow({ columns, row, index, onPress }) {
	const cells = (
		<View style={styles.cells}>
			{columns.map(({ title, name = title, width, text, tone, variant }) => (
				<Text
					key={title}
					aria-label={row && width ? `${name} ${text(row)}` : undefined}
					variant={row ? variant : 'heading'}
					tone={row ? tone?.(row) : 'quiet'}
					numberOfLines={width ? 1 : 2}
					maxFontSizeMultiplier={width ? 1.15 : 1.6}
					style={[
						row ? styles.cell : styles.title,
						width ? [styles.narrow, { width }] : styles.wide,
					]}
				>
					{row ? text(row) : title}
				</Text>
			))}
		</View>
	);
	if (!row) return <View aria-hidden>{cells}</View>;

	return (
		<TouchableRipple
			role="button"
			onPress={onPress}
			style={[styles.row, index % 2 === 1 && styles.striped]}
		>
			{cells}
		</TouchableRipple>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: 'center', minHeight: TOUCH_TARGET },
	striped: { backgroundColor: colors.card },
	cells: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5 },
	cell: { fontSize: 14 },
	title: { fontSize: 11, letterSpacing: 0 },
	narrow: { flexShrink: 0, textAlign: 'center' },
	wide: { flex: 1, paddingLeft: 4 },
});
