import { createDatabase } from '@/db/database';
import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { createFakeKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';

function createStorage(mode) {
	const storage = createFaultyStorage({
		sqlite: createSqlJsSqlite(),
		keyValueStorage: createFakeKeyValueStorage(),
	});
	storage.setMode(mode);
	return { ...storage, database: createDatabase(storage.sqlite) };
}

function selectGoals({ database }) {
	return database.runQueries((connection) => connection.getAllAsync('SELECT * FROM goals'));
}

function deleteGoals({ database }) {
	return database.runTransaction((connection) => connection.runAsync('DELETE FROM goals'));
}

describe('createFaultyStorage', () => {
	it.each([
		['unopenable', 'database_unopenable'],
		['newer_version', 'database_too_new'],
	])('makes the database reject in %s mode with %s', async (mode, code) => {
		await expect(selectGoals(createStorage(mode))).rejects.toMatchObject({ code });
	});

	it('opens the database and rejects the query in failing mode', async () => {
		await expect(selectGoals(createStorage('failing'))).rejects.toThrow(
			/^Dev storage mode is "failing"/,
		);
	});

	it('applies a new mode to an open connection', async () => {
		const storage = createStorage('working');
		await selectGoals(storage);

		storage.setMode('failing');

		await expect(selectGoals(storage)).rejects.toThrow('failing');
	});

	it('allows a read in failing_writes mode', async () => {
		expect(await selectGoals(createStorage('failing_writes'))).toEqual([]);
	});

	it('rejects a write in failing_writes mode', async () => {
		await expect(deleteGoals(createStorage('failing_writes'))).rejects.toThrow('failing_writes');
	});

	it('rejects getItem in unreadable_settings mode', async () => {
		const { keyValueStorage } = createStorage('unreadable_settings');

		await expect(keyValueStorage.getItem('persist:settings')).rejects.toThrow(
			'unreadable_settings',
		);
	});
});
