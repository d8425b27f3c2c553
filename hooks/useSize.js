import { useCallback, useState } from 'react';
import { Dimensions } from 'react-native';

/** Gives a view's `[size, onLayout]`. Until it is measured, it is taken to fill the window. */
export default function useSize() {
	const [size, setSize] = useState(() => Dimensions.get('window'));

	const onLayout = useCallback(({ nativeEvent: { layout } }) => {
		const { width, height } = layout;
		// A hidden screen measures 0; keeping its size spares it a jump when it comes back.
		setSize((old) =>
			width === 0 || (width === old.width && height === old.height) ? old : { width, height },
		);
	}, []);

	return [size, onLayout];
}
