import { Share, StyleSheet } from 'react-native';
import useDialog from '../../hooks/useDialog.js';
import Dialog from './Dialog.jsx';
import Field from './Field.jsx';
import IconButton from './IconButton.jsx';

/** Shares `getText()` through the system's sheet. Where there is none, it shows the text to copy. */
export default function ShareButton({ getText }) {
	const dialog = useDialog();

	async function share() {
		const message = getText();
		try {
			await Share.share({ message });
		} catch (error) {
			// Some sheets reject when they are merely closed.
			if (error.name === 'AbortError') return;
			dialog.open(
				<Dialog title="Copy this text" closeLabel="Done">
					<Field
						label="Text to share"
						value={message}
						multiline
						selectTextOnFocus
						inputMode="none"
						style={styles.text}
					/>
				</Dialog>,
			);
		}
	}

	return <IconButton icon="share-outline" label="Share" onPress={share} />;
}

const styles = StyleSheet.create({
	text: { height: 220, fontSize: 14 },
});
