import { useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { layout } from '../../theme/index.js';
import IconButton from './IconButton.jsx';

/** Each item is `{ title, icon, onPress }`; false ones are left out. */
export default function OverflowMenu({ label = 'More', items }) {
	const [isOpen, setOpen] = useState(false);
	const offered = items.filter(Boolean);
	if (offered.length === 0) return null;

	function choose({ onPress }) {
		setOpen(false);
		onPress();
	}

	return (
		<Menu
			visible={isOpen}
			onDismiss={() => setOpen(false)}
			anchor={<IconButton icon="ellipsis-vertical" label={label} onPress={() => setOpen(true)} />}
			contentStyle={layout.card}
		>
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
