import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { BRACKET_CELL, BRACKET_GUTTER, bracketPlace } from '../../helpers/drawing/index.js';
import { namesIn } from '../../helpers/league/index.js';
import { SIDES } from '../../helpers/scoring/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { colors, layout } from '../../theme/index.js';
import BracketSlot from './BracketSlot.jsx';
import EnterResultButton from './EnterResultButton.jsx';

const LINE = 2;
const HALF_GUTTER = BRACKET_GUTTER / 2;

/** A fixture's cell, and the lines that come in from the two before it. */
function BracketFixture({ fixture, tournament }) {
	const goTo = useGoTo();
	const nameOf = useLeague(namesIn);
	const { left, middle, reach } = bracketPlace(fixture);

	const slots = (
		<View style={styles.slots}>
			{SIDES.map((side) => (
				<BracketSlot
					key={side}
					side={side}
					fixture={fixture}
					seeds={tournament.playerIds}
					nameOf={nameOf}
				/>
			))}
		</View>
	);

	return (
		<>
			{reach > 0 && (
				<>
					<View
						style={[
							styles.fork,
							{
								left: left - BRACKET_GUTTER,
								top: middle - reach - LINE / 2,
								height: 2 * reach + LINE,
							},
						]}
					/>
					<View style={[styles.stem, { left: left - HALF_GUTTER, top: middle - LINE / 2 }]} />
				</>
			)}
			<View
				testID={`fixture-${fixture.id}`}
				style={[
					layout.card,
					styles.cell,
					fixture.isPending && layout.highlighted,
					{ left, top: middle - BRACKET_CELL.height / 2 },
				]}
			>
				{fixture.isPending || fixture.winnerId ? (
					<TouchableRipple
						role="button"
						onPress={() => goTo.fixture(fixture)}
						style={styles.button}
					>
						{slots}
					</TouchableRipple>
				) : (
					slots
				)}
				{fixture.isPending && <EnterResultButton fixture={fixture} rules={tournament.rules} />}
			</View>
		</>
	);
}

export default memo(BracketFixture);

const styles = StyleSheet.create({
	cell: {
		...BRACKET_CELL,
		position: 'absolute',
		flexDirection: 'row',
		alignItems: 'center',
		overflow: 'hidden',
	},
	button: { flex: 1, alignSelf: 'stretch' },
	slots: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly', paddingLeft: 8 },
	fork: {
		position: 'absolute',
		width: HALF_GUTTER,
		borderWidth: LINE,
		borderLeftWidth: 0,
		borderColor: colors.outline,
	},
	stem: { position: 'absolute', width: HALF_GUTTER, height: LINE, backgroundColor: colors.outline },
});
