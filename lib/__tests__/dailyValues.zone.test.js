import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

import { computeDailyValues } from '@/lib/dailyValues';

/** `start` and `end` are `ddTHH:mm` in June 2026. */
function createInterval(start, end, properties) {
	return { start: `2026-06-${start}`, end: `2026-06-${end}`, ...properties };
}

function createSleep(start, end, stage = 'asleep') {
	return createInterval(start, end, { stage });
}

function computeSeries(seriesName, samples) {
	return Object.fromEntries(computeDailyValues(samples)[seriesName]);
}

describe('computeDailyValues', () => {
	it.each([0, -5, NaN, Infinity, null])('treats a step count of %p as no data', (count) => {
		expect(computeSeries('steps', { steps: [{ date: '2026-06-01', count }] })).toEqual({});
	});

	it('counts a repeated step total once', () => {
		const steps = Array(2).fill({ date: '2026-06-01', count: 4200 });
		expect(computeSeries('steps', { steps })).toEqual({ '2026-06-01': 4200 });
	});

	it('joins sleep across a gap of 120 minutes without counting the gap', () => {
		const sleep = [createSleep('01T22:00', '01T23:00'), createSleep('02T01:00', '02T06:00')];
		expect(computeSeries('asleepMinutes', { sleep })).toEqual({ '2026-06-02': 360 });
	});

	it('splits sleep at a gap of 121 minutes', () => {
		const sleep = [createSleep('01T22:00', '01T23:00'), createSleep('02T01:01', '02T06:01')];
		expect(computeSeries('asleepMinutes', { sleep })).toEqual({
			'2026-06-01': 60,
			'2026-06-02': 300,
		});
	});

	it('adds a nap to its day', () => {
		const sleep = [createSleep('01T23:00', '02T06:00'), createSleep('02T14:00', '02T14:30')];
		expect(computeSeries('asleepMinutes', { sleep })).toEqual({ '2026-06-02': 450 });
	});

	it('excludes time in bed from time asleep', () => {
		const sleep = [
			createSleep('01T22:00', '02T07:00', 'in_bed'),
			createSleep('01T23:00', '02T06:00'),
		];
		expect(computeSeries('asleepMinutes', { sleep })).toEqual({ '2026-06-02': 420 });
	});

	it.each([
		['2026-10-24T23:00', '2026-10-25T07:00'],
		['2026-10-31T23:00', '2026-11-01T07:00'],
		['2026-09-26T23:00', '2026-09-27T07:00'],
	])('measures elapsed time from %s, a night on which some zones change DST', (start, end) => {
		const series = computeSeries('asleepMinutes', { sleep: [{ start, end, stage: 'asleep' }] });
		expect(Object.values(series)).toEqual([differenceInMinutes(parseISO(end), parseISO(start))]);
	});

	it.each([
		['an unparsable date', { start: 'yesterday', end: '2026-06-02T06:00', stage: 'asleep' }],
		['an absent date', { end: '2026-06-02T06:00', stage: 'asleep' }],
		['an end at its start', createSleep('02T06:00', '02T06:00')],
		['an end before its start', createSleep('02T06:00', '01T23:00')],
	])('drops an interval with %s', (_, sample) => {
		expect(computeSeries('asleepMinutes', { sleep: [sample] })).toEqual({});
	});

	it('keeps the duplicate workout with more active minutes', () => {
		const workouts = [
			createInterval('01T18:00', '01T19:00', { minutes: 40 }),
			createInterval('01T18:10', '01T19:00', { minutes: 50 }),
		];
		expect(computeSeries('workoutMinutes', { workouts })).toEqual({ '2026-06-01': 50 });
	});

	it('keeps the earlier duplicate workout on a tie', () => {
		const workouts = [
			createInterval('02T00:05', '02T01:00', { minutes: 50 }),
			createInterval('01T23:55', '02T01:00', { minutes: 50 }),
		];
		expect(computeSeries('workoutCount', { workouts })).toEqual({ '2026-06-01': 1 });
	});

	it('keeps two workouts that overlap by exactly half of the shorter one', () => {
		const workouts = [
			createInterval('01T18:00', '01T19:00', { minutes: 60 }),
			createInterval('01T18:45', '01T19:15', { minutes: 30 }),
		];
		expect(computeSeries('workoutCount', { workouts })).toEqual({ '2026-06-01': 2 });
	});

	it('dates merged mindful intervals by their start', () => {
		const mindful = [
			createInterval('01T23:50', '02T00:05'),
			createInterval('02T00:00', '02T00:10'),
		];
		expect(computeSeries('mindfulMinutes', { mindful })).toEqual({ '2026-06-01': 20 });
	});
});
