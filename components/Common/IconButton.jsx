import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { colors, radius, TOUCH_TARGET } from '../../theme/index.js';

export default function IconButton({
	label,
	outlined,
	tone = outlined ? 'text' : 'quiet',
	...props
}) {
	return (
		<PaperIconButton
			accessibilityLabel={label}
			iconColor={colors[tone]}
			size={22}
			style={[styles.button, outlined && styles.outlined]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.button },
	outlined: {
		width: 52,
		height: 48,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.card,
	},
});
