import { useCallback } from 'react';
import useDialog from './useDialog.js';
import useServices from './useServices.js';

/** Gives `apply(change, input)`, which says whether it went through, and shows why if not. */
export default function useApply() {
	const { store } = useServices();
	const dialog = useDialog();

	return useCallback(
		(change, input) => {
			const refusal = store.apply(change, input);
			if (refusal) dialog.notify({ title: 'Nothing was changed', message: refusal.message });
			return !refusal;
		},
		[store, dialog],
	);
}
