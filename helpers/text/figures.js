export const formatScore = ([a, b]) => `${a}–${b}`;

export const formatSets = (sets) => sets.map(formatScore).join(', ');

export const formatRecord = ({ wins, losses }) => formatScore([wins, losses]);

export const formatSigned = (number) => (number > 0 ? `+${number}` : `${number}`.replace('-', '−'));

export function formatStreak(streak) {
	if (streak === 0) return '–';
	return streak > 0 ? `W${streak}` : `L${-streak}`;
}

export function formatOrdinal(number) {
	const isTeen = Math.floor(number / 10) % 10 === 1;
	return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export function formatCount(count, noun) {
	if (count === 1) return `1 ${noun}`;
	return `${count} ${noun}${noun.endsWith('ch') ? 'es' : 's'}`;
}

const NAMES_SPELLED_OUT = 6;

/** "Mira, Jonas and Wen"; a long list ends in "and 12 others". */
export function formatNames(names) {
	if (names.length < 2) return names.join('');
	const first = names.slice(0, Math.min(names.length, NAMES_SPELLED_OUT) - 1);
	const rest = names.length - first.length;
	return `${first.join(', ')} and ${rest === 1 ? names.at(-1) : `${rest} others`}`;
}
