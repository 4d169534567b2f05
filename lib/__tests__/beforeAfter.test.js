import { computeBeforeAfter, describeWeeklyValues, listPeriodWeekIds } from '@/lib/beforeAfter';
import { createPeriodHistory, fillPeriod } from '@/test/createPeriodHistory';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';

function computePeriods(subject, beforeEntries, afterEntries) {
	const { history, closedWeekIds } = createPeriodHistory(subject, beforeEntries, afterEntries);
	return computeBeforeAfter(history, subject, closedWeekIds);
}

describe('listPeriodWeekIds', () => {
	it('starts the after-period with the pivot week, across week 53', () => {
		expect(listPeriodWeekIds('2027-W01')).toEqual([
			...['2026-W50', '2026-W51', '2026-W52', '2026-W53'],
			...['2027-W01', '2027-W02', '2027-W03', '2027-W04'],
		]);
	});
});

describe('computeBeforeAfter', () => {
	it('excludes null weeks from a mean', () => {
		const { before } = computePeriods('steps', [6000, null, null, 8000], fillPeriod(7000));

		expect(before).toEqual({ values: [6000, null, null, 8000], mean: 7000 });
	});

	it('counts a recorded zero toward a mean', () => {
		expect(computePeriods('workout_count', [4, 0, 4, 0], fillPeriod(3)).before.mean).toBe(2);
	});

	it.each([
		[true, [1, 1, null, null], [null, null, 1, 1]],
		[false, [1, null, null, null], [1, 1, 1, 1]],
		[false, [1, 1, 1, 1], [null, null, null, 1]],
	])('sets isComparable to %s for %j against %j', (expected, before, after) => {
		expect(computePeriods('work', before, after).isComparable).toBe(expected);
	});

	it('skips a total with six covered days', () => {
		const lowerBound = createPartialEntry(1, 6);

		const { after } = computePeriods('workout_count', fillPeriod(3), [3, 3, 3, lowerBound]);

		expect(after).toEqual({ values: [3, 3, 3, null], mean: 3 });
	});

	it('skips sleep of another basis than the latest week', () => {
		const inBed = createInBedEntry(500);

		expect(computePeriods('sleep_minutes', fillPeriod(420), fillPeriod(inBed))).toMatchObject({
			sleepBasis: 'in_bed',
			before: { mean: null },
			after: { mean: 500 },
		});
	});
});

describe('describeWeeklyValues', () => {
	it('describes a null week as no data', () => {
		const beforeAfter = computePeriods('work', [2, 2, null, 3], [4, 5]);

		expect(describeWeeklyValues(beforeAfter)).toBe(
			'Earlier weeks: Hard; Hard; no data; Okay. Later weeks: Good; Great.',
		);
	});
});
