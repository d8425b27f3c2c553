import { useMemo } from 'react';
import { fixturesOf } from '../helpers/tournaments/index.js';
import useLeague from './useLeague.js';

export default function useFixtures(tournament) {
	const live = useLeague((league) => league.live);
	return useMemo(() => fixturesOf(tournament, live), [tournament, live]);
}
