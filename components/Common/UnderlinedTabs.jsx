import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, TOUCH_TARGET } from '../../theme/index.js';
import Text from './Text.jsx';

export default function UnderlinedTabs({ tabs, current, onChange }) {
	return (
		<View role="tablist" style={styles.tabs}>
			{tabs.map((tab) => (
				<TouchableRipple
					key={tab}
					role="tab"
					aria-selected={tab === current}
					onPress={() => onChange(tab)}
					style={[styles.tab, tab === current && styles.current]}
				>
					<Text
						variant="control"
						tone={tab === current ? 'ball' : 'quiet'}
						maxFontSizeMultiplier={1.3}
					>
						{tab}
					</Text>
				</TouchableRipple>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.hairline },
	tab: {
		flexShrink: 1,
		justifyContent: 'center',
		minHeight: TOUCH_TARGET + 2,
		marginBottom: -1,
		paddingHorizontal: 14,
		borderBottomWidth: 2,
		borderBottomColor: 'transparent',
	},
	current: { borderBottomColor: colors.ball },
});
