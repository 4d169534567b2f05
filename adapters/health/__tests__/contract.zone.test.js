import { parseISO } from 'date-fns/parseISO';

import { METRICS } from '@/constants/subjects';
import { createInterval, readRange, SOURCE_FIXTURES } from './testSources';

const NIGHT = { start: '2026-06-01T23:00', end: '2026-06-02T06:30' };
const WORKOUT = createInterval('2026-06-03', '18:00', '18:45');
const MINDFUL_SESSION = createInterval('2026-06-04', '07:00', '07:10');

const RECORDS = {
	steps: [
		{ ...createInterval('2026-05-31', '23:00', '23:59'), count: 100 },
		{ ...createInterval('2026-06-01', '00:00', '00:30'), count: 200 },
		{ ...createInterval('2026-06-01', '17:00', '18:00'), count: 5000 },
		{ ...createInterval('2026-06-08', '00:00', '00:30'), count: 300 },
	],
	sleep: [NIGHT],
	workouts: [WORKOUT],
	mindful: [MINDFUL_SESSION],
};

function parseTimes(sample) {
	return { ...sample, start: parseISO(sample.start), end: parseISO(sample.end) };
}

describe.each(SOURCE_FIXTURES)('HealthSource of %s', (_name, createFixture) => {
	let fixture;

	beforeEach(() => {
		fixture = createFixture(RECORDS);
	});

	function readWeek(metric) {
		return readRange(fixture.source, metric, '2026-06-01', '2026-06-08');
	}

	describe.each(['getStatus', 'requestRead'])('%s', (methodName) => {
		it('returns available when reads may be attempted', async () => {
			expect(await fixture.source[methodName]()).toBe('available');
		});

		it('returns unavailable without a health store', async () => {
			fixture.removeProvider();

			expect(await fixture.source[methodName]()).toBe('unavailable');
		});
	});

	describe('readSamples', () => {
		it('returns one step total for each day of the range that has steps', async () => {
			expect(await readWeek('steps')).toEqual([{ date: '2026-06-01', count: 5200 }]);
		});

		it('returns sleep intervals with their stage', async () => {
			const samples = await readWeek('sleep_minutes');

			expect(samples.map(parseTimes)).toEqual([{ ...parseTimes(NIGHT), stage: 'asleep' }]);
		});

		it.each(['workout_count', 'workout_minutes'])('returns workouts for %s', async (metric) => {
			const samples = await readWeek(metric);

			expect(samples.map(parseTimes)).toEqual([{ ...parseTimes(WORKOUT), minutes: 45 }]);
		});

		it.each(['sleep_minutes', 'workout_count', 'mindful_minutes'])(
			'returns ECMAScript timestamps for %s',
			async (metric) => {
				const timestamp = expect.stringMatching(/^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)?$/);

				expect(await readWeek(metric)).toMatchObject([{ start: timestamp, end: timestamp }]);
			},
		);

		it('returns mindful intervals', async () => {
			const samples = await readWeek('mindful_minutes');

			expect(samples.map(parseTimes)).toEqual([parseTimes(MINDFUL_SESSION)]);
		});

		it.each(METRICS)('returns no %s for a range without data', async (metric) => {
			expect(await readRange(fixture.source, metric, '2026-06-15', '2026-06-22')).toEqual([]);
		});

		it.each(METRICS)('returns no %s after access is revoked', async (metric) => {
			fixture.revokeAccess();

			expect(await readWeek(metric)).toEqual([]);
		});

		it.each(METRICS)('rejects with an Error when the read of %s fails', async (metric) => {
			fixture.failReads();

			await expect(readWeek(metric)).rejects.toBeInstanceOf(Error);
		});

		it('rejects an unknown metric', async () => {
			await expect(readWeek('heart_rate')).rejects.toThrow('Unknown metric "heart_rate".');
		});
	});
});
