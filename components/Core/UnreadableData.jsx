import { SafeAreaView } from 'react-native-safe-area-context';
import { NewerFormat } from '../../helpers/storage/index.js';
import useDialog from '../../hooks/useDialog.js';
import { layout } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import Page from '../Common/Page.jsx';

const NEWER = {
	title: 'Your data is from a newer Edgeball',
	hint: 'Update the app to open it. Nothing has been changed.',
};
const DAMAGED = {
	title: "Your data couldn't be read",
	hint: 'Nothing has been changed. Restarting the device or freeing up space may help.',
};

export default function UnreadableData({ error, onRetry, onStartAfresh }) {
	const dialog = useDialog();

	const askToStartAfresh = () =>
		dialog.confirm({
			title: 'Start afresh?',
			message:
				'Every player, match and tournament on this device is erased for good. A purchase can be restored afterwards.',
			action: 'Erase',
			onConfirm: onStartAfresh,
		});

	return (
		<SafeAreaView style={layout.fill}>
			<Page>
				<EmptyState icon="warning-outline" {...(error instanceof NewerFormat ? NEWER : DAMAGED)}>
					<Button kind="primary" label="Retry" onPress={onRetry} />
					<Button kind="danger" label="Start afresh" onPress={askToStartAfresh} />
				</EmptyState>
			</Page>
		</SafeAreaView>
	);
}
