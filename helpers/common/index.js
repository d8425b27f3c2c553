/** Remembers a result for as long as the immutable object it came from lives. */
export function memoize(derive) {
	const results = new WeakMap();
	return (source) => {
		if (!results.has(source)) results.set(source, derive(source));
		return results.get(source);
	};
}

export const range = (length) => Array.from({ length }, (_, index) => index);

export const newestFirst = (list) => list.slice().reverse();

export const replaceById = (list, item) => list.map((old) => (old.id === item.id ? item : old));

export const removeById = (list, id) => list.filter((item) => item.id !== id);

export function groupBy(list, keyOf) {
	const groups = new Map();
	for (const item of list) {
		const key = keyOf(item);
		const group = groups.get(key);
		if (group) group.push(item);
		else groups.set(key, [item]);
	}
	return groups;
}
