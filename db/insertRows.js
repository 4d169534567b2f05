/**
 * Inserts rows with one statement. They are bound as one JSON parameter, so a call costs one
 * round trip to the native module whatever the row count.
 *
 * @param {object} connection
 * @param {string} table - A constant, never user input.
 * @param {object[]} rows - Objects with the same keys, which are column names.
 * @param {'ABORT'|'REPLACE'} [conflictResolution]
 */
export async function insertRows(connection, table, rows, conflictResolution = 'ABORT') {
	if (rows.length === 0) return;
	const columns = Object.keys(rows[0]);
	const expressions = columns.map((_, index) => `row.value ->> ${index}`);
	await connection.runAsync(
		`INSERT OR ${conflictResolution} INTO ${table} (${columns.join(', ')})
		SELECT ${expressions.join(', ')} FROM json_each(?) AS row`,
		[JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
	);
}
