import {
	abandonMatch,
	changeSettings,
	findMatch,
	isUntouched,
	switchFirstServer,
} from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import useServices from '../../hooks/useServices.js';
import EnterResultDialog from '../Common/EnterResultDialog.jsx';
import OverflowMenu from '../Common/OverflowMenu.jsx';
import WalkoverDialog from '../Common/WalkoverDialog.jsx';

export default function BoardMenu({ matchId, isFixture }) {
	const apply = useApply();
	const dialog = useDialog();
	const { store } = useServices();
	const keepAwake = useLeague((league) => league.settings.keepAwake);

	// Read when an item is pressed, so that the menu needn't follow the score.
	const currentMatch = () => ({ ...findMatch(store.getLeague(), matchId), matchId });

	function enterResult() {
		const match = currentMatch();
		dialog.open(<EnterResultDialog pairing={match} replacesPoints={!isUntouched(match)} />);
	}

	function abandon() {
		const onConfirm = () => apply(abandonMatch, { matchId });
		if (isUntouched(currentMatch())) return onConfirm();
		dialog.confirm({
			title: 'Abandon this match?',
			message: `It changes no rating and stays out of the history.${isFixture ? ' Its fixture can be played again.' : ''}`,
			action: 'Abandon',
			onConfirm,
		});
	}

	return (
		<OverflowMenu
			items={[
				{
					title: `Keep screen awake: ${keepAwake ? 'on' : 'off'}`,
					icon: keepAwake ? 'sunny-outline' : 'moon-outline',
					onPress: () => apply(changeSettings, { settings: { keepAwake: !keepAwake } }),
				},
				{
					title: 'Change first server',
					icon: 'repeat-outline',
					onPress: () => apply(switchFirstServer, { matchId }),
				},
				{ title: 'Enter result', icon: 'create-outline', onPress: enterResult },
				isFixture && {
					title: 'Walkover',
					icon: 'walk-outline',
					onPress: () => dialog.open(<WalkoverDialog pairing={currentMatch()} />),
				},
				{ title: 'Abandon match', icon: 'close-circle-outline', onPress: abandon },
			]}
		/>
	);
}
