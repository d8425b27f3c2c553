import { useNavigation } from '@react-navigation/native';
import {
	canDeleteMatch,
	deleteMatch,
	findLiveMatch,
	openBoard,
} from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import useUndo from '../../hooks/useUndo.js';
import OverflowMenu from '../Common/OverflowMenu.jsx';

const UNDO_TITLES = {
	scored: 'Undo last point',
	entered: 'Undo result',
	walkover: 'Undo walkover',
};

export default function MatchMenu({ match }) {
	const navigation = useNavigation();
	const apply = useApply();
	const dialog = useDialog();
	const undo = useUndo();
	const canDelete = useLeague((league) => canDeleteMatch(league, match));
	const matchId = match.id;

	// By now this screen has left, as its match is no longer a finished one.
	function resume(league) {
		if (findLiveMatch(league, matchId) && apply(openBoard, { matchId }))
			navigation.navigate('Scoreboard');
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
