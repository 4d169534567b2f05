import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';

import { healthConnectModule, SDK_STATUS } from './mockHealthConnect';
import { createAndroidSource, createInterval, readDailyValues, readRange } from './testSources';

const WEEK = ['2026-06-01', '2026-06-08'];
const DATES = ['2026-06-02', '2026-06-06'];
const RECORDS = {
	steps: DATES.map((date) => ({ ...createInterval(date, '09:00', '10:00'), count: 4000 })),
	workouts: DATES.map((date) => createInterval(date, '18:00', '18:30')),
};

beforeEach(() => {
	jest.useFakeTimers({ now: parseISO('2026-07-04T12:00') });
});

describe('getStatus', () => {
	it('returns denied when no type is granted', async () => {
		expect(await createAndroidSource({ grantedTypes: [] }).getStatus()).toBe('denied');
	});

	it('returns available when one type is granted', async () => {
		expect(await createAndroidSource({ grantedTypes: ['Steps'] }).getStatus()).toBe('available');
	});

	it('returns update_required when the provider is outdated', async () => {
		const source = createAndroidSource({ sdkStatus: SDK_STATUS.updateRequired });

		expect(await source.getStatus()).toBe('update_required');
	});

	it('initializes the client once', async () => {
		const source = createAndroidSource();

		await source.getStatus();
		await source.getStatus();

		expect(healthConnectModule.initialize).toHaveBeenCalledTimes(1);
	});

	it('retries a failed initialization', async () => {
		const source = createAndroidSource();
		healthConnectModule.initialize.mockRejectedValueOnce(new Error('Service not available'));
		await expect(source.getStatus()).rejects.toThrow('Service not available');

		expect(await source.getStatus()).toBe('available');
	});
});

describe('requestRead', () => {
	it('requests read access to four types and to history, and no write access', async () => {
		await createAndroidSource({ grantedTypes: [] }).requestRead();

		expect(healthConnectModule.requestPermission).toHaveBeenCalledWith([
			{ accessType: 'read', recordType: 'Steps' },
			{ accessType: 'read', recordType: 'SleepSession' },
			{ accessType: 'read', recordType: 'ExerciseSession' },
			{ accessType: 'read', recordType: 'MindfulnessSession' },
			{ accessType: 'read', recordType: 'ReadHealthDataHistory' },
		]);
	});

	it('returns available after a partial grant', async () => {
		const source = createAndroidSource({ grantedTypes: [], typesGrantedOnRequest: ['Steps'] });

		expect(await source.requestRead()).toBe('available');
	});

	it('returns denied after a refusal', async () => {
		const source = createAndroidSource({ grantedTypes: [], typesGrantedOnRequest: [] });

		expect(await source.requestRead()).toBe('denied');
	});

	it('returns update_required when the provider is outdated', async () => {
		const source = createAndroidSource({ sdkStatus: SDK_STATUS.updateRequired });

		expect(await source.requestRead()).toBe('update_required');
	});
});

describe('readSamples', () => {
	it('reads only the granted types', async () => {
		const source = createAndroidSource({ records: RECORDS, grantedTypes: ['Steps'] });

		const { steps, workoutCount } = await readDailyValues(source, ...WEEK);

		expect(Object.keys(steps).sort()).toEqual(DATES);
		expect(workoutCount).toEqual({});
	});

	it('returns the days after the history limit when earlier ranges are rejected', async () => {
		const source = createAndroidSource({
			records: RECORDS,
			historyLimit: parseISO('2026-06-04T12:00'),
			rejectsBeforeHistoryLimit: true,
		});

		const { steps, workoutCount } = await readDailyValues(source, ...WEEK);

		expect(steps).toEqual({ '2026-06-06': 4000 });
		expect(workoutCount).toEqual({ '2026-06-06': 1 });
	});

	describe('on the day 30 days ago', () => {
		const daySteps = { ...createInterval('2026-06-04', '08:00', '13:00'), count: 5000 };
		const records = { steps: [...RECORDS.steps, daySteps] };

		it('omits the steps that the history limit truncates', async () => {
			const source = createAndroidSource({ records, historyLimit: parseISO('2026-06-04T12:00') });

			expect((await readDailyValues(source, ...WEEK)).steps).toEqual({ '2026-06-06': 4000 });
		});

		it('returns the steps when history access is granted', async () => {
			const { steps } = await readDailyValues(createAndroidSource({ records }), ...WEEK);

			expect(steps['2026-06-04']).toBe(5000);
		});
	});

	it.each(['steps', 'workout_count'])(
		'rejects a read of %s when a permission error also affects the latest day',
		async (metric) => {
			const source = createAndroidSource({ records: RECORDS, errorCode: 'PERMISSION_ERROR' });

			await expect(readRange(source, metric, ...WEEK)).rejects.toThrow('PERMISSION_ERROR');
		},
	);

	it('counts a rest segment as active time', async () => {
		const rest = { ...createInterval('2026-06-02', '18:10', '18:15'), segmentType: 44 };
		const workouts = [{ ...createInterval('2026-06-02', '18:00', '18:30'), segments: [rest] }];
		const source = createAndroidSource({ records: { workouts } });

		expect(await readRange(source, 'workout_minutes', ...WEEK)).toMatchObject([{ minutes: 30 }]);
	});

	it('returns no interval for a session that is awake throughout', async () => {
		const session = createInterval('2026-06-02', '01:00', '02:00');
		const sleep = [{ ...session, stages: [{ ...session, stage: 1 }] }];
		const source = createAndroidSource({ records: { sleep } });

		expect(await readRange(source, 'sleep_minutes', ...WEEK)).toEqual([]);
	});
});

describe('openSettings', () => {
	it('opens the Health Connect settings', async () => {
		await createAndroidSource().openSettings();

		expect(healthConnectModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
	});

	it('opens the store page when the provider is outdated', async () => {
		await createAndroidSource({ sdkStatus: SDK_STATUS.updateRequired }).openSettings();

		expect(Linking.openURL).toHaveBeenCalledWith(
			'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
		);
	});
});
