import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import useLeague from './useLeague.js';
import useServices from './useServices.js';

/** What a screen is about: `find(league, id)`. Once that is gone, the screen leaves. */
export default function useSubject(find, id) {
	const navigation = useNavigation();
	const { store } = useServices();

	useFocusEffect(
		useCallback(() => {
			function leaveIfGone() {
				if (navigation.isFocused() && !find(store.getLeague(), id)) navigation.goBack();
			}
			leaveIfGone();
			return store.subscribe(leaveIfGone);
		}, [navigation, store, find, id]),
	);

	return useLeague((league) => find(league, id));
}
