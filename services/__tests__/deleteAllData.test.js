import initSqlJs from 'sql.js';

import { deleteAllData } from '@/services/deleteAllData';
import { syncHealthData } from '@/services/sync/syncHealthData';
import { createSeededContext } from '@/test/backupHelpers';
import { dumpTables } from '@/test/dumpTables';

/** A moment, a note, a week id and the date of a timestamp. */
const SEEDED_VALUES = [
	'Started a new job',
	'First week in the new office',
	'2026-W53',
	'2027-01-0',
];

let context;

beforeEach(async () => {
	context = { ...(await createSeededContext()), removePersistedUserState: jest.fn() };
});

afterEach(() => {
	jest.useRealTimers();
});

/** Returns the bytes of the database file, from the sql.js object behind the connection. */
async function readDatabaseFile() {
	const { Database } = await initSqlJs();
	const exec = jest.spyOn(Database.prototype, 'exec');
	await context.database.runQueries((connection) => connection.execAsync('SELECT 1'));
	const [database] = exec.mock.contexts;
	exec.mockRestore();
	return Buffer.from(database.export());
}

async function findSeededValuesInFile() {
	const fileBytes = await readDatabaseFile();
	return SEEDED_VALUES.filter((value) => fileBytes.includes(value));
}

async function rejectStatement(sqlPrefix) {
	const connection = await context.database.runQueries((openConnection) => openConnection);
	const { execAsync } = connection;
	connection.execAsync = (sql) =>
		sql.startsWith(sqlPrefix) ? Promise.reject(new Error('SQLITE_FULL')) : execAsync(sql);
}

async function getRemainingSteps() {
	const error = await deleteAllData(context).catch((rejection) => rejection);
	return error.details.remainingSteps;
}

describe('deleteAllData', () => {
	it('starts from a database file that holds the seeded values', async () => {
		expect(await findSeededValuesInFile()).toEqual(SEEDED_VALUES);
	});

	it('leaves no deleted value in the database file', async () => {
		await deleteAllData(context);

		expect(await findSeededValuesInFile()).toEqual([]);
	});

	it('prevents a sync in flight from writing', async () => {
		jest.useFakeTimers();
		context.healthSource.setMode('slow');
		const sync = syncHealthData(context);
		await jest.advanceTimersByTimeAsync(1);

		await deleteAllData(context);
		await Promise.all([sync, jest.runAllTimersAsync()]);

		expect(Object.values(await dumpTables(context.sqlite)).flat()).toEqual([]);
	});

	it('keeps every row when one table fails to drop', async () => {
		const expectedTables = await dumpTables(context.sqlite);
		await rejectStatement('DROP TABLE weeks');

		await expect(deleteAllData(context)).rejects.toMatchObject({ code: 'deletion_incomplete' });

		expect(await dumpTables(context.sqlite)).toEqual(expectedTables);
	});

	it.each(['VACUUM', 'PRAGMA wal_checkpoint'])('reports a failure of %s', async (sqlPrefix) => {
		await rejectStatement(sqlPrefix);

		expect(await getRemainingSteps()).toEqual(['databaseFiles', 'settings']);
	});

	it('deletes the generated files although cancelling notifications fails', async () => {
		await context.files.shareTextFile({ fileName: 'weekdiff.csv', text: '1' });
		jest.spyOn(context.notifications, 'cancelAll').mockRejectedValue(new Error('Injected failure'));

		await expect(deleteAllData(context)).rejects.toMatchObject({ code: 'deletion_incomplete' });

		expect(context.files.getGeneratedFiles()).toEqual([]);
	});
});
