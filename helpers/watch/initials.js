// A character with its accents, its skin tone, or the other half of its flag.
const LETTER = /\p{Regional_Indicator}{2}|\S(?:[\p{M}\p{Emoji_Modifier}]|\u200D\S)*/gu;

const lettersOf = (text) => text.match(LETTER) ?? [];

const initialOf = (word) => (lettersOf(word)[0] ?? '').toUpperCase();

function initialsOf(name) {
	const [first, ...others] = name.split(' ');
	return initialOf(first) + initialOf(others.at(-1) ?? '');
}

/** Initials for two names. Equal ones gain the first letter in which the names differ. */
export function distinctInitials(names) {
	const initials = names.map(initialsOf);
	if (initials[0] !== initials[1]) return initials;

	const [a, b] = names.map((name) => lettersOf(name.toLowerCase()));
	const at = (a.length > b.length ? a : b).findIndex((_, index) => a[index] !== b[index]);
	const marks = at < 0 ? ['1', '2'] : [a[at] ?? '', b[at] ?? ''];
	return initials.map((letters, index) => letters + marks[index]);
}
