import { finishTournament } from '../../helpers/league/index.js';
import { formatCount } from '../../helpers/text/index.js';
import { liveMatchesIn, matchesLeft } from '../../helpers/tournaments/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import Button from '../Common/Button.jsx';

const EARLY_OUTCOMES = {
	round_robin: (left) => `With ${left} unplayed, the table stands as it is.`,
	knockout: (left) => `With ${left} unplayed, there will be no champion.`,
	king_of_hill: () => 'The winner of the last challenge becomes champion.',
};

export default function FinishButton({ tournament }) {
	const apply = useApply();
	const dialog = useDialog();
	const liveCount = useLeague((league) => liveMatchesIn(tournament, league.live).length);
	const left = matchesLeft(tournament);

	const finish = () => apply(finishTournament, { tournamentId: tournament.id });

	function askFirst() {
		const outcome = EARLY_OUTCOMES[tournament.format](formatCount(left, 'match'));
		const abandoned =
			liveCount > 0 ? ` ${formatCount(liveCount, 'match')} in progress will be abandoned.` : '';
		dialog.confirm({
			title: 'Finish now?',
			message: outcome + abandoned,
			action: 'Finish',
			onConfirm: finish,
		});
	}

	return (
		<Button
			kind={left === 0 ? 'primary' : 'secondary'}
			label="Finish tournament"
			onPress={left === 0 ? finish : askFirst}
		/>
	);
}
