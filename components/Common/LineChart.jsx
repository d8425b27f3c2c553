import { StyleSheet, View } from 'react-native';
import { plotLine } from '../../helpers/drawing/index.js';
import useSize from '../../hooks/useSize.js';
import { colors, layout } from '../../theme/index.js';
import Caption from './Caption.jsx';

const STROKE = 2;
const LABEL_HEIGHT = 14;

/** A line through `values` over a rule at `baseline`. `label` says the same in words. */
export default function LineChart({ values, baseline, height, label, formatValue = String }) {
	const [{ width }, onLayout] = useSize();
	const { segments, ticks, baselineY } = plotLine(values, {
		baseline,
		width,
		height,
		tickRoom: LABEL_HEIGHT,
	});

	return (
		<View accessible role="img" aria-label={label} style={[layout.card, styles.card]}>
			<View style={styles.axis}>
				{ticks.map(({ value, y }) => (
					<Caption
						key={value}
						allowFontScaling={false}
						style={[styles.tick, { top: y - LABEL_HEIGHT / 2 }]}
					>
						{formatValue(value)}
					</Caption>
				))}
			</View>
			<View style={[layout.fill, { height }]} onLayout={onLayout}>
				<View style={[styles.baseline, { top: baselineY }]} />
				{segments.map(({ x, y, length, angle }, index) => (
					<View
						key={index}
						style={[
							styles.segment,
							{
								width: length + STROKE,
								// Moved by a transform, which isn't rounded to pixels, so the joints are smooth.
								transform: [
									{ translateX: x - (length + STROKE) / 2 },
									{ translateY: y - STROKE / 2 },
									{ rotate: `${angle}rad` },
								],
							},
						]}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', paddingVertical: 20, paddingHorizontal: 14, overflow: 'hidden' },
	axis: { width: 36 },
	tick: { position: 'absolute', fontSize: 11, lineHeight: LABEL_HEIGHT },
	baseline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
	segment: {
		position: 'absolute',
		height: STROKE,
		borderRadius: STROKE / 2,
		backgroundColor: colors.ball,
	},
});
