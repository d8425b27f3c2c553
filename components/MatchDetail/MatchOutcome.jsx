import { StyleSheet, View } from 'react-native';
import { describeResult, findTournament, namesIn } from '../../helpers/league/index.js';
import { ratingDeltaOn } from '../../helpers/ratings/index.js';
import { describeRules, playerIdOn, seenFrom, SIDES } from '../../helpers/scoring/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import RatingChange from '../Common/RatingChange.jsx';
import Row from '../Common/Row.jsx';
import Text from '../Common/Text.jsx';
import TournamentRow from '../Common/TournamentRow.jsx';

export default function MatchOutcome({ match }) {
	const goTo = useGoTo();
	const nameOf = useLeague(namesIn);
	const tournament = useLeague((league) => findTournament(league, match.tournamentId));
	const { headline, sets } = describeResult(match, nameOf);

	return (
		<>
			<View style={styles.result}>
				<Text variant="display" centered>
					{headline}
				</Text>
				<Text centered>{sets}</Text>
				<Caption centered>{describeRules(match.rules)}</Caption>
			</View>
			{seenFrom(match.winner, SIDES).map((side) => (
				<Row
					key={side}
					title={
						<Text variant={side === match.winner ? 'strong' : 'body'}>
							{nameOf(playerIdOn(match, side))}
						</Text>
					}
					right={
						<Caption>
							Rating <RatingChange change={ratingDeltaOn(match, side)} />
						</Caption>
					}
					onPress={() => goTo.player(playerIdOn(match, side))}
				/>
			))}
			{tournament && <TournamentRow tournament={tournament} />}
		</>
	);
}

const styles = StyleSheet.create({
	result: { gap: 6, marginBottom: space.page },
});
