import { StyleSheet, View } from 'react-native';
import { isWalkover, ofSide, playerIdOn, replayMatch } from '../../helpers/scoring/index.js';
import { layout } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Text from '../Common/Text.jsx';

const FITTED = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function setsWonBy(match, side) {
	if (!isWalkover(match)) return ofSide(replayMatch(match).setsWon, side);
	return match.winner === side ? 'W/O' : '';
}

/** One line of a bracket's cell: seed, name and sets won. */
export default function BracketSlot({ side, fixture, seeds, nameOf }) {
	const { match, winnerId, isBye } = fixture;
	const playerId = playerIdOn(fixture, side);
	const seed = playerId ? seeds.indexOf(playerId) + 1 : undefined;
	const advances = Boolean(playerId) && (isBye || winnerId === playerId);
	const isOut = !playerId || (Boolean(winnerId) && !advances);
	const variant = advances ? 'strong' : 'body';

	return (
		<View style={[styles.slot, !fixture.isPending && styles.toTheEdge]}>
			<Caption {...FITTED} centered aria-label={seed && `Seed ${seed}`} style={styles.seed}>
				{seed}
			</Caption>
			<Text {...FITTED} variant={variant} tone={isOut ? 'quiet' : 'text'} style={layout.fill}>
				{nameOf(playerId) ?? (isBye ? 'Bye' : 'To be decided')}
			</Text>
			{match && (
				<Text {...FITTED} variant={variant} tone={advances ? 'ball' : 'quiet'}>
					{setsWonBy(match, side)}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	slot: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	seed: { minWidth: 16 },
	toTheEdge: { paddingRight: 10 },
});
