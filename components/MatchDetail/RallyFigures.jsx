import { StyleSheet, View } from 'react-native';
import { rallyFigures, SIDES } from '../../helpers/scoring/index.js';
import { colors, layout } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Heading from '../Common/Heading.jsx';
import Text from '../Common/Text.jsx';

const share = ({ won, played }) => `${won} of ${played}`;

const LINES = {
	'Won on serve': ({ serve }) => share(serve),
	'Won on receive': ({ receive }) => share(receive),
	'Longest run': ({ longestRun }) => longestRun,
};

export default function RallyFigures({ rallies, names }) {
	const figures = SIDES.map((side) => rallyFigures(rallies, side));

	return (
		<>
			<Heading>Points</Heading>
			<View style={layout.card}>
				<View accessible style={styles.line}>
					<View style={styles.label} />
					{SIDES.map((side, index) => (
						<Caption key={side} centered numberOfLines={2} style={layout.fill}>
							{names[index]}
						</Caption>
					))}
				</View>
				{Object.entries(LINES).map(([label, valueOf]) => (
					<View key={label} accessible style={[styles.line, styles.ruled]}>
						<Text style={styles.label}>{label}</Text>
						{SIDES.map((side, index) => (
							<Text key={side} variant="strong" centered style={layout.fill}>
								{valueOf(figures[index])}
							</Text>
						))}
					</View>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4,
		paddingVertical: 10,
		paddingHorizontal: 14,
	},
	ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
	label: { flex: 1.5 },
});
