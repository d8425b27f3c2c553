import { Pressable, StyleSheet } from 'react-native';
import { colors, layout } from '../../theme/index.js';

export default function WatchButton({ label, disabled, onPress, style, children }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={({ pressed }) => [
				layout.card,
				styles.button,
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
		>
			{children}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
	pressed: { backgroundColor: colors.hairline },
	disabled: { opacity: 0.45 },
});
