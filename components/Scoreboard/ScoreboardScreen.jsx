import { View } from 'react-native';
import { findBoardMatch } from '../../helpers/league/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSubject from '../../hooks/useSubject.js';
import { layout } from '../../theme/index.js';
import Announcer from './Announcer.jsx';
import Board from './Board.jsx';
import KeepAwake from './KeepAwake.jsx';
import Summary from './Summary.jsx';

export default function ScoreboardScreen() {
	const match = useSubject(findBoardMatch);
	const keepAwake = useLeague((league) => league.settings.keepAwake);
	if (!match) return null;

	const isFinished = match.status === 'finished';
	return (
		<View style={layout.fill}>
			<View style={layout.fill} aria-hidden={isFinished} collapsable={false}>
				<Board match={match} />
			</View>
			{isFinished && <Summary match={match} />}
			<Announcer match={match} />
			{keepAwake && <KeepAwake />}
		</View>
	);
}
