import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { namesIn } from '../../helpers/league/index.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import { space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import PairingRow from '../Common/PairingRow.jsx';
import ResultRow from '../Common/ResultRow.jsx';
import EnterResultButton from './EnterResultButton.jsx';

function FixtureRow({ fixture, rules, detail }) {
	const goTo = useGoTo();
	const nameOf = useLeague(namesIn);

	if (fixture.isBye) {
		return <Caption style={styles.bye}>{`Bye: ${nameOf(fixture.playerAId)}`}</Caption>;
	}
	if (fixture.winnerId) return <ResultRow match={fixture.match} />;
	if (!fixture.isPending) return <PairingRow pairing={fixture} detail="Not played" />;
	return (
		<PairingRow
			pairing={fixture}
			match={fixture.match}
			detail={detail}
			action={<EnterResultButton fixture={fixture} rules={rules} />}
			onPress={() => goTo.fixture(fixture)}
		/>
	);
}

export default memo(FixtureRow);

const styles = StyleSheet.create({
	bye: { marginBottom: space.gap, paddingHorizontal: 15 },
});
