import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Heading from '../components/Common/Heading.jsx';
import Option from '../components/Common/Option.jsx';
import { replaceLeague } from '../helpers/storage/index.js';
import { STORE_OUTCOMES } from '../test/standIns/createBilling.js';
import { space } from '../theme/index.js';
import WatchApp from '../WatchApp.js';
import { sampleLeague } from './sampleLeague.js';
import { billing, deviceStorage, loopback } from './standIns.js';

const FACE = 192;
const FACE_CORNERS = { round: FACE / 2, square: 28 };

const DEVICE_ACTIONS = {
	'Load sample league': () => replaceLeague(deviceStorage, sampleLeague()),
	'Restart app': () => {},
	Reinstall: () => deviceStorage.clear(),
	'Reinstall, never bought': () => Promise.all([deviceStorage.clear(), billing.forgetPurchase()]),
};

export default function Controls({ conditions, onCondition, relaunchAfter }) {
	const [face, setFace] = useState('round');

	const choices = (title, values, current, onChoose) => (
		<View>
			<Heading>{title}</Heading>
			<View role="radiogroup" aria-label={title} style={styles.options}>
				{values.map((value) => (
					<Option
						key={value}
						label={value}
						aria-label={`${title}: ${value}`}
						isChosen={value === current}
						onPress={() => onChoose(value)}
					/>
				))}
			</View>
		</View>
	);
	const condition = (title, name, values) =>
		choices(title, values, conditions[name], (value) => onCondition(name, value));

	return (
		<View style={styles.controls}>
			<View testID="watch" style={[styles.watch, { borderRadius: FACE_CORNERS[face] }]}>
				<WatchApp transport={loopback.watch} />
			</View>
			{condition('Watch', 'watch', ['in range', 'out of range'])}
			{choices('Face', Object.keys(FACE_CORNERS), face, setFace)}
			{condition('Store', 'store', STORE_OUTCOMES)}
			{condition('Saves', 'saves', ['work', 'fail'])}
			<Heading>Device</Heading>
			<View style={styles.options}>
				{Object.entries(DEVICE_ACTIONS).map(([label, action]) => (
					<Option key={label} role="button" label={label} onPress={() => relaunchAfter(action)} />
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	controls: { paddingHorizontal: space.page, paddingBottom: space.page },
	watch: { alignSelf: 'center', width: FACE, height: FACE, overflow: 'hidden' },
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
