import { useCallback } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { zoneSizes } from '../../helpers/drawing/index.js';
import { namesIn, scorePoint } from '../../helpers/league/index.js';
import { ofSide, playerIdsOf, seenFrom, SIDES } from '../../helpers/scoring/index.js';
import useFingerTaps from '../../hooks/useFingerTaps.js';
import useLeague from '../../hooks/useLeague.js';
import useServices from '../../hooks/useServices.js';
import useSize from '../../hooks/useSize.js';
import { colors } from '../../theme/index.js';
import TapZone from './TapZone.jsx';

export default function TapZones({ match, state, leftSide, sizes, isWall }) {
	const { store } = useServices();
	const insets = useSafeAreaInsets();
	const [{ width, height }, onLayout] = useSize();
	const names = playerIdsOf(match).map(useLeague(namesIn));

	const sides = seenFrom(leftSide, SIDES);
	const score = useCallback(
		(side) => store.apply(scorePoint, { matchId: match.id, side }),
		[store, match.id],
	);

	// By position, because Android reports every finger to the view that the first one landed on.
	const fingerHandlers = useFingerTaps((pageX) => {
		const [left, right] = I18nManager.isRTL ? [...sides].reverse() : sides;
		score(pageX < insets.left + width / 2 ? left : right);
	});

	const fitted = zoneSizes({ width: width / 2, height }, sizes, {
		names,
		nameLines: isWall ? 1 : 3,
		score: state.score,
	});

	return (
		<View style={styles.zones} onLayout={onLayout} {...fingerHandlers}>
			<View style={[styles.net, !isWall && { top: sizes.small * 4 }]} />
			{sides.map((side) => (
				<TapZone
					key={side}
					side={side}
					name={ofSide(names, side)}
					points={ofSide(state.score, side)}
					isServing={state.server === side}
					onPoint={score}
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
