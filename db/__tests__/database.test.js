import { upsertAnswers } from '@/db/areaAnswers';
import { createDatabase } from '@/db/database';
import { insertMoments, listMoments } from '@/db/moments';
import { insertWeeks } from '@/db/weeks';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { INJECTED_ERROR, rejectNextCall } from '@/test/faultInjection';

const MOMENT = { title: 'Moved', date: '2026-06-01', createdAt: '2026-06-01T12:00:00.000Z' };
const ANSWER = {
	weekId: '2026-W23',
	area: 'work',
	value: 3,
	notApplicable: false,
	answeredAt: MOMENT.createdAt,
};

function storeMoment(database, moment = MOMENT) {
	return database.runTransaction((connection) => insertMoments(connection, [moment]));
}

describe('createDatabase', () => {
	let sqlite;
	let database;

	beforeEach(() => {
		sqlite = createSqlJsSqlite();
		database = createDatabase(sqlite);
	});

	it('keeps the contents when it is opened again', async () => {
		await storeMoment(database);
		expect(await createDatabase(sqlite).runQueries(listMoments)).toMatchObject([MOMENT]);
	});

	it('rolls back a transaction whose task rejects', async () => {
		const transaction = database.runTransaction(async (connection) => {
			await insertMoments(connection, [MOMENT]);
			throw INJECTED_ERROR;
		});
		await expect(transaction).rejects.toThrow(INJECTED_ERROR);
		expect(await database.runQueries(listMoments)).toEqual([]);
	});

	it('runs a query after the transaction that was started before it', async () => {
		const [, moments] = await Promise.all([
			storeMoment(database),
			database.runQueries(listMoments),
		]);
		expect(moments).toHaveLength(1);
	});

	it.each(["'); DROP TABLE moments; --", '{"a": [1]}', '007', 'سفر "✈️"\\\n'])(
		'stores %j as text',
		async (title) => {
			await storeMoment(database, { ...MOMENT, title });
			expect(await database.runQueries(listMoments)).toMatchObject([{ title }]);
		},
	);

	it('rejects a date that does not exist', async () => {
		await expect(storeMoment(database, { ...MOMENT, date: '2026-02-30' })).rejects.toThrow('CHECK');
	});

	it('rejects an answer outside the scale', async () => {
		const transaction = database.runTransaction(async (connection) => {
			await insertWeeks(connection, [ANSWER.weekId], ANSWER.weekId);
			await upsertAnswers(connection, [{ ...ANSWER, value: 6 }]);
		});
		await expect(transaction).rejects.toThrow('CHECK');
	});

	it('rejects an answer whose week is not stored', async () => {
		const transaction = database.runTransaction((connection) =>
			upsertAnswers(connection, [ANSWER]),
		);
		await expect(transaction).rejects.toThrow('FOREIGN KEY');
	});

	it('rejects a database from a newer release', async () => {
		await (await sqlite.openConnection()).execAsync('PRAGMA user_version = 99');
		await expect(database.runQueries(listMoments)).rejects.toMatchObject({
			code: 'database_too_new',
		});
	});

	it('opens the database again after a failure to open it', async () => {
		rejectNextCall(sqlite, 'openConnection');
		await expect(database.runQueries(listMoments)).rejects.toMatchObject({
			code: 'database_unopenable',
		});
		expect(await database.runQueries(listMoments)).toEqual([]);
	});
});
