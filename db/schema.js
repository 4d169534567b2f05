import { INITIAL_SCHEMA } from '@/db/migrations/001-initial-schema';
import { runInTransaction } from '@/db/transaction';
import { AppError } from '@/lib/errors';

/** Append only: `PRAGMA user_version` is the count of applied migrations. */
const MIGRATIONS = [INITIAL_SCHEMA];

async function applyMigrations(connection, schemaVersion) {
	for (const sql of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(sql);
	await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Applies the pending migrations. A database from a newer release is rejected unchanged. */
export async function migrateSchema(connection) {
	const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
	if (schemaVersion > MIGRATIONS.length) {
		throw new AppError(
			'database_too_new',
			`user_version is ${schemaVersion}; the latest known migration is ${MIGRATIONS.length}`,
		);
	}
	if (schemaVersion < MIGRATIONS.length) {
		await runInTransaction(connection, () => applyMigrations(connection, schemaVersion));
	}
}

/** Drops and recreates every table in one transaction. */
export async function recreateSchema(connection) {
	await runInTransaction(connection, async () => {
		// Reverse creation order drops each table before the tables that it references.
		const tables = await connection.getAllAsync(
			`SELECT name FROM sqlite_schema
			WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC`,
		);
		for (const { name } of tables) await connection.execAsync(`DROP TABLE ${name}`);
		await applyMigrations(connection, 0);
	});
}

/** Rewrites the database file and empties the WAL file, so that neither holds a deleted value. */
export async function compactFiles(connection) {
	await connection.execAsync('VACUUM');
	await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
