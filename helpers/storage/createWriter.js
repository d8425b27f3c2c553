import { encodeHead } from './head.js';
import { HEAD_KEY, MARK_KEY, PAGED_LISTS } from './layout.js';
import { paginate } from './pages.js';

/** Writes leagues over what is `stored`, one call at a time, and only the parts that changed. */
export function createWriter(storage, stored) {
	let { lists, index, nextKey, isMarked } = stored;
	let isTidy = false;

	async function saveUnderFreshKey(text) {
		// Used up even if the write fails: a head that reported failure may still have landed.
		const key = `page-${nextKey++}`;
		isTidy = false;
		await storage.save(key, text);
		return key;
	}

	async function saveLists(league) {
		const saved = {};
		const entries = {};
		for (const [name, { encode }] of PAGED_LISTS) {
			const records = league[name];
			const old = lists[name];
			const pages =
				records === old?.records ? old.pages : paginate(records, old?.pages ?? [], encode);
			for (const page of pages) page.key ??= await saveUnderFreshKey(page.text);
			saved[name] = { records, pages };
			entries[name] = pages.map(({ key, text }) => [key, text.length]);
		}
		const text = JSON.stringify(entries);
		if (text !== index?.text) index = { key: await saveUnderFreshKey(text), text };
		lists = saved;
	}

	/** Removes the pages that the head no longer leads to. */
	async function tidy() {
		const pageKeys = Object.values(lists).flatMap(({ pages }) => pages.map(({ key }) => key));
		try {
			await storage.clear([HEAD_KEY, MARK_KEY, index.key, ...pageKeys]);
			if (!isMarked) await storage.save(MARK_KEY, 'true');
			isMarked = true;
			isTidy = true;
		} catch {
			// The league itself is safe, and the next write tries again.
		}
	}

	async function write(league) {
		if (PAGED_LISTS.some(([name]) => league[name] !== lists[name]?.records)) {
			await saveLists(league);
		}
		await storage.save(HEAD_KEY, encodeHead(league, { indexKey: index.key, nextKey }));
		if (!isTidy) await tidy();
	}

	return { write, tidy };
}
