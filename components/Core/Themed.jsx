import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../../theme/index.js';
import { paperTheme } from '../../theme/libraryThemes.js';
import Icon from '../Common/Icon.jsx';

const PAPER_SETTINGS = {
	icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} />,
};

export default function Themed({ children }) {
	return (
		<SafeAreaProvider style={styles.page}>
			<PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
				{children}
			</PaperProvider>
		</SafeAreaProvider>
	);
}

const styles = StyleSheet.create({
	page: { backgroundColor: colors.page },
});
