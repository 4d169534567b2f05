const UINT32_RANGE = 2 ** 32;

/** Creates a deterministic generator (Mulberry32). Each `streamId` gives another sequence. */
export function createSeededRandom(seed, streamId) {
	let state = Math.imul(seed, 0x85ebca6b) ^ Math.imul(streamId, 0x9e3779b1);

	/** Returns a number from 0 (inclusive) to 1 (exclusive). */
	function getFraction() {
		state = (state + 0x6d2b79f5) | 0;
		let bits = Math.imul(state ^ (state >>> 15), state | 1);
		bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
		return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
	}

	/** Returns `value`, changed by at most the fraction `maxDeviation` of itself. */
	function addNoise(value, maxDeviation) {
		return value * (1 + maxDeviation * (2 * getFraction() - 1));
	}

	return { getFraction, addNoise };
}
