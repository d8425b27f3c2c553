import { useState } from 'react';
import { findActivePlayers } from '../../helpers/league/index.js';
import { SIDES } from '../../helpers/scoring/index.js';
import useDialog from '../../hooks/useDialog.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import Button from '../Common/Button.jsx';
import ButtonRow from '../Common/ButtonRow.jsx';
import EnterResultDialog from '../Common/EnterResultDialog.jsx';
import Heading from '../Common/Heading.jsx';
import OptionRow from '../Common/OptionRow.jsx';
import PlayerPicker from '../Common/PlayerPicker.jsx';
import RulesPicker from '../Common/RulesPicker.jsx';
import Screen from '../Common/Screen.jsx';
import Stakes from './Stakes.jsx';

export default function MatchSetupScreen({ navigation }) {
	const dialog = useDialog();
	const goTo = useGoTo();
	const league = useLeague();
	const [pickedIds, setPickedIds] = useState([]);
	const [rules, setRules] = useState(league.settings.defaultRules);
	const [serverId, setServerId] = useState(null);

	const players = findActivePlayers(league, pickedIds);
	const playerIds = players.map(({ id }) => id);
	const pairing = { playerAId: playerIds[0], playerBId: playerIds[1], rules };
	const firstServer = SIDES[playerIds.indexOf(serverId)] ?? null;

	// A third pick takes the second one's place.
	const toggle = (id) =>
		setPickedIds(
			playerIds.includes(id)
				? playerIds.filter((other) => other !== id)
				: [...playerIds.slice(0, 1), id],
		);

	function start() {
		if (goTo.board({ ...pairing, firstServer })) navigation.popToTop();
	}

	const enterResult = () =>
		dialog.open(<EnterResultDialog pairing={pairing} onSaved={() => navigation.goBack()} />);

	const serverOptions = SIDES.map((side, index) => ({
		value: side,
		label: players[index]?.name ?? `Player ${index + 1}`,
		disabled: !players[index],
	}));

	return (
		<Screen
			title="New match"
			footer={
				<ButtonRow>
					<Button label="Enter result" disabled={players.length < 2} onPress={enterResult} />
					<Button kind="primary" label="Start" disabled={players.length < 2} onPress={start} />
				</ButtonRow>
			}
		>
			<PlayerPicker
				chosenIds={playerIds}
				onToggle={toggle}
				header={<Heading>Players</Heading>}
				footer={
					<>
						<Stakes playerA={players[0]} playerB={players[1]} history={league.history} />
						<Heading>Rules</Heading>
						<RulesPicker rules={rules} onChange={setRules} />
						<OptionRow
							label="First server"
							options={[...serverOptions, { value: null, label: 'Toss', style: null }]}
							value={firstServer}
							onChange={(side) => setServerId(playerIds[SIDES.indexOf(side)] ?? null)}
						/>
					</>
				}
			/>
		</Screen>
	);
}
