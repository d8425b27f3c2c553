/** A fixture's id is its place in the tournament: the round, from 1, and the slot, from 0. */
export const fixtureIdAt = (round, slot) => `${round}.${slot}`;

export function placeOf(fixtureId) {
	const [round, slot] = fixtureId.split('.').map(Number);
	return { round, slot };
}
