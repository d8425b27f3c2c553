import { StyleSheet, View } from 'react-native';
import { FORMATS } from '../../helpers/tournaments/index.js';
import { space } from '../../theme/index.js';
import Heading from '../Common/Heading.jsx';
import Option from '../Common/Option.jsx';

export default function FormatPicker({ format, isLocked, onChange }) {
	return (
		<View style={styles.picker}>
			<Heading>Format</Heading>
			<View role="radiogroup" aria-label="Format" style={styles.formats}>
				{Object.entries(FORMATS).map(([choice, { label }]) => (
					<Option
						key={choice}
						label={label}
						{...(isLocked(choice) && {
							icon: 'lock-closed-outline',
							'aria-label': `${label}, needs the full version`,
						})}
						isChosen={choice === format}
						onPress={() => onChange(choice)}
						style={styles.format}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { marginTop: space.gap },
	formats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
	format: { flexGrow: 1, minHeight: 48 },
});
