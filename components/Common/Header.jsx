import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/index.js';
import BackButton from './BackButton.jsx';
import Caption from './Caption.jsx';
import Text from './Text.jsx';

export default function Header({ title, subtitle, logo, actions, hasBack }) {
	return (
		<View style={styles.header}>
			{hasBack && <BackButton />}
			<View style={[styles.titles, !hasBack && styles.atEdge]}>
				{logo ?? (
					<Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
						{title}
					</Text>
				)}
				{subtitle && (
					<Caption numberOfLines={1} maxFontSizeMultiplier={1.4}>
						{subtitle}
					</Caption>
				)}
			</View>
			{actions}
		</View>
	);
}

const EDGE = 6;

const styles = StyleSheet.create({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: 56,
		paddingHorizontal: EDGE,
		borderBottomWidth: 1,
		borderBottomColor: colors.hairline,
	},
	titles: { flex: 1, paddingLeft: EDGE },
	atEdge: { paddingLeft: space.page - EDGE },
});
