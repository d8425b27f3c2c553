import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import Option from './Option.jsx';
import Text from './Text.jsx';

/** A label and its choices, each `{ value, label }`. Long ones move to a line of their own. */
export default function OptionRow({ label, options, value, onChange }) {
	return (
		<View style={[layout.row, styles.row]}>
			<Text style={styles.label}>{label}</Text>
			<View role="radiogroup" aria-label={label} style={[layout.row, styles.options]}>
				{options.map(({ value: choice, ...option }) => (
					<Option
						key={String(choice)}
						aria-label={`${label}: ${option.label}`}
						isChosen={choice === value}
						onPress={() => onChange(choice)}
						lines={1}
						style={layout.shrink}
						{...option}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexWrap: 'wrap', marginBottom: space.gap },
	label: { flexGrow: 1 },
	options: { maxWidth: '100%' },
});
