import fc from 'fast-check';

import { SUBJECT_IDS } from '@/constants/subjects';
import { createCardContent, formatSpokenCard } from '@/lib/share/cardContent';
import { createTestReport } from '@/test/createTestReport';
import { entriesArbitrary } from '@/test/historyArbitrary';

const QUIET_SUMMARY = 'Nothing notable changed this week.';
const FOUR_CHANGES = createTestReport({
	sleep_minutes: [400, 320],
	steps: [6000, 9600],
	mindful_minutes: [50, 65],
	money: [4, 2],
});
const FIRST_VERSION = createTestReport(
	{ sleep_minutes: [400], steps: [6000], mindful_minutes: [50], money: [4] },
	{ versionNumber: 1 },
);

const listSubjects = ({ changes }) => changes.map(({ subject }) => subject);

describe('createCardContent', () => {
	it('selects the three largest changes by default', () => {
		expect(listSubjects(createCardContent(FOUR_CHANGES, null))).toEqual([
			'steps',
			'money',
			'mindful_minutes',
		]);
	});

	it('has the summary of the report by default', () => {
		expect(createCardContent(FOUR_CHANGES, null).summary).toBe(FOUR_CHANGES.summary);
	});

	it('orders the selection by rank', () => {
		const content = createCardContent(FOUR_CHANGES, ['sleep_minutes', 'money']);

		expect(listSubjects(content)).toEqual(['money', 'sleep_minutes']);
	});

	it('contains three changes when more are selected', () => {
		expect(createCardContent(FOUR_CHANGES, SUBJECT_IDS).changes).toHaveLength(3);
	});

	it('names the largest selected change and counts all the others', () => {
		expect(createCardContent(FOUR_CHANGES, ['sleep_minutes']).summary).toBe(
			'You slept 1 hour 20 minutes less on average, and 3 other things changed.',
		);
	});

	it('only counts the changes when none is selected', () => {
		expect(createCardContent(FOUR_CHANGES, []).summary).toBe('4 things changed this week.');
	});

	it('uses the singular for one deselected change', () => {
		const report = createTestReport({ steps: [6000, 9000] });

		expect(createCardContent(report, []).summary).toBe('1 thing changed this week.');
	});

	it('does not replace deselected workouts with their merged minutes', () => {
		const report = createTestReport({ workout_count: [2, 4], workout_minutes: [60, 120] });

		expect(createCardContent(report, ['workout_minutes']).changes).toEqual([]);
	});

	it('does not count a missing subject as a change', () => {
		const report = createTestReport({ steps: [6000, null], sleep_minutes: [400, 400] });

		expect(createCardContent(report, null)).toMatchObject({ changes: [], totalChangeCount: 0 });
	});

	it.each([
		[null, 'Your first version records sleep, steps, mindfulness and 1 other thing.'],
		[['steps'], 'Your first version records steps and 3 other things.'],
		[[], 'Your first version records 4 things.'],
	])('names only the selection %j on the first version', (selectedSubjects, expected) => {
		expect(createCardContent(FIRST_VERSION, selectedSubjects).summary).toBe(expected);
	});

	it.each([
		[{ hasData: false }, 'No data was recorded.'],
		[{ status: 'open' }, 'This week is still in progress.'],
		[{ status: 'closed' }, null],
	])('gives a report with %j the remark %j', (overrides, expected) => {
		expect(createCardContent({ ...FOUR_CHANGES, ...overrides }, null).remark).toBe(expected);
	});

	it('omits the note, the moments and the weekly values behind a change', () => {
		const report = { ...FOUR_CHANGES, note: 'Private', moments: [{ title: 'Private' }] };

		expect(JSON.stringify(createCardContent(report, null))).not.toMatch(/Private|6,?000|9,?600/);
	});

	it('has the quiet summary only for a quiet week, whatever the selection', () => {
		fc.assert(
			fc.property(entriesArbitrary, fc.subarray(SUBJECT_IDS), (entries, selectedSubjects) => {
				const report = createTestReport(entries);
				const { summary } = createCardContent(report, selectedSubjects);

				expect(summary === QUIET_SUMMARY).toBe(report.isQuiet);
			}),
		);
	});
});

describe('formatSpokenCard', () => {
	it('reads the summary and then each change', () => {
		const content = createCardContent(createTestReport({ money: [4, 2] }), null);

		expect(formatSpokenCard(content)).toBe(`${content.summary} Money: Calm to Tense.`);
	});
});
