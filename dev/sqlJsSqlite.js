import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

function selectRows(database, sql, parameters) {
	const statement = database.prepare(sql, parameters);
	try {
		const rows = [];
		while (statement.step()) rows.push(statement.getAsObject());
		return rows;
	} finally {
		statement.free();
	}
}

/**
 * Creates the `sqlite` dependency for Node: real SQLite, in memory, behind the part of
 * expo-sqlite's API that `db/` uses. The contents outlive a connection, like a file's.
 *
 * @param {Uint8Array} [fileBytes] - A database file to start from.
 */
export function createSqlJsSqlite(fileBytes) {
	let database = null;
	return {
		async openConnection() {
			const { Database } = await sqlJsPromise;
			database ??= new Database(fileBytes);
			return {
				execAsync: async (sql) => void database.exec(sql),
				async runAsync(sql, parameters) {
					database.run(sql, parameters);
				},
				getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
				getFirstAsync: async (sql, parameters) => selectRows(database, sql, parameters)[0] ?? null,
				closeAsync: async () => {},
			};
		},
		async deleteDatabase() {
			database?.close();
			database = null;
		},
		exportFile: () => database.export(),
	};
}
