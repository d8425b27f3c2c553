import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/index.js';

const NARROWEST_BUTTON = 108;

/** Buttons of equal width, side by side. They stack when large text leaves them no room. */
export default function ButtonRow({ style, children }) {
	const { fontScale } = useWindowDimensions();
	const cell = { flexGrow: 1, flexBasis: NARROWEST_BUTTON * fontScale ** 2, maxWidth: '100%' };

	return (
		<View style={[styles.row, style]}>
			{Children.map(children, (button) => button && <View style={cell}>{button}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
});
