/** Runs `task(connection)` in a transaction that is rolled back when the task rejects. */
export async function runInTransaction(connection, task) {
	await connection.execAsync('BEGIN IMMEDIATE');
	try {
		const result = await task(connection);
		await connection.execAsync('COMMIT');
		return result;
	} catch (error) {
		// After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK rejects.
		await connection.execAsync('ROLLBACK').catch(() => {});
		throw error;
	}
}
