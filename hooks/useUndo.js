import { useCallback } from 'react';
import { NeedsConfirmation, undo } from '../helpers/league/index.js';
import useDialog from './useDialog.js';
import useServices from './useServices.js';

/** Gives `undo(matchId, onUndone)`, which asks first or explains a block where the rules say so. */
export default function useUndo() {
	const { store } = useServices();
	const dialog = useDialog();

	return useCallback(
		(matchId, onUndone) => {
			function attempt(confirmed) {
				const refusal = store.apply(undo, { matchId, confirmed });
				if (refusal instanceof NeedsConfirmation) {
					dialog.confirm({
						title: 'Undo this result?',
						message: refusal.message,
						action: 'Undo',
						onConfirm: () => attempt(true),
					});
				} else if (refusal) {
					dialog.notify({ title: "This result can't be undone yet", message: refusal.message });
				} else {
					onUndone?.(store.getLeague());
				}
			}
			attempt(false);
		},
		[store, dialog],
	);
}
