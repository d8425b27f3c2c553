import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { callScore, namesIn } from '../../helpers/league/index.js';
import useLeague from '../../hooks/useLeague.js';

/** Has screen readers say the score and the server after each point. */
export default function Announcer({ match }) {
	const call = callScore(match, useLeague(namesIn));

	useEffect(() => {
		// iOS has no live regions.
		if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(call);
	}, [call]);

	return (
		<Text aria-live="polite" style={styles.unseen}>
			{call}
		</Text>
	);
}

const styles = StyleSheet.create({
	unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
