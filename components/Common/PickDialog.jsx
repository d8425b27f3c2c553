import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { searchByName } from '../../helpers/text/index.js';
import useDialog from '../../hooks/useDialog.js';
import { colors } from '../../theme/index.js';
import Dialog from './Dialog.jsx';
import Icon from './Icon.jsx';
import List from './List.jsx';
import Row from './Row.jsx';
import SearchField from './SearchField.jsx';
import Text from './Text.jsx';

/** Picks one of `items`, each `{ id, name, detail }`. */
export default function PickDialog({ items, currentId, onPick, ...dialogProps }) {
	const { close } = useDialog();
	const [query, setQuery] = useState('');

	function pick(id) {
		close();
		onPick(id);
	}

	return (
		<Dialog holdsList {...dialogProps}>
			<SearchField label="Search" among={items.length} query={query} onChange={setQuery} />
			<List
				data={searchByName(items, query)}
				keyExtractor={({ id }) => String(id)}
				contentStyle={styles.list}
				empty={query && <Text tone="quiet">Nothing has that name.</Text>}
				renderItem={({ item: { id, name, detail } }) => (
					<Row
						title={name}
						detail={detail}
						highlighted={id === currentId}
						right={id === currentId && <Icon name="checkmark" color={colors.ball} />}
						onPress={() => pick(id)}
					/>
				)}
			/>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	list: { paddingHorizontal: 0, paddingVertical: 0 },
});
