import { memo } from 'react';
import { swapSides } from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import IconButton from '../Common/IconButton.jsx';

function UmpireButtons({ matchId, isTimeOut, onTimeOut }) {
	const apply = useApply();

	return (
		<>
			<IconButton
				outlined
				icon="swap-horizontal"
				label="Swap sides"
				onPress={() => apply(swapSides, { matchId })}
			/>
			<IconButton
				outlined
				icon={isTimeOut ? 'stop-outline' : 'timer-outline'}
				label={isTimeOut ? 'End time-out' : 'Time-out'}
				onPress={onTimeOut}
			/>
		</>
	);
}

export default memo(UmpireButtons);
