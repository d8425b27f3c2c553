import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** Says why there is nothing here. Its children are buttons for what to do next. */
export default function EmptyState({ icon, title, hint, children }) {
	return (
		<View style={styles.state}>
			<View style={styles.disc}>
				<Icon name={icon} size={30} color={colors.ball} />
			</View>
			<Text variant="figure" centered>
				{title}
			</Text>
			{hint && (
				<Text tone="quiet" centered>
					{hint}
				</Text>
			)}
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignSelf: 'center',
		alignItems: 'center',
		justifyContent: 'center',
		width: '100%',
		maxWidth: 340,
		gap: space.gap,
		paddingVertical: space.gap,
	},
	disc: { padding: 18, borderRadius: 33, backgroundColor: colors.ballTint },
	actions: { minWidth: 180, gap: space.gap, marginTop: 6 },
});
