import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import App from '../App.js';
import Caption from '../components/Common/Caption.jsx';
import { colors } from '../theme/index.js';
import Controls from './Controls.jsx';
import { appStorage, billing, FAIR_CONDITIONS, loopback, SET_CONDITION } from './standIns.js';

const WIDE_WINDOW = 900;

/** The app, with the stand-ins' controls beside or below it and never over it. */
export default function Workbench() {
	const { width, height } = useWindowDimensions();
	const [wantsOpen, setWantsOpen] = useState(null);
	const [isRunning, setRunning] = useState(true);
	const [launch, setLaunch] = useState(0);
	const [conditions, setConditions] = useState(FAIR_CONDITIONS);
	const isOpen = wantsOpen ?? width >= WIDE_WINDOW;
	const isBeside = isOpen && (width >= WIDE_WINDOW || width > height);

	function changeCondition(name, value) {
		SET_CONDITION[name](value);
		setConditions({ ...conditions, [name]: value });
	}

	async function relaunchAfter(changeDevice) {
		setRunning(false);
		await changeDevice();
		setLaunch(launch + 1);
		setRunning(true);
	}

	return (
		<SafeAreaProvider style={[styles.bench, isBeside && styles.beside]}>
			<View style={styles.app}>
				{isRunning && (
					<App
						key={launch}
						storage={appStorage}
						billing={billing}
						watchTransport={loopback.phone}
					/>
				)}
			</View>
			<SafeAreaView
				edges={isBeside ? ['top', 'right', 'bottom'] : ['bottom']}
				style={[styles.panel, isBeside ? styles.sidePanel : styles.bottomPanel]}
			>
				<Pressable
					role="button"
					aria-expanded={isOpen}
					onPress={() => setWantsOpen(!isOpen)}
					style={styles.handle}
				>
					<Caption centered>{isOpen ? 'Hide dev controls' : 'Show dev controls'}</Caption>
				</Pressable>
				{isOpen && (
					<ScrollView>
						<Controls
							conditions={conditions}
							onCondition={changeCondition}
							relaunchAfter={relaunchAfter}
						/>
					</ScrollView>
				)}
			</SafeAreaView>
		</SafeAreaProvider>
	);
}

const styles = StyleSheet.create({
	bench: { backgroundColor: colors.page },
	// The app's menus place themselves by the window, so they may reach over the panel.
	app: { flex: 1, zIndex: 1 },
	beside: { flexDirection: 'row' },
	panel: { backgroundColor: colors.hairline },
	sidePanel: { width: 320 },
	bottomPanel: { maxHeight: '45%' },
	handle: { padding: 5 },
});
