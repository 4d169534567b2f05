import { compactFiles, migrateSchema, recreateSchema } from '@/db/schema';
import { runInTransaction } from '@/db/transaction';
import { AppError } from '@/lib/errors';
import { createTaskQueue } from '@/lib/taskQueue';

const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
`;

async function openMigratedConnection(sqlite) {
	let connection;
	try {
		connection = await sqlite.openConnection();
		await migrateSchema(connection);
		await connection.execAsync(CONNECTION_PRAGMAS);
		return connection;
	} catch (error) {
		await connection?.closeAsync();
		if (error instanceof AppError) throw error;
		throw new AppError('database_unopenable', `Opening the database failed: ${error.message}`);
	}
}

/**
 * Creates the only gateway to SQLite. Tasks receive the connection and run one at a time, so a
 * task must not await another task. The first task opens and migrates the database; if that
 * fails, the next task tries again.
 */
export function createDatabase(sqlite) {
	const enqueueTask = createTaskQueue();
	let connection = null;

	function runQueries(task) {
		return enqueueTask(async () => {
			connection ??= await openMigratedConnection(sqlite);
			return task(connection);
		});
	}

	async function closeAndDeleteFile() {
		await connection?.closeAsync();
		connection = null;
		await sqlite.deleteDatabase();
	}

	return {
		runQueries,
		runTransaction: (task) => runQueries(() => runInTransaction(connection, task)),
		eraseContents: () => runQueries(recreateSchema),
		compactFiles: () => runQueries(compactFiles),
		deleteFile: () => enqueueTask(closeAndDeleteFile),
	};
}
