import { View } from 'react-native';
import { findFinishedMatch, namesIn } from '../../helpers/league/index.js';
import { playerIdsOf, ralliesBySet, winnerFirst } from '../../helpers/scoring/index.js';
import { matchAsText } from '../../helpers/sharing/index.js';
import { formatDateTime } from '../../helpers/text/index.js';
import useLeague from '../../hooks/useLeague.js';
import useSubject from '../../hooks/useSubject.js';
import Caption from '../Common/Caption.jsx';
import List from '../Common/List.jsx';
import Screen from '../Common/Screen.jsx';
import ShareButton from '../Common/ShareButton.jsx';
import MatchMenu from './MatchMenu.jsx';
import MatchOutcome from './MatchOutcome.jsx';
import RallyFigures from './RallyFigures.jsx';
import RallyRow from './RallyRow.jsx';
import SetLead from './SetLead.jsx';

const WHY_NO_POINTS = {
	entered: 'This result was entered, so it has no list of points.',
	walkover: 'No points were played.',
};

export default function MatchDetailScreen({ route }) {
	const match = useSubject(findFinishedMatch, route.params.id);
	const nameOf = useLeague(namesIn);
	if (!match) return null;

	const told = winnerFirst(match);
	const names = playerIdsOf(told).map(nameOf);
	const sets = ralliesBySet(told);

	return (
		<Screen
			title="Match details"
			subtitle={formatDateTime(match.endedAt)}
			actions={
				<>
					<ShareButton getText={() => matchAsText(match, nameOf)} />
					<MatchMenu match={match} />
				</>
			}
		>
			<List
				header={
					<View>
						<MatchOutcome match={match} />
						{sets.length > 0 && <RallyFigures rallies={sets.flat()} names={names} />}
					</View>
				}
				sections={sets.map((data) => ({ data }))}
				renderSectionHeader={({ section }) => <SetLead rallies={section.data} names={names} />}
				renderItem={({ item, index }) => <RallyRow rally={item} index={index} names={names} />}
				initialNumToRender={8}
				empty={<Caption centered>{WHY_NO_POINTS[match.kind]}</Caption>}
			/>
		</Screen>
	);
}
