import { StyleSheet, View } from 'react-native';
import { digitSizeFor } from '../../helpers/drawing/index.js';
import { formatScore } from '../../helpers/text/index.js';
import { distinctInitials } from '../../helpers/watch/initials.js';
import useSize from '../../hooks/useSize.js';
import { colors } from '../../theme/index.js';
import WatchButton from './WatchButton.jsx';
import WatchSide from './WatchSide.jsx';
import WatchText from './WatchText.jsx';

function statusLine({ status, snapshot, refused }) {
	if (status === 'unreachable') return { text: 'Phone not connected', tone: 'loss' };
	if (status === 'waiting') return { text: 'Connecting…', tone: 'quiet' };
	if (!snapshot) return { text: 'Start a match on your phone', tone: 'text' };
	if (refused) return { text: 'Undo on your phone', tone: 'loss' };

	const { names, sets, setNo, finished } = snapshot;
	if (!finished) return { text: `SET ${setNo} · ${formatScore(sets)}`, tone: 'ball' };
	const winner = sets[0] > sets[1] ? 0 : 1;
	return {
		text: `${distinctInitials(names)[winner]} wins ${formatScore([sets[winner], sets[1 - winner]])}`,
		tone: 'win',
	};
}

/** Measured in hundredths of the face, and kept inside its circle, so it fits round and square alike. */
export default function WatchScoring({ status, snapshot, refused, onPoint, onUndo }) {
	const [{ width, height }, onLayout] = useSize();
	const unit = Math.min(width, height) / 100;
	const { text, tone } = statusLine({ status, snapshot, refused });
	const isReady = status === 'ready';

	return (
		<View style={[styles.face, { gap: 3 * unit }]} onLayout={onLayout}>
			<WatchText
				aria-live="polite"
				tone={tone}
				size={(snapshot ? 6 : 8.5) * unit}
				style={{ maxWidth: 76 * unit }}
			>
				{text}
			</WatchText>
			{snapshot && (
				<>
					<View style={[styles.sides, { gap: 3 * unit }]}>
						{['A', 'B'].map((side, index) => (
							<WatchSide
								key={side}
								side={side}
								name={snapshot.names[index]}
								initials={distinctInitials(snapshot.names)[index]}
								points={snapshot.points[index]}
								isServing={snapshot.server === side}
								unit={unit}
								digitSize={Math.min(21 * unit, digitSizeFor(snapshot.points, 35 * unit))}
								disabled={!isReady || snapshot.finished}
								onPress={() => onPoint(side)}
							/>
						))}
					</View>
					<WatchButton
						label="Undo"
						disabled={!isReady}
						onPress={onUndo}
						style={{ width: 36 * unit, height: 23 * unit, borderRadius: 12 * unit }}
					>
						<WatchText size={7.5 * unit}>Undo</WatchText>
					</WatchButton>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	face: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		// The circle is too narrow for the status line near its top.
		paddingTop: '6%',
		overflow: 'hidden',
		backgroundColor: colors.watchFace,
	},
	sides: { flexDirection: 'row' },
});
