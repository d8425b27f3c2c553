import { refuseIf } from './Refusal.js';

export const FREE_TOURNAMENTS = 3;
export const FREE_PLAYERS = 2;
export const FREE_FORMAT = 'round_robin';

export const hasFullVersion = (league) => league.entitlement.fullVersion;

/** The free limit that such a tournament would pass, as a sentence, or null. */
export function limitMet(league, { format = FREE_FORMAT, playerIds = [] } = {}) {
	if (hasFullVersion(league)) return null;
	if (league.tournamentsCreated >= FREE_TOURNAMENTS) {
		return `You have used the ${FREE_TOURNAMENTS} tournaments of the free version.`;
	}
	if (format !== FREE_FORMAT) return 'Knockout and king of the hill need the full version.';
	if (playerIds.length > FREE_PLAYERS) {
		return `The free version allows ${FREE_PLAYERS} players in a tournament.`;
	}
	return null;
}

export function unlockFullVersion(league, { token, now }) {
	refuseIf(typeof token !== 'string' || !token, 'The store gave no proof of purchase.');
	const verifiedAt = new Date(now).toISOString();
	return { ...league, entitlement: { fullVersion: true, purchaseToken: token, verifiedAt } };
}
