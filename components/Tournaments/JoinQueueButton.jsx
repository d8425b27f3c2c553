import { StyleSheet } from 'react-native';
import { changeQueue, queueOptions } from '../../helpers/league/index.js';
import { activePlayers, byName } from '../../helpers/players/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import NameDialog from '../Common/NameDialog.jsx';
import PickDialog from '../Common/PickDialog.jsx';

export default function JoinQueueButton({ tournament }) {
	const apply = useApply();
	const dialog = useDialog();
	const players = useLeague((league) => activePlayers(league.players));

	const join = (playerId) =>
		apply(changeQueue, { tournamentId: tournament.id, playerId, type: 'join' });

	function offerPlayers() {
		const outside = byName(players).filter(({ id }) =>
			queueOptions(tournament, id).includes('join'),
		);
		dialog.open(
			<PickDialog
				title="Join the queue"
				message={outside.length === 0 ? 'Every player is in already.' : undefined}
				items={outside}
				onPick={join}
				action={{ label: 'Add player', onPress: () => dialog.open(<NameDialog onAdded={join} />) }}
			/>,
		);
	}

	return (
		<Button
			icon="person-add-outline"
			label="Join the queue"
			onPress={offerPlayers}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	button: { marginBottom: space.gap },
});
