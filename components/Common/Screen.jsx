import { useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, space } from '../../theme/index.js';
import Header from './Header.jsx';
import SaveBanner from './SaveBanner.jsx';

// The tab bar keeps clear of the bottom edge.
const EDGES = ['top', 'left', 'right'];

/** The frame of every screen in a tab. The `footer` stays put while the content scrolls. */
export default function Screen({ footer, children, ...header }) {
	const route = useRoute();

	return (
		<KeyboardAvoidingView behavior="padding" style={layout.fill}>
			<SafeAreaView edges={EDGES} style={layout.fill}>
				<Header {...header} hasBack={route.name !== 'Root'} />
				<SaveBanner />
				<View style={layout.fill}>{children}</View>
				{footer && <View style={[layout.column, styles.footer]}>{footer}</View>}
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	footer: { gap: 8, paddingVertical: space.gap },
});
