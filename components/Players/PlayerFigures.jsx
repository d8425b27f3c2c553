import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leaderboardOf } from '../../helpers/players/index.js';
import { lastFiveResults, ratingCourse, STARTING_RATING } from '../../helpers/ratings/index.js';
import {
	formatCount,
	formatOrdinal,
	formatRecord,
	formatStreak,
} from '../../helpers/text/index.js';
import useLeague from '../../hooks/useLeague.js';
import { layout, space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import LineChart from '../Common/LineChart.jsx';
import Text from '../Common/Text.jsx';
import LastFive from './LastFive.jsx';

function PlayerFigures({ player, matches }) {
	const leaderboard = useLeague((league) => leaderboardOf(league.players));
	const place = leaderboard.find(({ id }) => id === player.id)?.place;
	const course = ratingCourse(matches, player.id);
	const figures = {
		'Won–lost': formatRecord(player),
		Streak: formatStreak(player.streak),
		'Longest streak': player.bestStreak,
	};

	return (
		<View style={layout.stack}>
			<View style={styles.rating}>
				<Text variant="hero" tone="ball">
					{player.rating}
				</Text>
				<Caption>{`Rating · ${place ? `${formatOrdinal(place)} of ${leaderboard.length}` : 'archived'}`}</Caption>
			</View>
			<View style={styles.figures}>
				{Object.entries(figures).map(([name, value]) => (
					<View key={name} accessible style={[layout.card, styles.figure]}>
						<Text variant="figure" centered maxFontSizeMultiplier={1.3}>
							{value}
						</Text>
						<Caption centered>{name}</Caption>
					</View>
				))}
			</View>
			{course.length > 1 && (
				<>
					<LineChart
						values={course}
						baseline={STARTING_RATING}
						height={84}
						label={`Rating from ${STARTING_RATING} to ${player.rating} over ${formatCount(course.length - 1, 'match')}`}
					/>
					<LastFive results={lastFiveResults(matches, player.id)} />
				</>
			)}
		</View>
	);
}

export default memo(PlayerFigures);

const styles = StyleSheet.create({
	rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.gap },
	figures: { flexDirection: 'row', gap: space.gap },
	figure: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: '29%',
		gap: 2,
		paddingVertical: 10,
		paddingHorizontal: 4,
	},
});
