import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';
import { colors } from './colors.js';
import { radius } from './layout.js';

export const paperTheme = {
	...MD3DarkTheme,
	roundness: radius.button,
	colors: {
		...MD3DarkTheme.colors,
		primary: colors.ball,
		onPrimary: colors.onBall,
		background: colors.card,
		surface: colors.card,
		onSurface: colors.text,
		onSurfaceVariant: colors.quiet,
		outline: colors.outline,
		outlineVariant: colors.hairline,
		error: colors.loss,
		backdrop: colors.backdrop,
		elevation: {
			...MD3DarkTheme.colors.elevation,
			level1: colors.card,
			level2: colors.card,
			level3: colors.card,
		},
	},
};

export const navigationTheme = {
	...DarkTheme,
	colors: {
		...DarkTheme.colors,
		primary: colors.ball,
		background: colors.page,
		card: colors.page,
		text: colors.text,
		border: colors.hairline,
	},
};
