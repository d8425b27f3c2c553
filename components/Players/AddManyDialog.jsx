import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addPlayers } from '../../helpers/league/index.js';
import { readNameList } from '../../helpers/players/index.js';
import { formatCount } from '../../helpers/text/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useLeague from '../../hooks/useLeague.js';
import Caption from '../Common/Caption.jsx';
import Dialog from '../Common/Dialog.jsx';
import Field from '../Common/Field.jsx';

export default function AddManyDialog() {
	const apply = useApply();
	const { close } = useDialog();
	const players = useLeague((league) => league.players);
	const [text, setText] = useState('');
	const { names = [], known = [], repeated = [], error } = readNameList(text, players);

	const preview = [
		{ title: formatCount(names.length, 'new player'), list: names, tone: 'text' },
		{ title: 'Already here', list: known },
		{ title: 'Listed twice', list: repeated },
	].filter(({ list }) => list.length > 0);

	function add() {
		close();
		apply(addPlayers, { names });
	}

	return (
		<Dialog
			title="Add many players"
			message="Paste names, one per line or separated by commas."
			action={{ label: 'Add', disabled: names.length === 0, onPress: add }}
			hasDraft={text !== ''}
		>
			<Field
				label="Names"
				value={text}
				error={error}
				onChangeText={setText}
				autoCapitalize="words"
				multiline
				autoFocus
				style={styles.names}
			/>
			<View aria-live="polite" style={styles.preview}>
				{preview.map(({ title, list, tone = 'quiet' }) => (
					<Caption
						key={title}
						tone={tone}
						numberOfLines={6}
					>{`${title}: ${list.join(', ')}`}</Caption>
				))}
			</View>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	names: { height: 130 },
	preview: { minHeight: 36, gap: 6 },
});
