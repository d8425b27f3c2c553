import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { layout } from '../../theme/index.js';
import IconButton from './IconButton.jsx';

/** Each item is `{ title, icon, onPress }`; false ones are left out. */
export default function OverflowMenu({ label = 'More', items }) {
	const [isOpen, setOpen] = useState(false);

	// Paper's menu closes on Android's back button, but lets the press go on to close the screen.
	useEffect(() => {
		if (!isOpen || Platform.OS !== 'android') return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			setOpen(false);
			return true;
		});
		return () => subscription.remove();
	}, [isOpen]);

	const offered = items.filter(Boolean);
	if (offered.length === 0) return null;

	// A closed Menu would still animate and take the focus as it mounts, in every row of a list.
	const button = (
		<IconButton icon="ellipsis-vertical" label={label} onPress={() => setOpen(true)} />
	);
	if (!isOpen) return button;

	function choose({ onPress }) {
		setOpen(false);
		onPress();
	}

	return (
		<Menu visible onDismiss={() => setOpen(false)} anchor={button} contentStyle={layout.card}>
			<View role="menu" aria-label={label}>
				{offered.map((item) => (
					<Menu.Item
						key={item.title}
						title={item.title}
						leadingIcon={item.icon}
						onPress={() => choose(item)}
					/>
				))}
			</View>
		</Menu>
	);
}
