import { createComparison } from '@/lib/comparison/comparison';
import { createComparisonSections } from '@/lib/comparison/comparisonSections';
import { formatComparisonSummary } from '@/lib/comparison/comparisonSummary';
import { findBySubject } from '@/lib/findings/sections';
import { createTestComparison } from '@/test/createTestReport';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';

const createSections = (entries) => createComparisonSections(createTestComparison(entries));

describe('createComparison', () => {
	it('orders the versions by number', () => {
		const olderVersion = { weekId: '2026-W10', versionNumber: 2 };
		const newerVersion = { weekId: '2026-W17', versionNumber: 9 };

		expect(createComparison([], [newerVersion, olderVersion])).toMatchObject({
			olderVersion,
			newerVersion,
		});
	});

	it.each([
		['steps', [6000, 6900], 'increased'],
		['steps', [6000, 6899], null],
		['work', [3, 4], 'changed'],
		['work', [4, 2], 'decreased'],
		['work', [3, 3], null],
		['sleep_minutes', [400, createInBedEntry(520)], null],
		['workout_count', [4, createPartialEntry(1)], null],
	])('classifies %s %j as %p', (subject, entries, expectedKind) => {
		const { findings } = createTestComparison({ [subject]: entries });

		expect(findBySubject(findings, subject).kind).toBe(expectedKind);
	});
});

describe('formatComparisonSummary', () => {
	it.each([
		[{ workout_count: [3, 4] }, 'You did 1 more workout in version 9 than in version 2.'],
		[{ workout_count: [0, 1] }, 'You recorded 1 workout in version 9 against none in version 2.'],
		[{ workout_count: [2, 0] }, 'You recorded 2 workouts in version 2 against none in version 9.'],
		[{ steps: [null, 6000] }, 'There is enough data for steps in version 9 but not in version 2.'],
		[{ work: [null, 4] }, 'You rated work in version 9 but not in version 2.'],
		[{ work: [3, 4] }, 'Work went from “Okay” in version 2 to “Good” in version 9.'],
		[{ work: [3, 3] }, 'Nothing notable differs between these versions.'],
		[{ work: [3, null] }, 'These versions have no data that can be compared.'],
	])('summarizes %j', (entries, expectedSummary) => {
		expect(formatComparisonSummary(createTestComparison(entries))).toBe(expectedSummary);
	});
});

describe('createComparisonSections', () => {
	it('shows both values of an unchanged subject', () => {
		expect(createSections({ steps: [6000, 6100] }).unchangedRows).toMatchObject([
			{ previousValue: '6,000', value: '6,100' },
		]);
	});

	it('names the partly recorded version', () => {
		const [row] = createSections({ workout_count: [createPartialEntry(1), 4] }).unchangedRows;

		expect(row.remark).toBe('Some days are missing from v2.');
	});

	it('shows the older value of a missing subject under its own basis', () => {
		const [row] = createSections({ sleep_minutes: [createInBedEntry(520), null] }).missingRows;

		expect(row).toMatchObject({
			label: 'Time in bed',
			value: 'Missing in v9',
			remark: '8h 40m in v2.',
		});
	});
});
