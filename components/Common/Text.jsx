import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../theme/index.js';

/** `variant` names a style in the typography, `tone` a colour. */
export default function Text({ variant = 'body', tone = 'text', centered, style, ...props }) {
	return (
		<NativeText
			style={[
				styles.base,
				typography[variant],
				{ color: colors[tone] },
				centered && styles.centered,
				style,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	base: { minWidth: 0, fontVariant: ['tabular-nums'] },
	centered: { textAlign: 'center', maxWidth: '100%' },
});
