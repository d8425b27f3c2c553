const PREFIX = 'edgeball:';

/**
 * The storage interface, over AsyncStorage:
 *
 * - `load(key)` gives the text saved under the key, or null
 * - `save(key, text)` replaces it whole or not at all, and rejects if it can't
 * - `clear(keysToKeep)` removes every other key
 */
export function createDeviceStorage(asyncStorage) {
	return {
		load: (key) => asyncStorage.getItem(PREFIX + key),
		save: (key, text) => asyncStorage.setItem(PREFIX + key, text),
		async clear(keysToKeep = []) {
			const kept = new Set(keysToKeep.map((key) => PREFIX + key));
			const keys = await asyncStorage.getAllKeys();
			const stale = keys.filter((key) => key.startsWith(PREFIX) && !kept.has(key));
			// Android rejects an empty list.
			if (stale.length > 0) await asyncStorage.multiRemove(stale);
		},
	};
}
