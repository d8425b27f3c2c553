import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '../../theme/index.js';

/** The box keeps the icon's room while its font loads. */
export default function Icon({ name, size = 20, color = colors.quiet }) {
	return (
		<View aria-hidden style={{ width: size, height: size }}>
			<Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
		</View>
	);
}
