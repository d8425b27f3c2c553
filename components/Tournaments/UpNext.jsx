import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { matchesLeft, roundNameOf, upNext } from '../../helpers/tournaments/index.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import List from '../Common/List.jsx';
import FixtureRow from './FixtureRow.jsx';

const ALL_PLAYED = {
	icon: 'checkmark',
	title: 'Everything is played',
	hint: 'Finish the tournament to crown its champion.',
};
const NOBODY_FREE = {
	icon: 'hourglass-outline',
	title: 'No pair is free',
	hint: 'Fixtures appear here as matches in progress end.',
};

export default function UpNext({ tournament }) {
	const live = useLeague((league) => league.live);
	const history = useLeague((league) => league.history);
	const fixtures = useMemo(() => upNext(tournament, live, history), [tournament, live, history]);

	return (
		<List
			data={fixtures}
			header={
				fixtures.length > 0 && (
					<Caption style={styles.order}>
						Both players are free. The longest rested come first.
					</Caption>
				)
			}
			empty={<EmptyState {...(matchesLeft(tournament) === 0 ? ALL_PLAYED : NOBODY_FREE)} />}
			renderItem={({ item }) => (
				<FixtureRow
					fixture={item}
					rules={tournament.rules}
					detail={roundNameOf(tournament, item.id)}
				/>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	order: { marginBottom: space.gap },
});
