import fc from 'fast-check';

import { classifyWeek } from '@/lib/classification/weekFindings';
import {
	createInBedEntry,
	createPartialEntry,
	createWeeklyHistory,
	LAST_WEEK_ID,
} from '@/test/createWeeklyHistory';

function classifySubject(subject, entries) {
	const findings = classifyWeek(createWeeklyHistory({ [subject]: entries }), LAST_WEEK_ID);
	return findings.find((finding) => finding.subject === subject);
}

describe('classifyWeek, for a metric', () => {
	it('has no baseline with two prior values', () => {
		expect(classifySubject('steps', [6000, null, 6200, 6100]).baseline).toBeNull();
	});

	it('takes the median of the latest eight prior values, skipping gaps', () => {
		const entries = [9000, 9000, 1000, 2000, 3000, 4000, null, 5000, 6000, 7000, 8000, 100];
		expect(classifySubject('steps', entries).baseline).toBe(4500);
	});

	it.each([
		['added', 'value_appeared', [null, 3]],
		['added', 'rose_from_zero', [3, 3, 0, 3]],
		['removed', 'fell_to_zero', [3, 3, 3, 0]],
		['missing', 'no_value', [3, null]],
		['missing', 'no_value', [0, null]],
		[null, 'no_value', [3, null, null]],
		[null, 'no_reference', [0, 0]],
		['decreased', 'outside_usual_range', [3, 3, 3, 0, 0]],
	])('gives kind %p for reason %p with workouts %j', (kind, reason, entries) => {
		expect(classifySubject('workout_count', entries)).toMatchObject({ kind, reason });
	});

	it.each([
		[6900, 'increased'],
		[6899, null],
		[5100, 'decreased'],
		[5101, null],
	])('classifies %d against a baseline of 6,000 as %p', (current, expectedKind) => {
		expect(classifySubject('steps', [6000, 6000, 6000, current]).kind).toBe(expectedKind);
	});

	it.each([
		[9000, 'increased'],
		[8999, null],
	])('classifies %d against 6,000 with a spread of 2,000 as %p', (current, expectedKind) => {
		expect(classifySubject('steps', [4000, 8000, 6000, current]).kind).toBe(expectedKind);
	});

	it('accepts exactly 15% despite rounding error', () => {
		fc.assert(
			fc.property(fc.integer({ min: 1, max: 30000 }), (previous) => {
				expect(classifySubject('steps', [previous, previous * 1.15]).kind).toBe('increased');
			}),
		);
	});

	it('measures against the previous week without a baseline', () => {
		expect(classifySubject('steps', [9000, 5000, 6000])).toMatchObject({
			kind: 'increased',
			reason: 'differs_from_previous',
			deltaPct: 20,
		});
	});

	it('measures against the previous week when the baseline is 0', () => {
		expect(classifySubject('workout_count', [0, 0, 0, 2, 3])).toMatchObject({
			kind: 'increased',
			baseline: 0,
			deltaPct: 50,
		});
	});

	it('clamps the usual range at 0', () => {
		expect(classifySubject('workout_count', [0, 4, 2, 2]).usualRange).toEqual({ min: 0, max: 5 });
	});

	it('does not decrease a lower bound', () => {
		expect(classifySubject('workout_count', [4, 4, 4, createPartialEntry(1)])).toMatchObject({
			kind: null,
			reason: 'current_is_lower_bound',
		});
	});

	it('increases a lower bound', () => {
		expect(classifySubject('workout_count', [2, 2, 2, createPartialEntry(4)]).kind).toBe(
			'increased',
		);
	});

	it('does not increase against a previous lower bound', () => {
		expect(classifySubject('workout_count', [createPartialEntry(4), 7])).toMatchObject({
			kind: null,
			reason: 'previous_is_lower_bound',
		});
	});

	it('counts a lower bound toward the baseline', () => {
		expect(classifySubject('workout_count', [2, 2, createPartialEntry(2), 4])).toMatchObject({
			kind: 'increased',
			baseline: 2,
		});
	});

	it('lists nothing when the sleep basis changes', () => {
		expect(classifySubject('sleep_minutes', [400, 400, 400, createInBedEntry(520)])).toMatchObject({
			kind: null,
			reason: 'sleep_basis_changed',
			previous: null,
			baseline: null,
		});
	});

	it('returns to the baseline of the same sleep basis', () => {
		expect(
			classifySubject('sleep_minutes', [400, 400, 400, createInBedEntry(520), 300]),
		).toMatchObject({ kind: 'decreased', previous: null, baseline: 400 });
	});

	it('lists sleep as missing after a week of time in bed', () => {
		expect(classifySubject('sleep_minutes', [createInBedEntry(520), null]).kind).toBe('missing');
	});

	// The baseline's 21 days have a standard deviation of 1,897, so two standard errors are 1,656.
	it.each([
		[7700, true],
		[7600, false],
	])(
		'marks an increase from 6,000 noisy steps to %d as significant: %p',
		(current, isSignificant) => {
			const noisyWeek = { dailyValues: [4000, 8000, 4000, 8000, 4000, 8000, 6000] };
			expect(classifySubject('steps', [noisyWeek, noisyWeek, noisyWeek, current])).toMatchObject({
				kind: 'increased',
				isSignificant,
			});
		},
	);

	// Two standard errors are 0.44 workouts a day, or 3.1 a week.
	it.each([
		[7, true],
		[6, false],
	])('marks an increase from 3 workouts to %d as significant: %p', (current, isSignificant) => {
		const week = { dailyValues: [1, 0, 1, 0, 1, 0, 0] };
		expect(classifySubject('workout_count', [week, week, week, current])).toMatchObject({
			kind: 'increased',
			isSignificant,
		});
	});

	it('marks no change against the previous week as significant', () => {
		expect(classifySubject('steps', [3000, 9000]).isSignificant).toBe(false);
	});
});
