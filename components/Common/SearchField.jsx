import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import Field from './Field.jsx';

const LONG_LIST = 12;

/** Shows only for a list that is long enough to need it: one of `among` items. */
export default function SearchField({ label = 'Search players', among, query, onChange }) {
	if (among < LONG_LIST && !query) return null;
	return (
		<Field
			label={label}
			value={query}
			onChangeText={onChange}
			enterKeyHint="search"
			style={styles.search}
		/>
	);
}

const styles = StyleSheet.create({
	search: { height: 46, marginBottom: space.gap },
});
