import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export function createSqlite({ databaseName }) {
	return {
		openConnection: () => openDatabaseAsync(databaseName),
		/** Rejects while a connection is open, and when the database file does not exist. */
		deleteDatabase: () => deleteDatabaseAsync(databaseName),
	};
}
