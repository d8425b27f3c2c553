import { StyleSheet } from 'react-native';
import { colors } from './colors.js';

export const radius = { button: 8, card: 10, dialog: 16 };

export const space = { gap: 10, page: 16 };

export const TOUCH_TARGET = 44;

export const layout = StyleSheet.create({
	fill: { flex: 1 },
	shrink: { flexShrink: 1 },
	row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
	stack: { gap: space.gap },
	column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: space.page },
	card: {
		backgroundColor: colors.card,
		borderColor: colors.hairline,
		borderWidth: 1,
		borderRadius: radius.card,
	},
	highlighted: { borderColor: colors.ball },
});
