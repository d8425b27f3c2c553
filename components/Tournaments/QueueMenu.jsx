import { changeQueue, queueOptions } from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import OverflowMenu from '../Common/OverflowMenu.jsx';

const ITEMS = {
	skip: { title: 'Skip to the back', icon: 'play-skip-forward-outline' },
	leave: { title: 'Leave', icon: 'exit-outline' },
};

export default function QueueMenu({ tournament, playerId, name }) {
	const apply = useApply();
	const items = queueOptions(tournament, playerId).map((type) => ({
		...ITEMS[type],
		onPress: () => apply(changeQueue, { tournamentId: tournament.id, playerId, type }),
	}));

	return <OverflowMenu label={`More for ${name}`} items={items} />;
}
