const MB = 1024 * 1024;

export const byteLength = (text) => new TextEncoder().encode(text).length;

/** Asks `fails(key, text)` before each single write or removal; a removal has no text. */
export function withFaults(store, fails) {
	function check(key, text) {
		if (fails(key, text)) throw new Error('database or disk is full');
	}
	return {
		getItem: (key) => store.getItem(key),
		getAllKeys: () => store.getAllKeys(),
		async setItem(key, text) {
			check(key, text);
			await store.setItem(key, text);
		},
		async multiRemove(keys) {
			for (const key of keys) {
				check(key);
				await store.multiRemove([key]);
			}
		},
	};
}

/** A memory store as on Android: capped in all, and unable to read back a value over 2 MB. */
export function withAndroidLimits(store, capInMb = 6) {
	function isOverCap(key, text) {
		if (text === undefined) return false;
		const texts = [...new Map(store.items).set(key, text).values()];
		return texts.reduce((sum, each) => sum + byteLength(each), 0) > capInMb * MB;
	}
	return {
		...withFaults(store, isOverCap),
		async getItem(key) {
			const text = await store.getItem(key);
			if (text && byteLength(text) > 2 * MB) {
				throw new Error('Row too big to fit into CursorWindow');
			}
			return text;
		},
	};
}
