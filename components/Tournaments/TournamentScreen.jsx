import { findTournament, namesIn } from '../../helpers/league/index.js';
import { tournamentAsText } from '../../helpers/sharing/index.js';
import { describeProgress } from '../../helpers/tournaments/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSubject from '../../hooks/useSubject.js';
import Screen from '../Common/Screen.jsx';
import ShareButton from '../Common/ShareButton.jsx';
import FinishButton from './FinishButton.jsx';
import TournamentTabs from './TournamentTabs.jsx';

export default function TournamentScreen({ route }) {
	const tournament = useSubject(findTournament, route.params.id);
	const nameOf = useLeague(namesIn);
	if (!tournament) return null;

	return (
		<Screen
			title={tournament.name}
			subtitle={describeProgress(tournament)}
			actions={<ShareButton getText={() => tournamentAsText(tournament, nameOf)} />}
			footer={tournament.status === 'active' && <FinishButton tournament={tournament} />}
		>
			<TournamentTabs key={tournament.status} tournament={tournament} />
		</Screen>
	);
}
