/** Returns every row of every table, by table name. */
export async function dumpTables(sqlite) {
	const connection = await sqlite.openConnection();
	const tables = await connection.getAllAsync(
		`SELECT name FROM sqlite_schema WHERE type = 'table'`,
	);
	const rowsByTable = {};
	for (const { name } of tables) {
		rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
	}
	return rowsByTable;
}

/** Returns the rows of all tables as one list. */
export async function dumpRows(sqlite) {
	return Object.values(await dumpTables(sqlite)).flat();
}
