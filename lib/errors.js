/** An expected failure. Screens map `code` to user copy; `message` is for developers. */
export class AppError extends Error {
	/**
	 * @param {string} code - Stable snake_case identifier of the failure.
	 * @param {string} message - Technical description.
	 * @param {object} [details] - Serializable values that the user copy needs.
	 */
	constructor(code, message, details) {
		super(message);
		this.name = 'AppError';
		this.code = code;
		this.details = details;
	}
}
