import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeResult, namesIn } from '../../helpers/league/index.js';
import { ratingDeltaOn } from '../../helpers/ratings/index.js';
import { sideOf } from '../../helpers/scoring/index.js';
import { formatWhen } from '../../helpers/text/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import Caption from './Caption.jsx';
import RatingChange from './RatingChange.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A finished match, with when it ended or, given a `playerId`, what it did to their rating. */
function ResultRow({ match, playerId, formatEnd = formatWhen }) {
	const goTo = useGoTo();
	const { winner, loser, tally, sets } = describeResult(match, useLeague(namesIn));

	return (
		<Row
			title={
				<>
					<Text variant="strong">{winner}</Text> <Caption>beat</Caption> {loser}
				</>
			}
			detail={sets}
			right={
				<View style={styles.outcome}>
					<Text variant="strong">{tally}</Text>
					{playerId ? (
						<RatingChange change={ratingDeltaOn(match, sideOf(match, playerId))} />
					) : (
						<Caption>{formatEnd(match.endedAt)}</Caption>
					)}
				</View>
			}
			onPress={() => goTo.match(match.id)}
		/>
	);
}

export default memo(ResultRow);

const styles = StyleSheet.create({
	outcome: { alignItems: 'flex-end', gap: 3 },
});
