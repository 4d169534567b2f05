/**
 * Splits a colour into its red, green and blue channels.
 *
 * @param {string} hexColor - In the form `#RRGGBB`.
 * @returns {number[]} Three integers from 0 to 255.
 */
export function parseHexColor(hexColor) {
	return hexColor.match(/[0-9a-f]{2}/gi).map((channel) => parseInt(channel, 16));
}
