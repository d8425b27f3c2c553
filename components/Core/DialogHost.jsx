import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { DialogContext } from '../../context/contexts.js';
import { layout } from '../../theme/index.js';
import Dialog from '../Common/Dialog.jsx';

/** Shows one dialog at a time over its children, which screen readers skip meanwhile. */
export default function DialogHost({ children }) {
	const [shown, open] = useState(null);

	const dialog = useMemo(() => {
		const close = () => open(null);

		function confirm({ title, message, action, onConfirm }) {
			function onPress() {
				close();
				onConfirm();
			}
			open(
				<Dialog
					title={title}
					message={message}
					action={{ kind: 'danger', label: action, onPress }}
				/>,
			);
		}

		const notify = ({ title, message }) =>
			open(<Dialog title={title} message={message} closeLabel="OK" />);

		return { open, close, confirm, notify };
	}, []);

	return (
		<DialogContext value={dialog}>
			<View style={layout.fill} aria-hidden={shown !== null} collapsable={false}>
				{children}
			</View>
			{shown}
		</DialogContext>
	);
}
