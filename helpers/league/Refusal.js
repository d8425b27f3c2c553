/** Thrown by a change that the rules don't allow. Its message is written for the user. */
export class Refusal extends Error {}

export function refuseIf(condition, message) {
	if (condition) throw new Refusal(message);
}

/** Refuses with the fault that a check found, if it found one. */
export const refuseFor = (fault) => refuseIf(fault, fault);
