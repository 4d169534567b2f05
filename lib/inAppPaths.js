// A second slash or a backslash after the first would make the rest a host name.
const IN_APP_PATH_PATTERN = /^\/(?!\/)[^\s\\]*$/;

/**
 * @param {unknown} value - A route parameter, which a deep link can set to anything.
 * @returns {boolean} Whether `value` is an absolute path without a scheme or a host.
 */
export function isInAppPath(value) {
	return typeof value === 'string' && IN_APP_PATH_PATTERN.test(value);
}
