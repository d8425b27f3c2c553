import { useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, space } from '../../theme/index.js';
import Header from './Header.jsx';
import SaveBanner from './SaveBanner.jsx';

// The tab bar keeps clear of the bottom edge.
const EDGES = ['top', 'left', 'right'];

/**
 * The frame of every screen in a tab. The `footer` stays put while the content scrolls: beneath it
 * or, on a phone on its side, where height is scarce, beside it.
 */
export default function Screen({ footer, children, ...header }) {
	const route = useRoute();
	const { width, height } = useWindowDimensions();
	const isLow = height < 480 && width > 560;

	return (
		<KeyboardAvoidingView behavior="padding" style={layout.fill}>
			<SafeAreaView edges={EDGES} style={layout.fill}>
				<Header {...header} hasBack={route.name !== 'Root'} />
				<SaveBanner />
				<View style={[layout.fill, isLow && styles.sideBySide]}>
					<View style={layout.fill}>{children}</View>
					{footer && (
						<View style={[styles.footer, isLow ? styles.beside : layout.column]}>{footer}</View>
					)}
				</View>
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	sideBySide: { flexDirection: 'row' },
	footer: { gap: 8, paddingVertical: space.gap },
	beside: { justifyContent: 'flex-end', width: 204, paddingRight: space.page },
});
