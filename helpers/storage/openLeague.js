import { createStore } from '../league/index.js';
import { createWriter } from './createWriter.js';
import { NOTHING_STORED } from './layout.js';
import { readLeague } from './readLeague.js';

/** Gives a store that saves to the storage. Rejects, with nothing written, if it can't be read. */
export async function openLeague(storage) {
	const { league, stored } = await readLeague(storage);
	const writer = createWriter(storage, stored);
	// A kill in the middle of a save leaves pages that nothing leads to.
	if (stored !== NOTHING_STORED) await writer.tidy();
	return createStore(league, writer.write);
}

/** Discards whatever the storage holds, readable or not, for this league. */
export async function replaceLeague(storage, league) {
	await storage.clear();
	await createWriter(storage, NOTHING_STORED).write(league);
}
