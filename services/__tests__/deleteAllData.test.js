import { deleteAllData } from '@/services/deleteAllData';
import { syncHealthData } from '@/services/sync/syncHealthData';
import { createSeededContext } from '@/test/createSeededContext';
import { dumpRows, dumpTables } from '@/test/dumpTables';
import { INJECTED_ERROR, interceptStatements, rejectCalls } from '@/test/faultInjection';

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

function findSeededValuesInFile() {
	const fileBytes = Buffer.from(context.sqlite.exportFile());
	return SEEDED_VALUES.filter((value) => fileBytes.includes(value));
}

async function rejectStatement(sqlPrefix) {
	const connection = await context.database.runQueries((openConnection) => openConnection);
	interceptStatements(connection, (sql) => {
		if (sql.startsWith(sqlPrefix)) throw INJECTED_ERROR;
	});
}

async function getRemainingSteps() {
	const error = await deleteAllData(context).catch((rejection) => rejection);
	return error.details.remainingSteps;
}

describe('deleteAllData', () => {
	it('leaves no deleted value in the database file', async () => {
		expect(findSeededValuesInFile()).toEqual(SEEDED_VALUES);

		await deleteAllData(context);

		expect(findSeededValuesInFile()).toEqual([]);
	});

	it('prevents a sync in flight from writing', async () => {
		jest.useFakeTimers();
		context.healthSource.setMode('slow');
		const sync = syncHealthData(context);
		await jest.advanceTimersByTimeAsync(1);

		await deleteAllData(context);
		await Promise.all([sync, jest.runAllTimersAsync()]);

		expect(await dumpRows(context.sqlite)).toEqual([]);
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
		rejectCalls(context.notifications, 'cancelAll');

		await expect(deleteAllData(context)).rejects.toMatchObject({ code: 'deletion_incomplete' });

		expect(context.files.getGeneratedFiles()).toEqual([]);
	});
});
