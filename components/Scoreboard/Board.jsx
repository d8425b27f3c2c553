import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { boardSizes } from '../../helpers/drawing/index.js';
import { cuesFor, replayMatch, sideOnTheLeft } from '../../helpers/scoring/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSize from '../../hooks/useSize.js';
import useTimeOut from '../../hooks/useTimeOut.js';
import { layout, space } from '../../theme/index.js';
import SaveBanner from '../Common/SaveBanner.jsx';
import BoardHeader from './BoardHeader.jsx';
import Cues from './Cues.jsx';
import SetStrip from './SetStrip.jsx';
import TapZones from './TapZones.jsx';
import UmpireButtons from './UmpireButtons.jsx';
import UndoButton from './UndoButton.jsx';

/**
 * On its side, the board is a wall layout: the header joins the strip, and the cues join the
 * buttons. Whatever comes and goes floats, so the tap zones never move.
 */
export default function Board({ match }) {
	const [size, onLayout] = useSize();
	const swapAtEndChange = useLeague((league) => league.settings.swapAtEndChange);
	const timeOut = useTimeOut(match.id);

	const isWall = size.width > size.height;
	const sizes = boardSizes(size);
	const state = replayMatch(match);
	const leftSide = sideOnTheLeft(match, state, swapAtEndChange);
	const cues = (
		<Cues cues={cuesFor(match)} secondsLeft={timeOut.secondsLeft} fontSize={sizes.small} />
	);

	return (
		<SafeAreaView style={layout.fill}>
			<View style={layout.fill} onLayout={onLayout}>
				<BoardHeader
					matchId={match.id}
					tournamentId={match.tournamentId}
					fixtureId={match.fixtureId}
					rules={match.rules}
					overStripOf={isWall ? sizes.strip : null}
				/>
				<SetStrip state={state} leftSide={leftSide} sizes={sizes} />
				<View style={layout.fill}>
					<TapZones match={match} state={state} leftSide={leftSide} sizes={sizes} isWall={isWall} />
					{!isWall && <View style={styles.floatingCues}>{cues}</View>}
					{!match.winner && <SaveBanner floating />}
				</View>
				<View style={[layout.row, styles.buttons, isWall && styles.wallButtons]}>
					<View style={isWall ? styles.wallUndo : layout.fill}>
						<UndoButton matchId={match.id} disabled={match.points.length === 0} />
					</View>
					{isWall && <View style={styles.wallCues}>{cues}</View>}
					<UmpireButtons
						matchId={match.id}
						isTimeOut={timeOut.secondsLeft !== null}
						onTimeOut={timeOut.toggle}
					/>
				</View>
			</View>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	floatingCues: { position: 'absolute', top: 14, left: 8, right: 8, pointerEvents: 'none' },

	buttons: { paddingHorizontal: space.page, paddingTop: space.gap, paddingBottom: space.page },
	wallButtons: { paddingTop: 6, paddingBottom: space.gap },
	wallUndo: { minWidth: 114 },
	wallCues: { flex: 1, height: 48, justifyContent: 'center' },
});
