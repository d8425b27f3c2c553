import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '../../theme/index.js';

/** Content of a fixed length, scrolling in the page's column. */
export default function Page({ children }) {
	return (
		<ScrollView contentContainerStyle={[layout.column, styles.content]}>{children}</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingTop: 8, paddingBottom: space.page },
});
