import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { saveCheckIn } from '@/services/checkIn';
import { getHealthSourceStatus } from '@/services/sourceStatus';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';

import { createConnectedContext, listStoredValues, syncAfterWeeks } from './syncFixtures';

function createUnconnectedContext(weekCount = 12) {
	const history = createHealthHistory(Array(weekCount).fill({ steps: 6000, workouts: [30] }));
	return createTestContext({ history });
}

describe('connectHealthSource', () => {
	it('backfills twelve closed weeks of a longer history', async () => {
		const context = await createConnectedContext(Array(20).fill({ steps: 6000, sleep: 420 }));
		expect(await listStoredValues(context, 'sleep_minutes')).toEqual(Array(12).fill(420));
	});

	it('numbers versions from the first week with a value, empty weeks included', async () => {
		const context = await createConnectedContext([
			{ steps: [100] },
			{ steps: 6000 },
			{},
			{ steps: 6000 },
		]);
		expect(await listStoredVersions(context)).toMatchObject([
			{ weekId: '2026-W51', versionNumber: 1 },
			{ weekId: '2026-W52', versionNumber: 2 },
			{ weekId: '2026-W53', versionNumber: 3 },
		]);
	});

	it('reports progress after each read', async () => {
		const context = createUnconnectedContext();
		const readSamples = jest.spyOn(context.healthSource, 'readSamples');
		const ratios = [];
		await connectHealthSource(context, { onProgress: (ratio) => ratios.push(ratio) });
		const { calls } = readSamples.mock;
		expect(ratios).toEqual(calls.map((_, index) => (index + 1) / calls.length));
	});

	it.each([
		['denied', 'denied'],
		['empty', 'denied'],
		['unavailable', 'not_asked'],
		['update_required', 'not_asked'],
	])('returns %p and stores the state %p', async (mode, expectedState) => {
		const context = createUnconnectedContext();
		context.healthSource.setMode(mode);
		expect(await connectHealthSource(context)).toBe(mode);
		expect(await getHealthSourceStatus(context)).toMatchObject({ state: expectedState });
	});

	it.each(['failing', 'denied'])(
		'leaves the backfill to the next foreground after %p',
		async (mode) => {
			const context = createUnconnectedContext();
			context.healthSource.setMode(mode);
			await connectHealthSource(context);
			context.healthSource.setMode('available');
			await syncHealthData(context);
			expect(await listStoredVersions(context)).toHaveLength(12);
		},
	);

	it('backfills a type that was granted later', async () => {
		const context = createUnconnectedContext();
		context.healthSource.setRevokedMetrics(['workout_count', 'workout_minutes']);
		await connectHealthSource(context);
		context.healthSource.setRevokedMetrics([]);
		await connectHealthSource(context);
		expect(await listStoredValues(context, 'workout_count')).toEqual(Array(12).fill(1));
	});

	it('renumbers a version with answers when it adds earlier weeks', async () => {
		const context = createUnconnectedContext(5);
		context.clock.advanceDays(-7);
		await saveCheckIn(context, { weekId: '2026-W53', choices: { work: 4 } });
		await syncAfterWeeks(context, 1);
		await connectHealthSource(context);
		expect((await listStoredVersions(context)).at(-1)).toMatchObject({
			weekId: '2026-W53',
			versionNumber: 5,
			items: [{ subject: 'work', current: 4 }],
		});
	});
});
