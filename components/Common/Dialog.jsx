import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDialog from '../../hooks/useDialog.js';
import useSize from '../../hooks/useSize.js';
import { layout, radius, space } from '../../theme/index.js';
import Button from './Button.jsx';
import ButtonRow from './ButtonRow.jsx';
import Text from './Text.jsx';

/**
 * `action` holds the main button's props. A dialog that `hasDraft` closes only by its buttons, so a
 * stray tap loses no typing. One that `holdsList` leaves the scrolling to the list.
 */
export default function Dialog({
	title,
	message,
	action,
	closeLabel = 'Cancel',
	hasDraft,
	holdsList,
	children,
}) {
	const { close } = useDialog();
	const { top, bottom } = useSafeAreaInsets();
	const [room, onLayout] = useSize();
	// In points: on iOS, Paper spreads a card's style over two views, which breaks percentages.
	const size = {
		width: Math.min(440, room.width - 2 * space.page),
		maxHeight: room.height - top - bottom - 2 * space.gap,
	};

	const content = (
		<View role="dialog" aria-modal aria-label={title} style={styles.content}>
			<Text role="heading" variant="figure">
				{title}
			</Text>
			{message && <Text tone="quiet">{message}</Text>}
			{children}
			<ButtonRow style={styles.buttons}>
				<Button label={closeLabel} onPress={close} />
				{action && <Button kind="primary" {...action} />}
			</ButtonRow>
		</View>
	);

	return (
		<KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
			<View style={layout.fill} onLayout={onLayout}>
				<PaperDialog
					visible
					dismissable={!hasDraft}
					onDismiss={close}
					style={[layout.card, styles.card, size]}
				>
					{holdsList ? (
						content
					) : (
						<ScrollView keyboardShouldPersistTaps="handled" style={styles.flush}>
							{content}
						</ScrollView>
					)}
				</PaperDialog>
			</View>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	card: {
		alignSelf: 'center',
		marginHorizontal: 0,
		marginVertical: 0,
		borderRadius: radius.dialog,
	},
	// Paper gives a dialog's first child a top margin.
	flush: { marginTop: 0 },
	content: { flexShrink: 1, gap: space.gap, marginTop: 0, padding: 20 },
	buttons: { marginTop: 6 },
});
