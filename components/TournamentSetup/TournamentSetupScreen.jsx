import { useState } from 'react';
import {
	createTournament,
	findActivePlayers,
	FREE_FORMAT,
	limitMet,
} from '../../helpers/league/index.js';
import { activePlayers } from '../../helpers/players/index.js';
import { FORMATS, readTournamentName, suggestName } from '../../helpers/tournaments/index.js';
import useApply from '../../hooks/useApply.js';
import useDraftGuard from '../../hooks/useDraftGuard.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import useServices from '../../hooks/useServices.js';
import Button from '../Common/Button.jsx';
import Caption from '../Common/Caption.jsx';
import Field from '../Common/Field.jsx';
import Heading from '../Common/Heading.jsx';
import PlayerPicker from '../Common/PlayerPicker.jsx';
import RulesPicker from '../Common/RulesPicker.jsx';
import Screen from '../Common/Screen.jsx';
import EntrantsHeading from './EntrantsHeading.jsx';
import FormatPicker from './FormatPicker.jsx';
import TieBreakPicker from './TieBreakPicker.jsx';

export default function TournamentSetupScreen({ navigation }) {
	const apply = useApply();
	const goTo = useGoTo();
	const { store } = useServices();
	const league = useLeague();
	const [typedName, setTypedName] = useState(null);
	const [wantedFormat, setWantedFormat] = useState(FREE_FORMAT);
	const [pickedIds, setPickedIds] = useState([]);
	const [rules, setRules] = useState(league.settings.defaultRules);
	const [tieBreak, setTieBreak] = useState('standard');
	useDraftGuard(Boolean(typedName));

	// A locked format stays wanted, and takes effect on coming back with the full version.
	const limitOn = (format) => limitMet(league, { format });
	const format = limitOn(wantedFormat) ? FREE_FORMAT : wantedFormat;
	const name = typedName ?? suggestName(format, league.tournaments);
	const playerIds = findActivePlayers(league, pickedIds).map(({ id }) => id);

	const nameError = readTournamentName(name).error;
	const lack = nameError ?? (playerIds.length < 2 ? 'Pick at least 2 players' : null);
	const limit = limitMet(league, { format, playerIds });

	function chooseFormat(chosen) {
		setWantedFormat(chosen);
		if (limitOn(chosen)) goTo.upgrade(limitOn(chosen));
	}

	const toggle = (id) =>
		setPickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

	function create() {
		if (limit) return goTo.upgrade(limit);
		if (
			navigation.isFocused() &&
			apply(createTournament, { name, format, playerIds, rules, tieBreak })
		) {
			navigation.replace('Tournament', { id: store.getLeague().tournaments.at(-1).id });
		}
	}

	return (
		<Screen
			title="New tournament"
			footer={
				<>
					<Caption aria-live="polite" centered>
						{lack ?? limit ?? FORMATS[format].describePlan(playerIds.length)}
					</Caption>
					<Button
						kind="primary"
						icon={limit ? 'lock-closed-outline' : undefined}
						label="Create tournament"
						disabled={Boolean(lack)}
						onPress={create}
					/>
				</>
			}
		>
			<PlayerPicker
				chosenIds={playerIds}
				onToggle={toggle}
				header={
					<>
						<Field
							label="Tournament name"
							value={name}
							error={nameError}
							onChangeText={setTypedName}
							selectTextOnFocus
						/>
						<FormatPicker format={format} isLocked={limitOn} onChange={chooseFormat} />
						<EntrantsHeading
							count={playerIds.length}
							everyone={activePlayers(league.players)}
							onPick={setPickedIds}
						/>
					</>
				}
				footer={
					<>
						<Heading>Rules</Heading>
						<RulesPicker rules={rules} onChange={setRules} />
						{format === 'round_robin' && (
							<TieBreakPicker tieBreak={tieBreak} onChange={setTieBreak} />
						)}
					</>
				}
			/>
		</Screen>
	);
}
