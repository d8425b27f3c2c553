import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
	describeResult,
	enterResult,
	namesIn,
	withEnteredSets,
} from '../../helpers/league/index.js';
import { playerIdsOf, readSetScores } from '../../helpers/scoring/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import Button from './Button.jsx';
import Caption from './Caption.jsx';
import Dialog from './Dialog.jsx';
import Field from './Field.jsx';
import Text from './Text.jsx';
import WalkoverDialog from './WalkoverDialog.jsx';

/** `pairing` holds the two players' ids, the rules and, unless it is new and casual, which match it is. */
export default function EnterResultDialog({ pairing, replacesPoints, onSaved }) {
	const apply = useApply();
	const dialog = useDialog();
	const nameOf = useLeague(namesIn);
	// While the text is being typed, what it lacks is a hint. It is an error once Save is pressed.
	const [{ text, wasRefused }, setDraft] = useState({ text: '' });

	const [nameA, nameB] = playerIdsOf(pairing).map(nameOf);
	const { sets, error } = readSetScores(text, pairing.rules);
	const preview = sets && describeResult(withEnteredSets(pairing, sets), nameOf);

	function save() {
		if (error) return setDraft({ text, wasRefused: true });
		dialog.close();
		if (apply(enterResult, { ...pairing, sets })) onSaved?.();
	}

	return (
		<Dialog
			title="Enter result"
			message={`${nameA} vs ${nameB}, with ${nameA}'s points first.${replacesPoints ? ' It replaces the points scored so far.' : ''}`}
			action={{ label: 'Save', onPress: save }}
			hasDraft={text !== ''}
		>
			<Field
				label="Set scores"
				value={text}
				onChangeText={(typed) => setDraft({ text: typed })}
				onSubmitEditing={save}
				submitBehavior="submit"
				keyboardType="numbers-and-punctuation"
				autoFocus
			/>
			<View aria-live="polite" style={styles.preview}>
				{preview && (
					<Text variant="strong" tone="win">
						{preview.headline}
					</Text>
				)}
				<Caption tone={wasRefused ? 'loss' : 'quiet'}>{error ?? preview.sets}</Caption>
			</View>
			{pairing.tournamentId && (
				<Button
					icon="walk-outline"
					label="Walkover"
					onPress={() => dialog.open(<WalkoverDialog pairing={pairing} />)}
				/>
			)}
		</Dialog>
	);
}

const styles = StyleSheet.create({
	preview: { minHeight: 38, gap: 2 },
});
