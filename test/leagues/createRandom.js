/** A seeded stand-in for Math.random: the Lehmer generator with Park and Miller's constants. */
export function createRandom(seed) {
	const modulus = 2 ** 31 - 1;
	let state = (seed * 1_000_003) % modulus || 1;
	return () => {
		state = (state * 48_271) % modulus;
		return state / modulus;
	};
}
