import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import Row from '../Common/Row.jsx';

/** The whole row is the switch, so the track is only a picture: a real one would be a second, smaller control. */
export default function SwitchRow({ title, detail, value, onChange }) {
	return (
		<Row
			title={title}
			detail={detail}
			role="switch"
			aria-checked={value}
			onPress={() => onChange(!value)}
			right={
				<View style={[styles.track, value && styles.trackOn]}>
					<View style={[styles.thumb, value && styles.thumbOn]} />
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	track: { width: 48, padding: 4, borderRadius: 14, backgroundColor: colors.outline },
	trackOn: { alignItems: 'flex-end', backgroundColor: colors.ball },
	thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.text },
	thumbOn: { backgroundColor: colors.onBall },
});
