import { useState } from 'react';
import { byName } from '../../helpers/players/index.js';
import { searchByName } from '../../helpers/text/index.js';
import useDialog from '../../hooks/useDialog.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import Button from '../Common/Button.jsx';
import ButtonRow from '../Common/ButtonRow.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import List from '../Common/List.jsx';
import NameDialog from '../Common/NameDialog.jsx';
import Row from '../Common/Row.jsx';
import Screen from '../Common/Screen.jsx';
import SearchField from '../Common/SearchField.jsx';
import Text from '../Common/Text.jsx';
import AddManyDialog from './AddManyDialog.jsx';
import PlayerMenu from './PlayerMenu.jsx';

const NO_PLAYERS = {
	icon: 'people-outline',
	title: 'No players yet',
	hint: 'Add two to play a match. Everyone starts with a rating of 1000.',
};
const NONE_FOUND = {
	icon: 'search-outline',
	title: 'Nobody has that name',
	hint: 'Try fewer letters, or add them.',
};

export default function PlayersScreen() {
	const dialog = useDialog();
	const goTo = useGoTo();
	const players = useLeague((league) => byName(league.players));
	const [query, setQuery] = useState('');
	const found = searchByName(players, query);

	return (
		<Screen
			title="Players"
			footer={
				<ButtonRow>
					<Button label="Add many" onPress={() => dialog.open(<AddManyDialog />)} />
					<Button kind="primary" label="Add player" onPress={() => dialog.open(<NameDialog />)} />
				</ButtonRow>
			}
		>
			<List
				header={<SearchField among={players.length} query={query} onChange={setQuery} />}
				empty={<EmptyState {...(query ? NONE_FOUND : NO_PLAYERS)} />}
				sections={[
					{ key: 'active', data: found.filter(({ archived }) => !archived) },
					{ key: 'archived', title: 'Archived', data: found.filter(({ archived }) => archived) },
				]}
				renderItem={({ item: player }) => (
					<Row
						title={<Text variant="strong">{player.name}</Text>}
						right={<Text tone="quiet">{player.rating}</Text>}
						action={<PlayerMenu player={player} label={`More for ${player.name}`} />}
						onPress={() => goTo.player(player.id)}
					/>
				)}
			/>
		</Screen>
	);
}
