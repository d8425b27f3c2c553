import { StyleSheet } from 'react-native';
import { formatSigned } from '../../helpers/text/index.js';
import { outcomeTone } from '../../theme/index.js';
import Caption from './Caption.jsx';

export default function RatingChange({ change }) {
	return (
		<Caption tone={outcomeTone(change)} style={styles.change}>
			{formatSigned(change)}
		</Caption>
	);
}

const styles = StyleSheet.create({
	change: { fontWeight: '700' },
});
