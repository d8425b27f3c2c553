import useDialog from '../../hooks/useDialog.js';
import { layout } from '../../theme/index.js';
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
			style={layout.fill}
			onPress={() =>
				dialog.open(
					<PickDialog title={title} items={[all, ...getItems()]} currentId={id} onPick={onPick} />,
				)
			}
		/>
	);
}
