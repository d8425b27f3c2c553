import { StyleSheet } from 'react-native';
import useDialog from '../../hooks/useDialog.js';
import Option from '../Common/Option.jsx';
import PickDialog from '../Common/PickDialog.jsx';

export default function Filter({ noun, current, getItems, onPick }) {
	const dialog = useDialog();
	const title = `Filter by ${noun}`;
	const all = { id: null, name: `All ${noun}s` };
	const { id, name } = current ?? all;

	return (
		<Option
			role="button"
			icon="chevron-down"
			label={name}
			aria-label={`${title}: ${name}`}
			isChosen={Boolean(current)}
			lines={1}
			style={styles.filter}
			onPress={() =>
				dialog.open(
					<PickDialog title={title} items={[all, ...getItems()]} currentId={id} onPick={onPick} />,
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	filter: { flexGrow: 1, flexShrink: 1, minWidth: '41%' },
});
