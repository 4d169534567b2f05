import fc from 'fast-check';

import { createTestReport } from '@/test/createTestReport';
import { createInBedEntry } from '@/test/createWeeklyHistory';
import { entriesArbitrary } from '@/test/historyArbitrary';

describe('createReport', () => {
	it.each([
		['You slept 1 hour 13 minutes less on average.', { sleep_minutes: [438, 365] }],
		['You slept 2 hours more on average.', { sleep_minutes: [360, 480] }],
		['You slept 1 hour 1 minute more on average.', { sleep_minutes: [360, 421] }],
		[
			'You spent 1 hour 40 minutes more in bed on average.',
			{ sleep_minutes: [400, 500].map(createInBedEntry) },
		],
		['You walked 2,140 more steps a day on average.', { steps: [7100, 7100, 7320, 9240] }],
		['You walked 2,000 fewer steps a day on average.', { steps: [8000, 6000] }],
		['You did 1 more workout than the week before.', { workout_count: [2, 3] }],
		['You did 2.5 fewer workouts than usual.', { workout_count: [3, 3, 4, 4, 1] }],
		['You worked out 45 minutes more than usual.', { workout_minutes: [90, 90, 90, 135] }],
		[
			'You spent 20 minutes less on mindfulness than the week before.',
			{ mindful_minutes: [50, 30] },
		],
		[
			'You spent under a minute more on mindfulness than the week before.',
			{ mindful_minutes: [1, 1.2] },
		],
		['You added 1 workout.', { workout_count: [0, 1] }],
		['You added 30 minutes of mindfulness.', { mindful_minutes: [0, 30] }],
		['You had a week without workouts.', { workout_count: [3, 0] }],
		['You had a week without mindfulness.', { mindful_minutes: [30, 0] }],
		['Sleep is being recorded again.', { sleep_minutes: [400, null, 400] }],
		['Steps are now being recorded.', { steps: [5000] }],
		['You checked in on money for the first time.', { money: [3] }],
		['Work went from “Hard” to “Good”.', { work: [2, 4] }],
		['Learning moved down two weeks running.', { learning: [4, 3, 2] }],
		['You added 2 workouts, and 1 other thing changed.', { workout_count: [0, 2], work: [2, 4] }],
		[
			'You added 2 workouts, and 2 other things changed.',
			{ workout_count: [0, 2], work: [2, 4], money: [1] },
		],
		['Nothing notable changed this week.', { steps: [6000, 6200] }],
	])('writes %p', (expectedSummary, entries) => {
		expect(createTestReport(entries).summary).toBe(expectedSummary);
	});

	it('names what the first version records', () => {
		const entries = {
			sleep_minutes: [400],
			steps: [5000],
			workout_count: [2],
			workout_minutes: [60],
		};
		expect(createTestReport(entries, { versionNumber: 1 }).summary).toBe(
			'Your first version records sleep, steps and workouts.',
		);
	});

	it('is quiet when the only items are missing ones', () => {
		expect(createTestReport({ steps: [5000, null] })).toMatchObject({
			isQuiet: true,
			hasData: false,
		});
	});

	it('counts "not applicable" as data', () => {
		expect(createTestReport({ work: ['not_applicable'] }).hasData).toBe(true);
	});

	it('keeps a missing value null', () => {
		fc.assert(
			fc.property(entriesArbitrary, (entries) => {
				const { findings } = createTestReport(entries);
				for (const finding of findings.filter(({ subject }) => entries[subject].at(-1) === null)) {
					expect(finding).toMatchObject({ current: null, deltaPct: null });
					expect([null, 'missing']).toContain(finding.kind);
				}
			}),
		);
	});

	it('gives only finite numbers or null', () => {
		fc.assert(
			fc.property(entriesArbitrary, (entries) => {
				const values = createTestReport(entries).findings.flatMap(
					({ previous, current, baseline, deltaPct }) => [previous, current, baseline, deltaPct],
				);
				expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
			}),
		);
	});

	it('is quiet within 5% of a constant baseline', () => {
		const ratioArbitrary = fc.double({ min: 0.95, max: 1.05, noNaN: true });
		fc.assert(
			fc.property(fc.integer({ min: 1, max: 30000 }), ratioArbitrary, (baseline, ratio) => {
				const steps = [baseline, baseline, baseline, baseline * ratio];
				expect(createTestReport({ steps }).isQuiet).toBe(true);
			}),
		);
	});
});
