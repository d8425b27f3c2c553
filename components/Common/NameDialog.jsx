import { useState } from 'react';
import { addPlayer, renamePlayer } from '../../helpers/league/index.js';
import useDialog from '../../hooks/useDialog.js';
import useServices from '../../hooks/useServices.js';
import Dialog from './Dialog.jsx';
import Field from './Field.jsx';

/** Renames `player` or, without one, adds a player and hands their id to `onAdded`. */
export default function NameDialog({ player, initialName = player?.name ?? '', onAdded }) {
	const { store } = useServices();
	const { close } = useDialog();
	const [{ name, error }, setDraft] = useState({ name: initialName });

	function save() {
		const refusal = store.apply(player ? renamePlayer : addPlayer, { playerId: player?.id, name });
		if (refusal) return setDraft({ name, error: refusal.message });
		close();
		onAdded?.(store.getLeague().players.at(-1).id);
	}

	return (
		<Dialog
			title={player ? 'Rename player' : 'Add player'}
			action={{ label: player ? 'Save' : 'Add', onPress: save }}
			hasDraft={name !== initialName}
		>
			<Field
				label="Name"
				value={name}
				error={error}
				onChangeText={(text) => setDraft({ name: text })}
				onSubmitEditing={save}
				submitBehavior="submit"
				autoCapitalize="words"
				autoFocus
			/>
		</Dialog>
	);
}
