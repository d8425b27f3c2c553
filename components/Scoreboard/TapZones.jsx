import { StyleSheet, View } from 'react-native';
import { zoneSizes } from '../../helpers/drawing/index.js';
import { namesIn } from '../../helpers/league/index.js';
import { ofSide, playerIdsOf, seenFrom, SIDES } from '../../helpers/scoring/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSize from '../../hooks/useSize.js';
import { colors } from '../../theme/index.js';
import TapZone from './TapZone.jsx';

export default function TapZones({ match, state, leftSide, sizes, isWall }) {
	const [{ width, height }, onLayout] = useSize();
	const names = playerIdsOf(match).map(useLeague(namesIn));

	const fitted = zoneSizes({ width: width / 2, height }, sizes, {
		names,
		nameLines: isWall ? 1 : 3,
		score: state.score,
	});

	return (
		<View style={styles.zones} onLayout={onLayout}>
			<View style={[styles.net, !isWall && { top: sizes.small * 4 }]} />
			{seenFrom(leftSide, SIDES).map((side) => (
				<TapZone
					key={side}
					matchId={match.id}
					side={side}
					name={ofSide(names, side)}
					points={ofSide(state.score, side)}
					isServing={state.server === side}
					{...fitted}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	zones: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
	net: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		left: '50%',
		width: 2,
		marginLeft: -1,
		backgroundColor: colors.hairline,
	},
});
