import fc from 'fast-check';

import { SUBJECT_IDS } from '@/constants/subjects';
import { compareAroundMoment, getMomentDates } from '@/lib/momentComparison';
import { createPeriodHistory, fillPeriod } from '@/test/createPeriodHistory';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';

function comparePeriods(subject, beforeEntries, afterEntries) {
	const { history, closedWeekIds } = createPeriodHistory(subject, beforeEntries, afterEntries);
	return compareAroundMoment(history, closedWeekIds);
}

function getKind(subject, beforeEntries, afterEntries) {
	const { findings } = comparePeriods(subject, beforeEntries, afterEntries);
	return findings.find((finding) => finding.subject === subject).kind;
}

describe('compareAroundMoment', () => {
	it('lists every subject, with data or without', () => {
		const { findings } = comparePeriods('steps', fillPeriod(6000), fillPeriod(6000));

		expect(findings.map(({ subject }) => subject)).toEqual(SUBJECT_IDS);
	});

	it.each([
		[6900, 'increased'],
		[6899, null],
		[5101, null],
		[5100, 'decreased'],
	])('classifies %d steps against a mean of 6000 as %s', (steps, expected) => {
		expect(getKind('steps', fillPeriod(6000), fillPeriod(steps))).toBe(expected);
	});

	it.each([
		[7500, 'increased'],
		[7499, null],
	])('classifies %d steps against a mean of 6000 with a MAD of 1000 as %s', (steps, expected) => {
		expect(getKind('steps', [5000, 7000, 5000, 7000], fillPeriod(steps))).toBe(expected);
	});

	it('measures against the mean before, not the median', () => {
		expect(getKind('steps', [5000, 5000, 5000, 9000], fillPeriod(6500))).toBeNull();
	});

	it.each([
		[0, 2, 'added'],
		[2, 0, 'removed'],
		[0, 0, null],
	])('classifies a move from %d to %d workouts as %s', (before, after, expected) => {
		expect(getKind('workout_count', fillPeriod(before), fillPeriod(after))).toBe(expected);
	});

	it.each([
		[[2, 2, 2, 2], [4, 4, 4, 4], 'increased'],
		[[2, 2, 2, 2], [4, 4, 4, 3], null],
		[[5, 4, 4, null], [3, 2, 2, null], 'decreased'],
		[[3, 3, 3, 3], [4, 4, 4, 4], null],
	])('classifies answers %j against %j as %s', (before, after, expected) => {
		expect(getKind('work', before, after)).toBe(expected);
	});

	it('reports no decrease from lower bounds', () => {
		const lowerBound = createPartialEntry(1, 6);

		expect(getKind('workout_count', fillPeriod(4), [4, 4, lowerBound, lowerBound])).toBeNull();
	});

	it('reports no change across sleep bases', () => {
		const inBed = createInBedEntry(540);

		expect(getKind('sleep_minutes', fillPeriod(inBed), fillPeriod(400))).toBeNull();
	});

	it.each([
		[0, 'waiting'],
		[1, 'partial'],
		[3, 'partial'],
		[4, 'complete'],
	])('gives %d closed weeks after the moment the state %s', (afterWeekCount, state) => {
		const afterEntries = Array(afterWeekCount).fill(6000);

		expect(comparePeriods('steps', fillPeriod(6000), afterEntries)).toMatchObject({
			state,
			afterWeekCount,
		});
	});

	it('never derives a change from missing weeks', () => {
		const periodArbitrary = fc.array(fc.constantFrom(6000, null), { minLength: 4, maxLength: 4 });
		fc.assert(
			fc.property(periodArbitrary, periodArbitrary, (before, after) => {
				expect(getKind('steps', before, after)).toBeNull();
			}),
		);
	});
});

describe('getMomentDates', () => {
	it('spans four whole weeks on each side, across a daylight saving change', () => {
		expect(getMomentDates('2026-W45')).toMatchObject({
			before: { startDate: '2026-10-05', endDate: '2026-11-01' },
			after: { startDate: '2026-11-02', endDate: '2026-11-29' },
		});
	});

	it('dates the first comparison on the Monday after two weeks', () => {
		expect(getMomentDates('2026-W45').firstComparisonDate).toBe('2026-11-16');
	});
});
