import { useNavigation, usePreventRemove } from '@react-navigation/native';
import useDialog from './useDialog.js';

/** Asks before a page with typed text is left. Being replaced by what it made needs no question. */
export default function useDraftGuard(hasDraft) {
	const navigation = useNavigation();
	const dialog = useDialog();

	usePreventRemove(hasDraft, ({ data: { action } }) => {
		const onConfirm = () => navigation.dispatch(action);
		if (action.type === 'REPLACE') return onConfirm();
		dialog.confirm({
			title: 'Discard this draft?',
			message: 'What you typed and picked will be lost.',
			action: 'Discard',
			onConfirm,
		});
	});
}
