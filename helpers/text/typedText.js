// Marks that come along with pasted text. Joiners stay: emoji and several scripts need them.
const STRAY_MARKS = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const SPACES = /\p{White_Space}+/gu;

const collapseSpaces = (text) => text.replace(SPACES, ' ').trim();

export const tidyText = (text) =>
	collapseSpaces(collapseSpaces(text).replace(STRAY_MARKS, '')).normalize('NFC');

/** Equal for texts that read the same. Going through upper case folds ß into ss, and ς into σ. */
export const comparable = (text) =>
	tidyText(text.replace(INVISIBLE, '').toLowerCase().toUpperCase()).replace(/[‘’]/g, "'");

const searchable = (text) =>
	comparable(text)
		.normalize('NFD')
		.replace(/[\u0300-\u036F]/g, '');

/** The items whose name holds the query, whatever its case and accents. */
export function searchByName(items, query) {
	const wanted = searchable(query);
	return wanted ? items.filter(({ name }) => searchable(name).includes(wanted)) : items;
}

/** Gives `{ name }`, tidied, or `{ error }`. */
export function readName(text, maxLength) {
	const name = tidyText(text);
	const { length } = [...name];
	if (!comparable(name)) return { error: 'Enter a name.' };
	if (length > maxLength) {
		return { error: `A name can have ${maxLength} characters at most. This one has ${length}.` };
	}
	return { name };
}
