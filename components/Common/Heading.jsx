import { StyleSheet } from 'react-native';
import Text from './Text.jsx';

export default function Heading({ children }) {
	return (
		<Text role="heading" aria-level={2} variant="heading" tone="quiet" style={styles.heading}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	heading: { marginVertical: 8 },
});
