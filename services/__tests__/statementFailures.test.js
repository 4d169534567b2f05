import { parseBackup } from '@/lib/backup/parseBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { saveCheckIn } from '@/services/checkIn';
import { createServiceContext } from '@/services/serviceContext';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createBackupText } from '@/test/backupHelpers';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createSeededContext } from '@/test/createSeededContext';
import { createTestContext } from '@/test/createTestContext';
import { TEST_NOW } from '@/test/createTestDependencies';
import { dumpTables } from '@/test/dumpTables';
import { INJECTED_ERROR, interceptStatements } from '@/test/faultInjection';

const WEEK = { steps: 6000, workouts: [30] };

let backup;

const OPERATIONS = {
	sync: {
		prepareContext: ({ healthSource }) =>
			healthSource.setHistory(createHealthHistory([WEEK, { steps: 9000 }])),
		runOperation: syncHealthData,
	},
	lapse: {
		prepareContext({ clock, healthSource }) {
			clock.advanceDays(7);
			healthSource.setMode('lapsed');
		},
		runOperation: syncHealthData,
	},
	'week close': {
		prepareContext: ({ clock }) => clock.advanceDays(7),
		runOperation: syncHealthData,
	},
	'check-in': {
		runOperation: (context) =>
			saveCheckIn(context, { weekId: '2026-W53', choices: { work: 4, money: 2 } }),
	},
	restore: {
		runOperation: (context) => restoreBackup(context, { backup }),
	},
};

/** Omits the random ids of goals and moments, which differ between two restores. */
async function dumpComparableTables({ sqlite }) {
	const { goals, moments, ...tables } = await dumpTables(sqlite);
	const omitId = ({ id, ...row }) => row;
	return { ...tables, goals: goals.map(omitId), moments: moments.map(omitId) };
}

async function createPreparedContext({ prepareContext }) {
	const context = createTestContext({
		history: createHealthHistory([WEEK, WEEK, WEEK], '2027-W01'),
	});
	await connectHealthSource(context);
	prepareContext?.(context);
	return context;
}

/** Returns a context on the same database whose statement at `failureIndex` rejects once. */
async function injectFailure(context, failureIndex) {
	const faultyContext = createServiceContext(context);
	const counter = { statementCount: 0 };
	await faultyContext.database.runQueries((connection) => {
		interceptStatements(connection, () => {
			const statementIndex = counter.statementCount;
			counter.statementCount += 1;
			if (statementIndex === failureIndex) throw INJECTED_ERROR;
		});
	});
	return { faultyContext, counter };
}

beforeAll(async () => {
	backup = parseBackup(Buffer.from(await createBackupText(await createSeededContext())), TEST_NOW);
});

describe.each(Object.entries(OPERATIONS))('%s with a failure at each statement', (_, operation) => {
	const outcomes = [];
	let expectedTables;

	beforeAll(async () => {
		const { faultyContext: countedContext, counter } = await injectFailure(
			await createPreparedContext(operation),
			null,
		);
		await operation.runOperation(countedContext);
		expectedTables = await dumpComparableTables(countedContext);

		for (let failureIndex = 0; failureIndex < counter.statementCount; failureIndex++) {
			const { faultyContext } = await injectFailure(
				await createPreparedContext(operation),
				failureIndex,
			);
			const tablesBefore = await dumpComparableTables(faultyContext);
			const [{ status }] = await Promise.allSettled([operation.runOperation(faultyContext)]);
			const tablesAfterFailure = await dumpComparableTables(faultyContext);
			await operation.runOperation(faultyContext);
			const tablesAfterRetry = await dumpComparableTables(faultyContext);
			outcomes.push({ status, tablesBefore, tablesAfterFailure, tablesAfterRetry });
		}
	});

	it('changes the database without a failure', () => {
		expect(expectedTables).not.toEqual(outcomes[0].tablesBefore);
	});

	it('rejects', () => {
		expect(outcomes.filter(({ status }) => status !== 'rejected')).toEqual([]);
	});

	it('leaves the state from before', () => {
		for (const outcome of outcomes)
			expect(outcome.tablesAfterFailure).toEqual(outcome.tablesBefore);
	});

	it('gives the fault-free result on a retry', () => {
		for (const outcome of outcomes) expect(outcome.tablesAfterRetry).toEqual(expectedTables);
	});
});
