import { createDeviceStorage, replaceLeague } from '../../helpers/storage/index.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';

/** A memory store that holds the league as the app would have saved it. */
export async function storeLeague(league) {
	const device = createMemoryStore();
	await replaceLeague(createDeviceStorage(device), league);
	return device;
}
