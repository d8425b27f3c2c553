import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from 'react-native-paper';
import useServices from '../../hooks/useServices.js';
import { colors, radius } from '../../theme/index.js';
import Text from './Text.jsx';

/** A `floating` banner lies over the foot of its parent, moves nothing, and lets taps through. */
export default function SaveBanner({ floating }) {
	const { store } = useServices();
	const hasFailed = useSyncExternalStore(store.subscribe, store.hasSaveFailed);
	if (!hasFailed) return null;

	return (
		<View style={floating && styles.floating}>
			<Banner
				visible
				elevation={0}
				pointerEvents="none"
				style={styles.banner}
				contentStyle={styles.content}
			>
				<Text variant="strong" tone="onBall" maxFontSizeMultiplier={1.3}>
					{"Couldn't save — free up space"}
				</Text>
			</Banner>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { backgroundColor: colors.loss },
	floating: {
		position: 'absolute',
		bottom: 0,
		alignSelf: 'center',
		width: 250,
		borderRadius: radius.button,
		overflow: 'hidden',
		pointerEvents: 'none',
	},
	// Paper leaves room for buttons that this banner doesn't have.
	content: { marginTop: -14, marginBottom: -6 },
});
