import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { describeResult, findPlayer, namesIn } from '../../helpers/league/index.js';
import { ratingDeltaOn } from '../../helpers/ratings/index.js';
import { playerIdOn, seenFrom, SIDES } from '../../helpers/scoring/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSize from '../../hooks/useSize.js';
import { colors, layout, radius, space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Icon from '../Common/Icon.jsx';
import RatingChange from '../Common/RatingChange.jsx';
import SaveBanner from '../Common/SaveBanner.jsx';
import Text from '../Common/Text.jsx';
import SummaryButtons from './SummaryButtons.jsx';

// Someone catching up with the score may tap on past match point.
const STRAY_TAP_MS = 700;
const ROOM_FOR_TROPHY = 420;

/** The card over a finished match. */
export default function Summary({ match }) {
	const league = useLeague();
	const [{ height }, onLayout] = useSize();
	const [takesTaps, setTakesTaps] = useState(false);
	const { headline, sets } = describeResult(match, namesIn(league));

	useEffect(() => {
		const timer = setTimeout(() => setTakesTaps(true), STRAY_TAP_MS);
		return () => clearTimeout(timer);
	}, []);

	function ratingOf(side) {
		const { name, rating } = findPlayer(league, playerIdOn(match, side));
		return (
			<View key={side} accessible style={layout.fill}>
				<Caption centered numberOfLines={1}>
					{name}
				</Caption>
				<Text variant="display" centered>
					{rating} <RatingChange change={ratingDeltaOn(match, side)} />
				</Text>
			</View>
		);
	}

	return (
		<SafeAreaView style={[StyleSheet.absoluteFill, styles.backdrop]} onLayout={onLayout}>
			<SaveBanner />
			<ScrollView contentContainerStyle={styles.centre}>
				<View role="dialog" aria-label="Match summary" style={[layout.card, styles.card]}>
					<View style={styles.result}>
						{height > ROOM_FOR_TROPHY && <Icon name="trophy" size={44} color={colors.ball} />}
						<Text role="heading" variant="display" centered>
							{headline}
						</Text>
						<Text tone="quiet" centered>
							{sets}
						</Text>
					</View>
					<View style={layout.row}>{seenFrom(match.winner, SIDES).map(ratingOf)}</View>
					<SummaryButtons match={match} disabled={!takesTaps} />
				</View>
			</ScrollView>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: colors.backdrop },
	centre: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		paddingVertical: space.gap,
	},
	card: { width: '90%', maxWidth: 440, gap: 14, padding: 20, borderRadius: radius.dialog },
	result: { alignItems: 'center', gap: 8 },
});
