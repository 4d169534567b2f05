import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';

import { healthConnectModule } from './mockHealthConnect';
import {
	createAndroidSource,
	createInterval,
	createIosSource,
	readDailyValues,
	readRange,
	SOURCE_FIXTURES,
} from './testSources';

const RANGE = ['2026-06-01', '2026-06-15'];

function createNight(startTime, endTime) {
	return { start: `2026-06-02T${startTime}`, end: `2026-06-03T${endTime}` };
}

describe.each(SOURCE_FIXTURES)('daily values from %s', (_name, createFixture) => {
	function readRecords(records) {
		return readDailyValues(createFixture(records).source, ...RANGE);
	}

	it('does not sum the steps of a phone and a watch', async () => {
		const hour = createInterval('2026-06-02', '09:00', '10:00');

		const { steps } = await readRecords({
			steps: [
				{ ...hour, count: 4000, source: 'phone' },
				{ ...hour, count: 4200, source: 'watch' },
			],
		});

		expect(steps).toEqual({ '2026-06-02': 4200 });
	});

	it('does not sum the sleep of two sources', async () => {
		const { asleepMinutes } = await readRecords({
			sleep: [
				createNight('23:00', '06:00'),
				createNight('23:30', '03:00'),
				createInterval('2026-06-03', '03:00', '06:30'),
			],
		});

		expect(asleepMinutes).toEqual({ '2026-06-03': 450 });
	});

	it('counts a workout that is stored twice once', async () => {
		const workout = createInterval('2026-06-02', '18:00', '18:45');

		const { workoutCount, workoutMinutes } = await readRecords({
			workouts: [workout, workout, createInterval('2026-06-02', '19:00', '19:20')],
		});

		expect(workoutCount).toEqual({ '2026-06-02': 2 });
		expect(workoutMinutes).toEqual({ '2026-06-02': 65 });
	});

	it('excludes a pause from workout minutes', async () => {
		const pauses = [createInterval('2026-06-02', '10:20', '10:35')];

		const { workoutMinutes } = await readRecords({
			workouts: [{ ...createInterval('2026-06-02', '10:00', '11:00'), pauses }],
		});

		expect(workoutMinutes).toEqual({ '2026-06-02': 45 });
	});
});

describe('time in bed from HealthKit', () => {
	it('counts overlapping intervals once', async () => {
		const sleep = [
			{ ...createNight('22:30', '06:30'), value: 'INBED' },
			{ ...createNight('23:00', '06:00'), value: 'INBED' },
		];

		const { inBedMinutes } = await readDailyValues(
			createIosSource({ records: { sleep } }),
			...RANGE,
		);

		expect(inBedMinutes).toEqual({ '2026-06-03': 480 });
	});
});

describe('sleep stages from Health Connect', () => {
	async function readAsleepMinutes(stages) {
		const records = { sleep: [{ ...createNight('23:00', '07:00'), stages }] };
		return (await readDailyValues(createAndroidSource({ records }), ...RANGE)).asleepMinutes;
	}

	it('subtracts the awake, out-of-bed and awake-in-bed stages', async () => {
		const asleepMinutes = await readAsleepMinutes([
			{ ...createInterval('2026-06-03', '06:45', '07:00'), stage: 7 },
			{ ...createInterval('2026-06-02', '23:00', '23:20'), stage: 1 },
			{ ...createInterval('2026-06-03', '00:30', '02:00'), stage: 5 },
			{ ...createInterval('2026-06-03', '03:00', '03:10'), stage: 3 },
		]);

		expect(asleepMinutes).toEqual({ '2026-06-03': 435 });
	});

	it('counts the whole session when it has no stages', async () => {
		expect(await readAsleepMinutes([])).toEqual({ '2026-06-03': 480 });
	});
});

describe('pagination of Health Connect', () => {
	function createSessions(length) {
		return Array.from({ length }, (_, index) => {
			const start = addMinutes(parseISO('2026-06-02'), 10 * index);
			return { start: start.toISOString(), end: addMinutes(start, 5).toISOString() };
		});
	}

	it('reads every page', async () => {
		const source = createAndroidSource({ records: { mindful: createSessions(1001) } });

		expect(await readRange(source, 'mindful_minutes', ...RANGE)).toHaveLength(1001);
	});

	it('stops at an empty page token', async () => {
		const source = createAndroidSource({
			records: { mindful: createSessions(1) },
			lastPageToken: '',
		});

		await readRange(source, 'mindful_minutes', ...RANGE);

		expect(healthConnectModule.readRecords).toHaveBeenCalledTimes(1);
	});
});
