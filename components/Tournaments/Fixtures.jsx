import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { namesIn } from '../../helpers/league/index.js';
import { searchByName } from '../../helpers/text/index.js';
import { roundNameOf } from '../../helpers/tournaments/index.js';
import useFixtures from '../../hooks/useFixtures.js';
import useLeague from '../../hooks/useLeague.js';
import EmptyState from '../Common/EmptyState.jsx';
import Heading from '../Common/Heading.jsx';
import List from '../Common/List.jsx';
import SearchField from '../Common/SearchField.jsx';
import FixtureRow from './FixtureRow.jsx';

/** A round robin's schedule. */
export default function Fixtures({ tournament }) {
	const { playerIds } = tournament;
	const fixtures = useFixtures(tournament);
	const nameOf = useLeague(namesIn);
	const [query, setQuery] = useState('');

	const shown = useMemo(() => {
		const entrants = playerIds.map((id) => ({ id, name: nameOf(id) }));
		const found = new Set(searchByName(entrants, query).map(({ id }) => id));
		return fixtures
			.filter(({ playerAId, playerBId }) => found.has(playerAId) || found.has(playerBId))
			.sort((one, other) => one.round - other.round || one.isBye - other.isBye);
	}, [fixtures, playerIds, nameOf, query]);

	return (
		<List
			data={shown}
			contentStyle={styles.list}
			header={<SearchField among={playerIds.length} query={query} onChange={setQuery} />}
			empty={<EmptyState icon="search-outline" title="Nobody here has that name" />}
			renderItem={({ item: fixture, index }) => (
				<>
					{fixture.round !== shown[index - 1]?.round && (
						<Heading>{roundNameOf(tournament, fixture.id)}</Heading>
					)}
					<FixtureRow fixture={fixture} rules={tournament.rules} />
				</>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingTop: 8 },
});
