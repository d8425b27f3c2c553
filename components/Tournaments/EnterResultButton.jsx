import { describePairing, namesIn } from '../../helpers/league/index.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import EnterResultDialog from '../Common/EnterResultDialog.jsx';
import IconButton from '../Common/IconButton.jsx';

export default function EnterResultButton({ fixture, rules }) {
	const dialog = useDialog();
	const nameOf = useLeague(namesIn);
	const { id: fixtureId, tournamentId, playerAId, playerBId, match } = fixture;
	const pairing = { tournamentId, fixtureId, playerAId, playerBId, rules };

	return (
		<IconButton
			icon="create-outline"
			label={`Enter result for ${describePairing(fixture, nameOf)}`}
			onPress={() =>
				dialog.open(
					<EnterResultDialog pairing={pairing} replacesPoints={match?.points.length > 0} />,
				)
			}
		/>
	);
}
