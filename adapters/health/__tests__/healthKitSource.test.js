import { Linking } from 'react-native';

import { METRICS } from '@/constants/subjects';
import { healthKitModule, HK_ERROR } from './mockHealthKit';
import { createInterval, createIosSource, readRange } from './testSources';

function readWeek(source, metric) {
	return readRange(source, metric, '2026-06-01', '2026-06-08');
}

function readSleepWithValue(value) {
	const sleep = [{ ...createInterval('2026-06-02', '01:00', '02:00'), value }];
	return readWeek(createIosSource({ records: { sleep } }), 'sleep_minutes');
}

describe('requestRead', () => {
	it('requests read access to four types and no write access', async () => {
		await createIosSource().requestRead();

		expect(healthKitModule.initHealthKit).toHaveBeenCalledWith(
			{ permissions: { read: ['StepCount', 'SleepAnalysis', 'Workout', 'MindfulSession'] } },
			expect.any(Function),
		);
	});

	it('requests nothing on a device without HealthKit', async () => {
		await createIosSource({ isAvailable: false }).requestRead();

		expect(healthKitModule.initHealthKit).not.toHaveBeenCalled();
	});
});

describe('readSamples', () => {
	it.each([
		['INBED', 'in_bed'],
		['ASLEEP', 'asleep'],
		['CORE', 'asleep'],
		['DEEP', 'asleep'],
		['REM', 'asleep'],
	])('maps sleep value %s to stage %s', async (value, stage) => {
		expect(await readSleepWithValue(value)).toMatchObject([{ stage }]);
	});

	it.each(['AWAKE', 'UNKNOWN'])('drops sleep value %s', async (value) => {
		expect(await readSleepWithValue(value)).toEqual([]);
	});

	it.each(METRICS)('returns no %s while authorization is not determined', async (metric) => {
		const source = createIosSource({ errorCode: HK_ERROR.authorizationNotDetermined });

		expect(await readWeek(source, metric)).toEqual([]);
	});

	it('returns no steps when the statistics query reports no data', async () => {
		expect(await readWeek(createIosSource({ errorCode: HK_ERROR.noData }), 'steps')).toEqual([]);
	});

	it('names the method and the native code in an error', async () => {
		const source = createIosSource({ errorCode: HK_ERROR.databaseInaccessible });

		await expect(readWeek(source, 'sleep_minutes')).rejects.toThrow(
			'HealthKit getSleepSamples failed: ECOM.APPLE.HEALTHKIT6',
		);
	});
});

describe('openSettings', () => {
	it('opens the Health app', async () => {
		await createIosSource().openSettings();

		expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
	});
});
