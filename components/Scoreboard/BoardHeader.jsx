import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTournament } from '../../helpers/league/index.js';
import { describeLength } from '../../helpers/scoring/index.js';
import { roundNameOf } from '../../helpers/tournaments/index.js';
import useLeague from '../../hooks/useLeague.js';
import { layout } from '../../theme/index.js';
import BackButton from '../Common/BackButton.jsx';
import Header from '../Common/Header.jsx';
import BoardMenu from './BoardMenu.jsx';
import MatchSwitcher from './MatchSwitcher.jsx';

/** Given `overStripOf`, a height, it is only its buttons, laid over the set strip. */
function BoardHeader({ matchId, tournamentId, fixtureId, rules, overStripOf }) {
	const tournament = useLeague((league) => findTournament(league, tournamentId));
	const actions = (
		<>
			<MatchSwitcher matchId={matchId} />
			<BoardMenu matchId={matchId} isFixture={Boolean(tournament)} />
		</>
	);

	if (overStripOf) {
		return (
			<View style={[styles.overStrip, { height: overStripOf }]}>
				<BackButton />
				<View style={layout.fill} />
				{actions}
			</View>
		);
	}
	return (
		<Header
			hasBack
			title={tournament?.name ?? 'Casual match'}
			subtitle={`${tournament ? `${roundNameOf(tournament, fixtureId)} ·` : 'Games'} ${describeLength(rules)}`}
			actions={actions}
		/>
	);
}

// It takes ids rather than the match, so a point doesn't render it again.
export default memo(BoardHeader);

const styles = StyleSheet.create({
	overStrip: {
		position: 'absolute',
		left: 8,
		right: 8,
		zIndex: 1,
		flexDirection: 'row',
		alignItems: 'center',
	},
});
