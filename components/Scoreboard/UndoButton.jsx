import { memo } from 'react';
import useUndo from '../../hooks/useUndo.js';
import Button from '../Common/Button.jsx';

function UndoButton({ matchId, disabled }) {
	const undo = useUndo();
	return (
		<Button
			icon="arrow-undo-outline"
			label="Undo"
			disabled={disabled}
			onPress={() => undo(matchId)}
		/>
	);
}

export default memo(UndoButton);
