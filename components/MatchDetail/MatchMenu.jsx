import { canDeleteMatch, deleteMatch, findLiveMatch } from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import useUndo from '../../hooks/useUndo.js';
import OverflowMenu from '../Common/OverflowMenu.jsx';

const UNDO_TITLES = {
	scored: 'Undo last point',
	entered: 'Undo result',
	walkover: 'Undo walkover',
};

export default function MatchMenu({ match }) {
	const goTo = useGoTo();
	const apply = useApply();
	const dialog = useDialog();
	const undo = useUndo();
	const canDelete = useLeague((league) => canDeleteMatch(league, match));
	const matchId = match.id;

	function resume(league) {
		if (findLiveMatch(league, matchId)) goTo.board({ matchId });
	}

	const askToDelete = () =>
		dialog.confirm({
			title: 'Delete this match?',
			message: "It leaves the history for good, and both players' ratings go back.",
			action: 'Delete',
			onConfirm: () => apply(deleteMatch, { matchId }),
		});

	return (
		<OverflowMenu
			items={[
				{
					title: UNDO_TITLES[match.kind],
					icon: 'arrow-undo-outline',
					onPress: () => undo(matchId, resume),
				},
				canDelete && { title: 'Delete match', icon: 'trash-outline', onPress: askToDelete },
			]}
		/>
	);
}
