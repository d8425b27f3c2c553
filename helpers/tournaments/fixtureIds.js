/** A fixture's id is its place in the tournament: the round, from 1, and the slot, from 0. */
export const fixtureIdAt = (round, slot) => `${round}.${slot}`;

export function placeOf(fixtureId) {
	const dot = fixtureId.indexOf('.');
	return { round: Number(fixtureId.slice(0, dot)), slot: Number(fixtureId.slice(dot + 1)) };
}
