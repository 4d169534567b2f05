import { parseISO } from 'date-fns/parseISO';

import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeHealthSource } from '@/dev/fakes/healthSource';

const FIRST_NIGHT = { start: '2026-05-31T23:00:00', end: '2026-06-01T07:00:00', stage: 'asleep' };
const HISTORY = {
	steps: [
		{ date: '2026-06-04', count: 7000 },
		{ date: '2026-06-03', count: 6000 },
	],
	sleep: [FIRST_NIGHT],
	workouts: [{ start: '2026-06-02T18:00:00', end: '2026-06-02T19:00:00', minutes: 45 }],
	mindful: [{ start: '2026-06-03T11:55:00', end: '2026-06-03T12:05:00' }],
};

let clock;
let source;

function readWeek(metric) {
	return source.readSamples(metric, parseISO('2026-06-01'), parseISO('2026-06-08'));
}

beforeEach(() => {
	jest.useFakeTimers();
	clock = createFakeClock(parseISO('2026-06-03T12:00:00'));
	source = createFakeHealthSource({ clock, history: HISTORY, slowReadMilliseconds: 500 });
});

describe('readSamples', () => {
	it('returns steps up to the current date', async () => {
		expect(await readWeek('steps')).toEqual([{ date: '2026-06-03', count: 6000 }]);
	});

	it('returns an interval only after its end', async () => {
		expect(await readWeek('mindful_minutes')).toEqual([]);

		clock.advanceDays(1);

		expect(await readWeek('mindful_minutes')).toEqual(HISTORY.mindful);
	});

	it('returns an interval that starts before the range and ends in it', async () => {
		expect(await readWeek('sleep_minutes')).toEqual([FIRST_NIGHT]);
	});

	it('resolves after slowReadMilliseconds in slow mode', async () => {
		const handleSamples = jest.fn();
		source.setMode('slow');
		readWeek('sleep_minutes').then(handleSamples);

		await jest.advanceTimersByTimeAsync(499);
		expect(handleSamples).not.toHaveBeenCalled();

		await jest.advanceTimersByTimeAsync(1);
		expect(handleSamples).toHaveBeenCalledWith([FIRST_NIGHT]);
	});
});

describe('requestRead', () => {
	it.each([
		['denied', 'denied'],
		['lapsed', 'available'],
		['empty', 'available'],
		['update_required', 'update_required'],
	])('in %s mode returns %s', async (mode, expectedStatus) => {
		source.setMode(mode);

		expect(await source.requestRead()).toBe(expectedStatus);
	});
});

describe('setMode', () => {
	it('throws on an unknown mode', () => {
		expect(() => source.setMode('offline')).toThrow('got "offline"');
	});
});

describe('setHistory', () => {
	it('replaces the samples', async () => {
		source.setHistory({ steps: [{ date: '2026-06-01', count: 1 }] });

		expect(await readWeek('steps')).toEqual([{ date: '2026-06-01', count: 1 }]);
	});
});

describe('setRevokedMetrics', () => {
	beforeEach(() => source.setRevokedMetrics(['workout_minutes']));

	it('revokes both workout metrics together', async () => {
		expect(await readWeek('workout_count')).toEqual([]);
	});

	it('keeps the other metrics readable', async () => {
		expect(await readWeek('sleep_minutes')).toEqual([FIRST_NIGHT]);
	});
});
