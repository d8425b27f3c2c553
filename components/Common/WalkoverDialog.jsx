import { giveWalkover, namesIn } from '../../helpers/league/index.js';
import { playerIdsOf, seenFrom, SIDES } from '../../helpers/scoring/index.js';
import useApply from '../../hooks/useApply.js';
import useLeague from '../../hooks/useLeague.js';
import PickDialog from './PickDialog.jsx';

export default function WalkoverDialog({ pairing }) {
	const apply = useApply();
	const names = playerIdsOf(pairing).map(useLeague(namesIn));

	const outcomes = SIDES.map((side) => {
		const [winner, loser] = seenFrom(side, names);
		return { id: side, name: `${winner} wins`, detail: `${loser} didn't show, or retired` };
	});

	return (
		<PickDialog
			title="Walkover"
			message="Ratings and streaks don't move."
			items={outcomes}
			onPick={(winner) => apply(giveWalkover, { ...pairing, winner })}
		/>
	);
}
