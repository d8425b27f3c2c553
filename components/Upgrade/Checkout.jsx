import { StyleSheet, View } from 'react-native';
import useShop from '../../hooks/useShop.js';
import Button from '../Common/Button.jsx';
import ButtonRow from '../Common/ButtonRow.jsx';
import Text from '../Common/Text.jsx';

const NOTICES = {
	waiting: { tone: 'quiet', text: 'Waiting for the store…' },
	unavailable: { tone: 'loss', text: 'Store unavailable, try later' },
	none: { tone: 'text', text: 'No purchase was found for this store account.' },
};

export default function Checkout() {
	const { price, busy, outcome, request } = useShop();
	const isWaiting = busy || (price === undefined && !outcome);
	const notice = NOTICES[isWaiting ? 'waiting' : outcome];

	const buttonFor = (action) => ({
		icon: busy === action ? 'hourglass-outline' : undefined,
		disabled: Boolean(busy),
		onPress: () => request(action),
	});

	return (
		<>
			<View aria-live="polite" style={styles.status}>
				{notice && (
					<Text tone={notice.tone} centered>
						{notice.text}
					</Text>
				)}
				{price && (
					<Text variant="display" centered>
						{price}
					</Text>
				)}
			</View>
			<ButtonRow>
				<Button label="Restore" {...buttonFor('restore')} />
				<Button kind="primary" label="Buy" {...buttonFor('buy')} />
			</ButtonRow>
		</>
	);
}

const styles = StyleSheet.create({
	status: { gap: 4 },
});
