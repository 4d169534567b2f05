const FLOATING_POINT_TOLERANCE = 1e-9;

/**
 * Compares inclusively, so that rounding error cannot reject a value exactly at its threshold.
 *
 * @param {number} value
 * @param {number} threshold
 * @returns {boolean}
 */
export function meetsThreshold(value, threshold) {
	return value >= threshold - FLOATING_POINT_TOLERANCE;
}
