import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import useLeague from './useLeague.js';

/** What a screen is about: `find(league, id)`. Once that is gone, the screen leaves. */
export default function useSubject(find, id) {
	const navigation = useNavigation();
	const subject = useLeague((league) => find(league, id));
	const isGone = !subject;

	useFocusEffect(
		useCallback(() => {
			if (isGone) navigation.goBack();
		}, [isGone, navigation]),
	);

	return subject;
}
