function parseJsonObject(text) {
	try {
		const value = JSON.parse(text);
		return typeof value === 'object' && !Array.isArray(value) ? value : null;
	} catch {
		return null;
	}
}

/**
 * Parses a stored JSON object field by field, so that one invalid value discards no other.
 *
 * Absent fields are allowed, and fields that `schema` does not name are ignored.
 *
 * @param {string|null} text - Null when nothing is stored.
 * @param {import('zod/v3').AnyZodObject} schema
 * @returns {{fields: object, isValid: boolean}} The valid fields. `isValid` is false when `text`
 *   is not a JSON object, or has an invalid field.
 */
export function parsePersistedFields(text, schema) {
	const storedObject = text === null ? {} : parseJsonObject(text);
	if (storedObject === null) return { fields: {}, isValid: false };

	const storedNames = Object.keys(schema.shape).filter((name) => name in storedObject);
	const validEntries = storedNames
		.map((name) => [name, storedObject[name]])
		.filter(([name, value]) => schema.shape[name].safeParse(value).success);
	return {
		fields: Object.fromEntries(validEntries),
		isValid: validEntries.length === storedNames.length,
	};
}

/**
 * @param {object} previousState
 * @param {object} nextState
 * @param {import('zod/v3').AnyZodObject} schema - Names the compared fields, which are primitives.
 * @returns {object} The fields of `nextState` that differ from `previousState`.
 */
export function pickChangedFields(previousState, nextState, schema) {
	return Object.fromEntries(
		Object.keys(schema.shape)
			.filter((name) => nextState[name] !== previousState[name])
			.map((name) => [name, nextState[name]]),
	);
}
