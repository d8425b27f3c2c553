import {
	describeLiveSets,
	describePairing,
	namesIn,
	openBoard,
} from '../../helpers/league/index.js';
import { replayMatch } from '../../helpers/scoring/index.js';
import { formatScore } from '../../helpers/text/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import useServices from '../../hooks/useServices.js';
import IconButton from '../Common/IconButton.jsx';
import PickDialog from '../Common/PickDialog.jsx';

export default function MatchSwitcher({ matchId }) {
	const apply = useApply();
	const dialog = useDialog();
	const { store } = useServices();
	const hasOthers = useLeague((league) => league.live.some(({ id }) => id !== matchId));
	if (!hasOthers) return null;

	function offerMatches() {
		const league = store.getLeague();
		const items = league.live.map((match) => ({
			id: match.id,
			name: describePairing(match, namesIn(league)),
			detail: `${formatScore(replayMatch(match).score)} · ${describeLiveSets(match)}`,
		}));
		dialog.open(
			<PickDialog
				title="Switch match"
				items={items}
				currentId={matchId}
				onPick={(id) => apply(openBoard, { matchId: id })}
			/>,
		);
	}

	return <IconButton icon="albums-outline" label="Switch match" onPress={offerMatches} />;
}
