import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import Option from './Option.jsx';
import Text from './Text.jsx';

/** A label and its choices, each `{ value, label }`. */
export default function OptionRow({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} style={[layout.row, styles.row]}>
			<Text style={styles.label}>{label}</Text>
			{options.map(({ value: choice, ...option }) => (
				<Option
					key={String(choice)}
					aria-label={`${label}: ${option.label}`}
					isChosen={choice === value}
					onPress={() => onChange(choice)}
					lines={1}
					style={styles.option}
					{...option}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { marginBottom: space.gap },
	option: { flexShrink: 1, maxWidth: '40%' },
	label: { flex: 1, minWidth: 78 },
});
