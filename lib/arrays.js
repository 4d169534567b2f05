/**
 * @template Item
 * @param {Item[]} items
 * @param {number} batchSize
 * @returns {Item[][]} Consecutive batches; the last one may be shorter.
 */
export function splitIntoBatches(items, batchSize) {
	return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
		items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
	);
}

/**
 * @param {Array<number|null>} values
 * @returns {number[]}
 */
export function omitNulls(values) {
	return values.filter((value) => value !== null);
}
