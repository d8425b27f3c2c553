import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colors, radius } from '../../theme/index.js';

const KINDS = {
	primary: { mode: 'contained' },
	secondary: { mode: 'outlined', buttonColor: colors.card, textColor: colors.text },
	plain: { mode: 'text' },
	danger: { mode: 'outlined', buttonColor: colors.card, textColor: colors.loss },
};

export default function Button({ kind = 'secondary', label, style, ...props }) {
	return (
		<PaperButton
			compact
			{...KINDS[kind]}
			style={[styles.button, style]}
			contentStyle={styles.content}
			labelStyle={styles.label}
			maxFontSizeMultiplier={1.6}
			{...props}
		>
			{label}
		</PaperButton>
	);
}

const styles = StyleSheet.create({
	button: { borderRadius: radius.button, borderWidth: 1 },
	content: { minHeight: 46 },
	label: { fontSize: 16, fontWeight: '600', letterSpacing: 0 },
});
