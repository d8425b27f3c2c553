import { EMPTY_LEAGUE, withHistory } from '../league/index.js';
import { decodeHead } from './head.js';
import { HEAD_KEY, MARK_KEY, NOTHING_STORED, PAGED_LISTS } from './layout.js';

async function readList(storage, entries, { decode }) {
	const pages = await Promise.all(
		entries.map(async ([key, length]) => {
			const text = await storage.load(key);
			if (text?.length !== length) throw new Error(`${key} is missing or cut off`);
			return { key, text, records: JSON.parse(text).map(decode) };
		}),
	);
	return { pages, records: [].concat(...pages.map(({ records }) => records)) };
}

/** Gives the league and what is `stored`, or throws. It writes nothing. */
export async function readLeague(storage) {
	const [head, mark] = await Promise.all([storage.load(HEAD_KEY), storage.load(MARK_KEY)]);
	if (head === null && mark === null) return { league: EMPTY_LEAGUE, stored: NOTHING_STORED };

	const { indexKey, nextKey, fields } = decodeHead(head);
	const index = { key: indexKey, text: await storage.load(indexKey) };
	const entries = JSON.parse(index.text);
	const lists = {};
	await Promise.all(
		PAGED_LISTS.map(async ([name, rows]) => {
			lists[name] = await readList(storage, entries[name], rows);
			fields[name] = lists[name].records;
		}),
	);
	return {
		league: withHistory(fields, fields.history),
		stored: { lists, index, nextKey, isMarked: mark !== null },
	};
}
