import { createClub } from '../leagues/createClub.js';
import { storeLeague } from '../leagues/storeLeague.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { withFaults } from '../standIns/faultyStores.js';
import { launch, press, relaunch, score, sees, seesNo, startMatch, tap } from './phone.jsx';

const BANNER = "Couldn't save — free up space";
const HEAD = 'edgeball:head';

const storedPair = () => storeLeague(createClub(['Mira', 'Jonas']).league);

test('after a failed save, scoring goes on under a banner until a save catches up', async () => {
	let isFull = false;
	const device = withFaults(await storedPair(), () => isFull);
	await launch({ device });
	await startMatch();
	isFull = true;
	await tap('AA');
	sees(BANNER);
	await press('Back');
	sees(BANNER);
	await press(/^Mira vs Jonas/);

	isFull = false;
	await tap('B');
	seesNo(BANNER);
	await relaunch({ device });
	expect(score()).toBe('2–1');
});

test('unreadable data is not taken for a fresh install, and Retry opens it once it reads', async () => {
	const device = await storedPair();
	const head = device.items.get(HEAD);
	device.items.set(HEAD, head.slice(0, 20));
	await launch({ device });
	sees("Your data couldn't be read");
	device.items.set(HEAD, head);
	await press('Retry');
	sees('Ready to play');
});

test('data from a newer version is erased only after a confirmation', async () => {
	const device = createMemoryStore([[HEAD, '{"version":99}']]);
	await launch({ device });
	sees('Your data is from a newer Edgeball');
	await press('Start afresh');
	expect(device.items.get(HEAD)).toBe('{"version":99}');
	await press('Erase');
	sees('Add players to start');
});

test('deleting all data says what it keeps, and leaves no screen of the old league', async () => {
	const club = createClub(['Mira', 'Jonas']);
	club.start('round_robin');
	club.play(club.fixture('Mira', 'Jonas'));
	await launch({ league: club.league });
	await press(/^Club night/);
	await press(/^Mira beat Jonas/);
	await press(/^Mira/);

	await press('Settings');
	await press('Delete all data');
	sees(/purchase of the full version and the count of tournaments created are kept/);
	await press('Delete');
	sees('Full version active');
	await press('Home');
	sees('Add players to start');
});
