import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, layout, radius, TOUCH_TARGET } from '../../theme/index.js';
import Caption from './Caption.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** An outlined choice. The chosen one takes the accent, a heavier outline and heavier type. */
export default function Option({
	role = 'radio',
	label,
	note,
	icon,
	isChosen,
	lines = 2,
	style,
	...props
}) {
	const plainTone = props.disabled ? 'quiet' : 'text';
	return (
		<TouchableRipple
			role={role}
			aria-checked={role === 'button' ? undefined : isChosen}
			aria-label={note === undefined ? label : `${label}, ${note}`}
			borderless
			style={[styles.option, isChosen && styles.chosen, style]}
			{...props}
		>
			<View style={[styles.content, note !== undefined && styles.noteMayWrap]}>
				{icon && <Icon name={icon} size={16} />}
				<Text
					variant={isChosen ? 'strong' : 'control'}
					tone={isChosen ? 'ball' : plainTone}
					numberOfLines={lines}
					centered
					style={layout.shrink}
				>
					{label}
				</Text>
				{note !== undefined && <Caption>{note}</Caption>}
			</View>
		</TouchableRipple>
	);
}

const styles = StyleSheet.create({
	option: {
		justifyContent: 'center',
		minWidth: 52,
		minHeight: TOUCH_TARGET,
		paddingVertical: 3,
		paddingHorizontal: 10,
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: radius.button,
		backgroundColor: colors.card,
	},
	chosen: {
		paddingVertical: 2,
		paddingHorizontal: 9,
		borderWidth: 2,
		borderColor: colors.ball,
		backgroundColor: colors.ballTint,
	},

	content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', columnGap: 6 },
	noteMayWrap: { flexWrap: 'wrap' },
});
