import { useEffect } from 'react';
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 160;

/** Grows its children to full size when it mounts and whenever `on` changes. They show at once. */
export default function Pop({ from, on, children }) {
	const isStill = useReducedMotion();
	const scale = useSharedValue(1);
	const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	useEffect(() => {
		if (isStill) return;
		scale.set(from);
		scale.set(withTiming(1, { duration: DURATION_MS }));
	}, [on, from, isStill, scale]);

	return <Animated.View style={style}>{children}</Animated.View>;
}
