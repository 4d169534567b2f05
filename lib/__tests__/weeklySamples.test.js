import { computeDailyValues } from '@/lib/dailyValues';
import { computeWeeklySamples } from '@/lib/weeklySamples';
import { createHealthHistory } from '@/test/createHealthHistory';

const READABLE_WORKOUTS = { readableMetrics: new Set(['workout_count']) };

function computeSample(metric, week, options) {
	const samples = computeWeeklySamples(computeDailyValues(createHealthHistory([week])), {
		weekId: '2026-W53',
		today: '2027-01-08',
		hasEarlierStepsOrSleep: true,
		readableMetrics: new Set(),
		...options,
	});
	return samples.find((sample) => sample.metric === metric);
}

describe('computeWeeklySamples', () => {
	it('averages steps over the days with data', () => {
		expect(computeSample('steps', { steps: [1000, null, 2000, 6000] })).toMatchObject({
			value: 3000,
			daysCovered: 3,
			dailyValues: [1000, null, 2000, 6000, null, null, null],
		});
	});

	it('gives no value with two days', () => {
		expect(computeSample('steps', { steps: [1000, 2000] })).toMatchObject({
			value: null,
			daysCovered: 2,
		});
	});

	it('prefers three days asleep to seven days in bed', () => {
		expect(computeSample('sleep_minutes', { sleep: [400, 400, 400], inBed: 480 })).toMatchObject({
			value: 400,
			sleepBasis: 'asleep',
		});
	});

	it('uses time in bed with two days asleep', () => {
		expect(computeSample('sleep_minutes', { sleep: [400, 400], inBed: 480 })).toMatchObject({
			value: 480,
			sleepBasis: 'in_bed',
		});
	});

	it('does not combine days of different sleep bases', () => {
		const week = { sleep: [400, 400], inBed: [null, null, 480, 480] };
		expect(computeSample('sleep_minutes', week)).toMatchObject({ value: null, daysCovered: 2 });
	});

	it('covers the days of a total by any metric', () => {
		const week = { steps: [5000], sleep: [null, 400], workouts: [null, null, 30, 45] };
		expect(computeSample('workout_minutes', week)).toMatchObject({
			value: 75,
			dailyValues: [0, 0, 30, 45, null, null, null],
		});
	});

	it('gives a readable total of 0 with seven covered days', () => {
		expect(computeSample('workout_count', { steps: 5000 }, READABLE_WORKOUTS).value).toBe(0);
	});

	it('gives no total of 0 with six covered days', () => {
		const week = { steps: Array(6).fill(5000) };
		expect(computeSample('workout_count', week, READABLE_WORKOUTS).value).toBeNull();
	});

	it('gives no total of 0 for a type that is not known to be readable', () => {
		expect(computeSample('mindful_minutes', { steps: 5000 }, READABLE_WORKOUTS).value).toBeNull();
	});

	it('covers every day of a closed week before the first steps or sleep', () => {
		const options = { hasEarlierStepsOrSleep: false };
		expect(computeSample('workout_count', { workouts: [30] }, options)).toMatchObject({
			value: 1,
			daysCovered: 7,
		});
	});

	it('covers only the elapsed days of an open week before the first steps or sleep', () => {
		const options = { hasEarlierStepsOrSleep: false, today: '2026-12-31' };
		expect(computeSample('workout_count', { workouts: [30] }, options).daysCovered).toBe(4);
	});

	it('covers only the day of a workout after earlier steps or sleep', () => {
		expect(computeSample('workout_count', { workouts: [30] })).toMatchObject({
			value: null,
			daysCovered: 1,
		});
	});
});
