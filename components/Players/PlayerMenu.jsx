import { canDeletePlayer, deletePlayer, setArchived } from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import NameDialog from '../Common/NameDialog.jsx';
import OverflowMenu from '../Common/OverflowMenu.jsx';

export default function PlayerMenu({ player, label }) {
	const apply = useApply();
	const dialog = useDialog();
	const { id: playerId, name, archived } = player;
	const canDelete = useLeague((league) => canDeletePlayer(league, playerId));

	const askToDelete = () =>
		dialog.confirm({
			title: `Delete ${name}?`,
			message: 'They have no matches, so no result is affected.',
			action: 'Delete',
			onConfirm: () => apply(deletePlayer, { playerId }),
		});

	return (
		<OverflowMenu
			label={label}
			items={[
				{
					title: 'Rename',
					icon: 'create-outline',
					onPress: () => dialog.open(<NameDialog player={player} />),
				},
				{
					title: archived ? 'Bring back' : 'Archive',
					icon: 'archive-outline',
					onPress: () => apply(setArchived, { playerId, archived: !archived }),
				},
				canDelete && { title: 'Delete', icon: 'trash-outline', onPress: askToDelete },
			]}
		/>
	);
}
