/** The part of AsyncStorage that the app uses, in memory. `items` is there to look into. */
export function createMemoryStore(entries = []) {
	const items = new Map(entries);
	return {
		items,
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, text) => void items.set(key, text),
		getAllKeys: async () => [...items.keys()],
		multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
	};
}
