import { createClub } from '../../../test/leagues/createClub.js';
import {
	abandonMatch,
	canDeletePlayer,
	deletePlayer,
	renamePlayer,
	setArchived,
} from '../index.js';

test("a rename may change only the case, but not take another's name", () => {
	const club = createClub(['ann', 'Bo']);
	const playerId = club.id('ann');
	club.apply(renamePlayer, { playerId, name: 'Ann' });
	expect(club.nameOf(playerId)).toBe('Ann');
	expect(() => club.apply(renamePlayer, { playerId, name: 'BO' })).toThrow(
		'already a player called Bo',
	);
});

test('a match or a place in a tournament blocks deletion; abandoned matches go with the player', () => {
	const names = ['Played', 'Live', 'Entered', 'Quit', 'Other'];
	const club = createClub(names);
	club.play(club.casual('Played', 'Other'));
	club.open(club.casual('Live', 'Other'));
	club.start('round_robin', { players: ['Entered', 'Other'] });
	club.apply(abandonMatch, { matchId: club.score(club.open(club.casual('Quit', 'Other')), 'A') });

	expect(names.filter((name) => canDeletePlayer(club.league, club.id(name)))).toEqual(['Quit']);
	expect(() => club.apply(deletePlayer, { playerId: club.id('Played') })).toThrow(
		'can only be archived',
	);
	club.apply(deletePlayer, { playerId: club.id('Quit') });
	expect(club.league.abandoned).toEqual([]);
});

test('an archived player keeps their fixtures, starts nothing new, and can come back', () => {
	const club = createClub(['Ann', 'Bo']);
	club.start('round_robin');
	club.apply(setArchived, { playerId: club.id('Ann'), archived: true });
	club.play(club.fixture('Ann', 'Bo'));
	expect(() => club.open(club.casual('Ann', 'Bo'))).toThrow('archived');

	club.apply(setArchived, { playerId: club.id('Ann'), archived: false });
	club.play(club.casual('Ann', 'Bo'));
	expect(club.player('Ann').wins).toBe(2);
});
