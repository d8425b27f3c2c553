import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { openBoard } from '../../helpers/league/index.js';
import { otherSide } from '../../helpers/scoring/index.js';
import useApply from '../../hooks/useApply.js';
import { layout } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import ButtonRow from '../Common/ButtonRow.jsx';
import UndoButton from './UndoButton.jsx';

export default function SummaryButtons({ match, disabled }) {
	const navigation = useNavigation();
	const apply = useApply();
	const { playerAId, playerBId, rules, firstServer, tournamentId } = match;

	/** Closes the board and shows a screen in the tab beneath it. */
	function leaveFor(screen, id) {
		const tab = getFocusedRouteNameFromRoute(navigation.getState().routes[0]) ?? 'Home';
		navigation.popTo('Tabs', {
			screen: tab,
			params: { screen, params: { id }, initial: false, pop: true },
		});
	}

	const rematch = () =>
		apply(openBoard, { playerAId, playerBId, rules, firstServer: otherSide(firstServer) });

	return (
		<View style={layout.stack}>
			{tournamentId ? (
				<Button
					kind="primary"
					label="Back to tournament"
					disabled={disabled}
					onPress={() => leaveFor('Tournament', tournamentId)}
				/>
			) : (
				<ButtonRow>
					<Button label="Done" disabled={disabled} onPress={() => navigation.goBack()} />
					<Button kind="primary" label="Rematch" disabled={disabled} onPress={rematch} />
				</ButtonRow>
			)}
			<ButtonRow>
				<Button
					label="Match details"
					disabled={disabled}
					onPress={() => leaveFor('MatchDetail', match.id)}
				/>
				<UndoButton matchId={match.id} disabled={disabled} />
			</ButtonRow>
		</View>
	);
}
