import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesOfPlayer } from '../../helpers/league/index.js';
import { headToHead, ratingGain } from '../../helpers/ratings/index.js';
import { formatScore } from '../../helpers/text/index.js';
import Caption from '../Common/Caption.jsx';

function describeRecord(a, b, history) {
	const [record] = headToHead(matchesOfPlayer(matchesOfPlayer(history, a.id), b.id), a.id);
	if (!record) return 'They have not played each other yet';
	const { wins, losses } = record;
	const score = formatScore([Math.max(wins, losses), Math.min(wins, losses)]);
	return wins === losses
		? `They are level at ${score} in matches`
		: `${(wins > losses ? a : b).name} leads ${score} in matches`;
}

const describeWorth = (winner, loser) =>
	`+${ratingGain(winner.rating, loser.rating)} to ${winner.name}`;

/** What a win is worth to each of the pair, and their record. */
function Stakes({ playerA, playerB, history }) {
	return (
		<View aria-live="polite" style={styles.stakes}>
			{playerB ? (
				<>
					<Caption>{`A win is worth ${describeWorth(playerA, playerB)}, ${describeWorth(playerB, playerA)}`}</Caption>
					<Caption>{describeRecord(playerA, playerB, history)}</Caption>
				</>
			) : (
				<Caption>{playerA ? `Pick an opponent for ${playerA.name}` : 'Pick two players'}</Caption>
			)}
		</View>
	);
}

export default memo(Stakes);

const styles = StyleSheet.create({
	// Room for both lines, so the rules don't jump when the second player is picked.
	stakes: { minHeight: 40, gap: 3 },
});
