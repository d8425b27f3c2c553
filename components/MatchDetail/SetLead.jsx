import { StyleSheet, View } from 'react-native';
import { formatScore, formatSigned } from '../../helpers/text/index.js';
import { space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Heading from '../Common/Heading.jsx';
import LineChart from '../Common/LineChart.jsx';

/** A set's heading, and how the lead moved in it. */
export default function SetLead({ rallies, names: [nameA, nameB] }) {
	const { setNo, score } = rallies.at(-1);
	const leads = [0, ...rallies.map(({ score: [a, b] }) => a - b)];

	return (
		<View style={styles.set}>
			<Heading>{`Set ${setNo} · ${formatScore(score)}`}</Heading>
			<LineChart
				values={leads}
				baseline={0}
				height={56}
				formatValue={formatSigned}
				label={`Largest lead: ${nameA} ${Math.max(...leads)}, ${nameB} ${Math.abs(Math.min(...leads))}`}
			/>
			<Caption style={styles.key}>{`${nameA} leads above the line, ${nameB} below it.`}</Caption>
		</View>
	);
}

const styles = StyleSheet.create({
	set: { marginVertical: space.gap },
	key: { marginTop: 6 },
});
