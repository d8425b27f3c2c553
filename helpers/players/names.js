import { comparable, readName, tidyText } from '../text/index.js';

const MAX_NAME_LENGTH = 30;
const MAX_NAMES_AT_ONCE = 500;

const SEPARATOR = /[\n\r\t\u2028\u2029,;，、،]/;
const LIST_MARK = /^(?:[(#]?\d+(?: ?[.):]+| ?[-–—] |$)|#\d+ |[-–—*•·◦▪]+) ?/;
const BARE_NUMBER = /^\d+ /;
const QUOTED = /^["“]([^"“”]*)["”]$/;

/** Gives `{ name }`, tidied, or `{ error }`. `others` are the players it must differ from. */
export function readPlayerName(text, others) {
	const wanted = comparable(text);
	const namesake = others.find(({ name }) => comparable(name) === wanted);
	if (!namesake) return readName(text, MAX_NAME_LENGTH);
	const who = namesake.archived ? 'an archived player' : 'a player';
	return { error: `There is already ${who} called ${namesake.name}.` };
}

function splitNames(text) {
	const entries = text
		.split(SEPARATOR)
		.map((entry) => tidyText(entry).replace(QUOTED, '$1').replace(LIST_MARK, ''))
		.filter(comparable);
	// One "50 Cent" is a name; a number before every name is a list.
	const isNumbered = entries.length > 1 && entries.every((entry) => BARE_NUMBER.test(entry));
	return isNumbered ? entries.map((entry) => entry.replace(BARE_NUMBER, '')) : entries;
}

/** Sorts names into new ones, `known` players and `repeated` entries, or gives `{ error }`. */
export function sortNames(entries, players) {
	if (entries.length > MAX_NAMES_AT_ONCE) {
		return {
			error: `That is ${entries.length} names. Add ${MAX_NAMES_AT_ONCE} at most at a time.`,
		};
	}
	const sorted = { names: [], known: [], repeated: [] };
	const groupOf = new Map(players.map(({ name }) => [comparable(name), sorted.known]));
	for (const entry of entries) {
		const { name, error } = readName(entry, MAX_NAME_LENGTH);
		if (error) return { error: `“${[...entry].slice(0, MAX_NAME_LENGTH).join('')}…”: ${error}` };

		const group = groupOf.get(comparable(name)) ?? sorted.names;
		if (group === sorted.names) groupOf.set(comparable(name), sorted.repeated);
		if (!group.includes(name)) group.push(name);
	}
	return sorted;
}

/** Reads pasted names: one a line or separated by commas, numbered or not. */
export const readNameList = (text, players) => sortNames(splitNames(text), players);
