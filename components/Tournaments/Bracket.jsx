import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { groupBy } from '../../helpers/common/index.js';
import {
	BRACKET_CELL,
	BRACKET_GUTTER,
	BRACKET_MARGIN,
	bracketPlace,
	bracketSize,
	crossesBand,
} from '../../helpers/drawing/index.js';
import { roundNameOf } from '../../helpers/tournaments/index.js';
import useFixtures from '../../hooks/useFixtures.js';
import useSize from '../../hooks/useSize.js';
import { layout, TOUCH_TARGET } from '../../theme/index.js';
import Text from '../Common/Text.jsx';
import BracketFixture from './BracketFixture.jsx';

// Only the fixtures near the view are drawn, and they are chosen anew after this much scrolling.
const STEP = 240;

export default function Bracket({ tournament }) {
	const fixtures = useFixtures(tournament);
	const [view, onLayout] = useSize();
	const [top, setTop] = useState(0);
	const across = useRef(null);
	const down = useRef(null);

	const rounds = [...groupBy(fixtures, ({ round }) => round).values()];
	const { width, height } = bracketSize(rounds.length);
	const nearby = fixtures.filter((fixture) =>
		crossesBand(fixture, top - STEP, top + view.height + 2 * STEP),
	);

	// The late rounds of a large bracket lie screens apart, so a round's name leads to it.
	function reveal(round) {
		const { left, middle } = bracketPlace(round.find(({ isPending }) => isPending) ?? round[0]);
		across.current.scrollTo({ x: Math.max(0, left - (view.width - BRACKET_CELL.width) / 2) });
		down.current.scrollTo({ y: Math.max(0, middle - (view.height - TOUCH_TARGET) / 2) });
	}

	return (
		<ScrollView
			ref={across}
			testID="bracket-rounds"
			horizontal
			onLayout={onLayout}
			contentContainerStyle={styles.centred}
		>
			<View style={{ width }}>
				<View style={styles.names}>
					{rounds.map((round) => (
						<TouchableRipple
							key={round[0].id}
							role="button"
							onPress={() => reveal(round)}
							style={styles.name}
						>
							<Text variant="heading" tone="quiet" maxFontSizeMultiplier={1.3}>
								{roundNameOf(tournament, round[0].id)}
							</Text>
						</TouchableRipple>
					))}
				</View>
				<ScrollView
					ref={down}
					nestedScrollEnabled
					scrollEventThrottle={16}
					onScroll={({ nativeEvent }) =>
						setTop(Math.floor(nativeEvent.contentOffset.y / STEP) * STEP)
					}
					style={layout.fill}
					contentContainerStyle={{ height }}
				>
					{nearby.map((fixture) => (
						<BracketFixture key={fixture.id} fixture={fixture} tournament={tournament} />
					))}
				</ScrollView>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	centred: { flexGrow: 1, justifyContent: 'center' },
	names: { flexDirection: 'row', gap: BRACKET_GUTTER, paddingHorizontal: BRACKET_MARGIN },
	name: {
		justifyContent: 'flex-end',
		width: BRACKET_CELL.width,
		height: TOUCH_TARGET,
		paddingBottom: 6,
	},
});
