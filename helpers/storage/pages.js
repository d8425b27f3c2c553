// Large enough that iOS gives a full page a file of its own, small enough to rewrite in a blink.
const PAGE_LENGTH = 32_000;

const holdsRecordsAt = (page, records, start) =>
	page.records.every((record, offset) => record === records[start + offset]);

function fillPages(records, encode) {
	const pages = [];
	let length = Infinity;
	for (const record of records) {
		const row = JSON.stringify(encode(record));
		if (length + row.length > PAGE_LENGTH) {
			pages.push({ records: [], rows: [] });
			length = 0;
		}
		pages.at(-1).records.push(record);
		pages.at(-1).rows.push(row);
		length += row.length + 1;
	}
	return pages.map((page) => ({ records: page.records, text: `[${page.rows.join(',')}]` }));
}

/**
 * Lays a list out in pages of `{ key, text, records }`, keeping each old page that still holds.
 * A page that has to be written comes back without a key.
 */
export function paginate(records, oldPages, encode) {
	const oldPageStarting = new Map(oldPages.map((page) => [page.records[0], page]));
	const pages = [];
	let loose = [];

	function pageLooseRecords() {
		for (const page of fillPages(loose, encode)) {
			// A record may have changed only in what is derived, such as a player's rating.
			pages.push({ ...page, key: oldPages.find(({ text }) => text === page.text)?.key });
		}
		loose = [];
	}

	for (let start = 0; start < records.length;) {
		const page = oldPageStarting.get(records[start]);
		const end = start + page?.records.length;
		// The last page takes in new records; left alone, there would be a page for every match.
		const mustGrow = page === oldPages.at(-1) && end < records.length;
		if (page && !mustGrow && holdsRecordsAt(page, records, start)) {
			pageLooseRecords();
			pages.push(page);
			start = end;
		} else {
			loose.push(records[start]);
			start += 1;
		}
	}
	pageLooseRecords();
	return pages;
}
