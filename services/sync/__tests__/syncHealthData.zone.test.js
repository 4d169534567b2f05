import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { getHealthSourceStatus } from '@/services/sourceStatus';
import { cancelSync, syncHealthData } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { suspendCalls } from '@/test/faultInjection';

import { createConnectedContext, listStoredValues, syncAfterWeeks } from './syncFixtures';

const WEEK = { steps: 6000, workouts: [30] };
const WEEK_WITHOUT_WORKOUTS = { steps: 6000 };
const WORKOUT_METRICS = ['workout_count', 'workout_minutes'];

afterEach(() => jest.useRealTimers());

describe('syncHealthData', () => {
	it('leaves no gap after five weeks without a foreground', async () => {
		const context = await createConnectedContext(Array(8).fill(WEEK), 3);
		await syncAfterWeeks(context, 5);
		expect(await listStoredValues(context, 'steps')).toEqual(Array(8).fill(6000));
	});

	it('regenerates the report of a closed week whose data was revised', async () => {
		const context = await createConnectedContext([WEEK, WEEK]);
		context.healthSource.setHistory(createHealthHistory([WEEK, { ...WEEK, steps: 9000 }]));
		await syncHealthData(context);
		const [, version] = await listStoredVersions(context);
		expect(version.summary).toBe('You walked 3,000 more steps a day on average.');
	});

	it('keeps the value of a closed week that reads back with fewer days', async () => {
		const context = await createConnectedContext([WEEK]);
		context.healthSource.setHistory(createHealthHistory([{ steps: Array(6).fill(9000) }]));
		await syncHealthData(context);
		expect(await listStoredValues(context, 'steps')).toEqual([6000]);
	});

	it('counts zero workouts while workouts from before the range read back', async () => {
		const context = await createConnectedContext(
			[WEEK, ...Array(4).fill(WEEK_WITHOUT_WORKOUTS)],
			4,
		);
		await syncAfterWeeks(context, 1);
		expect(await listStoredValues(context, 'workout_count')).toEqual([1, 0, 0, 0, 0]);
	});

	it('lists workouts as missing when only that type is revoked', async () => {
		const context = await createConnectedContext(Array(4).fill(WEEK), 3);
		context.healthSource.setRevokedMetrics(WORKOUT_METRICS);
		await syncAfterWeeks(context, 1);
		const { items } = (await listStoredVersions(context)).at(-1);
		expect(items).toMatchObject([{ subject: 'workout_count', kind: 'missing' }]);
	});

	it('stays connected through weeks without data while earlier workouts read back', async () => {
		const context = await createConnectedContext([{ workouts: [30] }, {}, {}]);
		await syncHealthData(context);
		expect(await getHealthSourceStatus(context)).toMatchObject({ state: 'connected' });
	});

	it.each(['lapsed', 'empty', 'unavailable', 'update_required'])(
		'marks the source lapsed when it is %p',
		async (mode) => {
			const context = await createConnectedContext([WEEK]);
			context.healthSource.setMode(mode);
			await syncHealthData(context);
			expect(await getHealthSourceStatus(context)).toMatchObject({ state: 'lapsed' });
		},
	);

	it('clears only the weeks since the last success in a lapse', async () => {
		const context = await createConnectedContext(Array(4).fill(WEEK), 2);
		context.healthSource.setMode('empty');
		await syncAfterWeeks(context, 2);
		expect(await listStoredValues(context, 'steps')).toEqual([6000, 6000, null, null]);
	});

	it('gives the reports of an uninterrupted history once a lapse ends', async () => {
		const weeks = Array(6).fill(WEEK);
		const context = await createConnectedContext(weeks, 2);
		context.healthSource.setMode('empty');
		await syncAfterWeeks(context, 3);
		context.healthSource.setMode('available');
		await syncAfterWeeks(context, 1);
		const expectedVersions = await listStoredVersions(await createConnectedContext(weeks));
		expect(await listStoredVersions(context)).toEqual(expectedVersions);
	});

	it('keeps the source status when a read fails', async () => {
		const context = await createConnectedContext([WEEK]);
		const expectedStatus = await getHealthSourceStatus(context);
		context.healthSource.setMode('failing');
		await syncAfterWeeks(context, 1);
		expect(await getHealthSourceStatus(context)).toEqual(expectedStatus);
	});

	it('closes a week with the last good samples when a read fails', async () => {
		const context = await createConnectedContext([WEEK, WEEK], 1);
		context.healthSource.setMode('failing');
		await syncAfterWeeks(context, 1);
		expect(await listStoredValues(context, 'steps')).toEqual([6000, 6000]);
	});

	it('fails a read after 15 seconds', async () => {
		const context = await createConnectedContext([WEEK]);
		jest.useFakeTimers();
		suspendCalls(context.healthSource, 'readSamples');
		const syncPromise = syncHealthData(context);
		await jest.advanceTimersByTimeAsync(15_000);
		expect(await syncPromise).toBe('failed');
	});

	it('reopens no week when the clock moves back', async () => {
		const context = await createConnectedContext(Array(4).fill(WEEK));
		const expectedVersions = await listStoredVersions(context);
		await syncAfterWeeks(context, -1);
		expect(await listStoredVersions(context)).toEqual(expectedVersions);
	});

	it('shares one run between overlapping calls', async () => {
		const context = await createConnectedContext([WEEK]);
		const getStatus = jest.spyOn(context.healthSource, 'getStatus');
		await Promise.all([syncHealthData(context), syncHealthData(context)]);
		expect(getStatus).toHaveBeenCalledTimes(1);
	});

	it('closes a week that ends during a run', async () => {
		const context = await createConnectedContext([WEEK, WEEK], 1);
		await Promise.all([syncHealthData(context), syncAfterWeeks(context, 1)]);
		expect(await listStoredVersions(context)).toHaveLength(2);
	});
});

describe('cancelSync', () => {
	it('prevents a started run from writing', async () => {
		const context = await createConnectedContext([WEEK, WEEK], 1);
		const syncPromise = syncAfterWeeks(context, 1);
		cancelSync(context);
		await syncPromise;
		expect(await listStoredVersions(context)).toHaveLength(1);
	});
});
