import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import Caption from './Caption.jsx';

/** A labelled text field, with its error beneath it. */
export default function Field({ label, error, ...props }) {
	return (
		<View style={styles.field}>
			<TextInput
				mode="outlined"
				label={label}
				accessibilityLabel={label}
				error={Boolean(error)}
				autoCorrect={false}
				autoComplete="off"
				keyboardAppearance="dark"
				{...props}
			/>
			{error && (
				<Caption role="alert" aria-live="polite" tone="loss">
					{error}
				</Caption>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
});
