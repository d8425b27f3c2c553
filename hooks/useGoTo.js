import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { openBoard } from '../helpers/league/index.js';
import useApply from './useApply.js';

/** The ways from a screen in a tab to the screens that every tab shares. */
export default function useGoTo() {
	const navigation = useNavigation();
	const apply = useApply();

	return useMemo(() => {
		// A screen that is already beneath is returned to, so links can't build an endless stack.
		const show = (name, params) => navigation.navigate(name, params, { pop: true });
		const match = (id) => show('MatchDetail', { id });

		/** Says whether the board opened. */
		function board(input) {
			// The second tap of a double tap finds this screen out of focus, and starts nothing.
			const isOpen = navigation.isFocused() && apply(openBoard, input);
			if (isOpen) navigation.navigate('Scoreboard');
			return isOpen;
		}

		return {
			board,
			match,
			player: (id) => show('PlayerDetail', { id }),
			tournament: (id) => show('Tournament', { id }),
			upgrade: (reason) => show('Upgrade', { reason }),
			fixture: ({ id, tournamentId, matchId, isPending }) =>
				isPending ? board({ tournamentId, fixtureId: id }) : match(matchId),
		};
	}, [navigation, apply]);
}
