import { createClub } from '../../../test/leagues/createClub.js';
import { deleteAllData, unlockFullVersion } from '../index.js';

const NAMES = ['Ann', 'Bo', 'Cy'];
const PAIR = { players: ['Ann', 'Bo'] };

test('the free limits hold in the rules, also after deleting all data', () => {
	const club = createClub(NAMES, { fullVersion: false });
	expect(() => club.start('knockout', PAIR)).toThrow('need the full version');
	expect(() => club.start('king_of_hill', PAIR)).toThrow('need the full version');
	expect(() => club.start('round_robin')).toThrow('allows 2 players');

	for (let count = 0; count < 3; count += 1) club.start('round_robin', PAIR);
	expect(() => club.start('round_robin', PAIR)).toThrow('used the 3 tournaments');
	club.apply(deleteAllData);
	expect(club.league).toMatchObject({ players: [], tournaments: [], tournamentsCreated: 3 });
});

test('deleting all data keeps the purchase', () => {
	expect(deleteAllData(createClub(NAMES).league).entitlement.fullVersion).toBe(true);
});

test.each([undefined, null, '', true])('%j is no token, and unlocks nothing', (token) => {
	expect(() => createClub([], { fullVersion: false }).apply(unlockFullVersion, { token })).toThrow(
		'no proof of purchase',
	);
});
