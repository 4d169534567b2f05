import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { parseBackup } from '@/lib/backup/parseBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createBackupText } from '@/test/backupHelpers';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';
import { TEST_NOW } from '@/test/createTestDependencies';

const BACKUP_WEEK_ID = '2027-W01';
const WEEK = { steps: 8000, workouts: [30, 30, 30] };

/** Backs up `oldWeeks` on Friday of the last one, then restores and connects on a new phone. */
async function moveToNewPhone({ oldWeeks, newHistory, elapsedDayCount = 0 }) {
	const oldContext = createTestContext({ history: createHealthHistory(oldWeeks, BACKUP_WEEK_ID) });
	await connectHealthSource(oldContext);
	const backup = parseBackup(Buffer.from(await createBackupText(oldContext)), TEST_NOW);

	const context = createTestContext({ history: newHistory });
	context.clock.advanceDays(elapsedDayCount);
	await restoreBackup(context, { backup });
	await connectHealthSource(context);
	return context;
}

async function listValues(context, metric) {
	return (await listStoredVersions(context)).map(({ values }) => values[metric]);
}

describe('synchronization after a restore', () => {
	it('joins the days of both phones in the week of the backup', async () => {
		const weekend = { steps: [null, null, null, null, 150, 1000, 1000] };
		const context = await moveToNewPhone({
			oldWeeks: [WEEK],
			newHistory: createHealthHistory([weekend], BACKUP_WEEK_ID),
		});
		context.clock.advanceDays(3);

		await syncHealthData(context);

		expect(await listStoredVersions(context)).toMatchObject([
			{ values: { steps: 6000, workout_count: 3 } },
		]);
	});

	it('keeps the restored days through a lapse in the week of the backup', async () => {
		const newHistory = createHealthHistory(
			[{ steps: [null, null, null, null, 150] }],
			BACKUP_WEEK_ID,
		);
		const context = await moveToNewPhone({ oldWeeks: [WEEK], newHistory });
		context.healthSource.setMode('lapsed');
		context.clock.advanceDays(3);

		await syncHealthData(context);

		expect(await listValues(context, 'steps')).toEqual([8000]);
	});

	it('does not count restored time in bed as time asleep', async () => {
		const newHistory = createHealthHistory([{ sleep: [null, null, 400] }], BACKUP_WEEK_ID);
		const context = await moveToNewPhone({
			oldWeeks: [{ ...WEEK, inBed: [500, 500] }],
			newHistory,
			elapsedDayCount: 3,
		});

		expect(await listValues(context, 'sleep_minutes')).toEqual([null]);
	});

	it('keeps restored workouts that the new health store lacks', async () => {
		const newHistory = createHealthHistory([
			{ steps: 8000, workouts: [30] },
			{ steps: 8000 },
			{ steps: 8000 },
		]);
		const context = await moveToNewPhone({ oldWeeks: Array(4).fill(WEEK), newHistory });

		expect(await listValues(context, 'workout_count')).toEqual([3, 3, 3]);
	});

	it('reads every week since a backup that is older than the backfill', async () => {
		const newHistory = createHealthHistory(Array(20).fill(WEEK), '2027-W20');
		const context = await moveToNewPhone({ oldWeeks: [WEEK], newHistory, elapsedDayCount: 140 });

		expect(await listValues(context, 'steps')).toEqual(Array(20).fill(8000));
	});

	it('excludes the partly counted day of the backup from the mean', async () => {
		const context = await moveToNewPhone({
			oldWeeks: [{ steps: [8000, 8000, 8000, 8000, 200] }],
			elapsedDayCount: 7,
		});

		expect(await listValues(context, 'steps')).toEqual([8000]);
	});
});
