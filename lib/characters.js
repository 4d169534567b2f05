/**
 * Counts Unicode code points, so that a character outside the Basic Multilingual Plane, such as
 * an emoji, counts once.
 *
 * @param {string} text
 * @returns {number}
 */
export function countCharacters(text) {
	return Array.from(text).length;
}
