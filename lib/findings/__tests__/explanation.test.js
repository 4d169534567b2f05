import { explainFinding } from '@/lib/findings/explanation';
import { findBySubject } from '@/lib/findings/sections';
import { createTestReport } from '@/test/createTestReport';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';

const NOISY_WEEK = { dailyValues: [1000, 11000, 1000, 11000, 1000, 11000, 6000] };

function explainSubject(subject, entries, overrides) {
	const report = createTestReport({ [subject]: entries }, overrides);
	return explainFinding(findBySubject(report.findings, subject), report);
}

describe('explainFinding', () => {
	it.each([
		['steps', [6000, 6000, 6000, 6100], '5,100 to 6,900 steps a day, from 3 earlier weeks'],
		['steps', [6000, 6000, 6000, 6100], 'This week was inside it.'],
		['steps', [6000, 6000, 6000, 8000], 'was above it, and stands out'],
		['steps', [6000, 6000, 6000, 5100], 'reached its lower limit'],
		['steps', [NOISY_WEEK, NOISY_WEEK, NOISY_WEEK, 4000], 'below it, though your day-to-day'],
		['steps', [6000, 8000], 'needs 3 earlier weeks with data, and this version has only 1'],
		['steps', [6000, 6100], 'Only a difference of 15% or more is listed.'],
		['steps', [6000], 'the first week with enough data for steps'],
		['steps', [6000, null, 6000], 'and the week before did not'],
		['steps', [createPartialEntry(6000, 1)], 'only 1 recorded day, and'],
		['sleep_minutes', [400, null], 'No record of sleep was found'],
		['sleep_minutes', [400, createInBedEntry(520)], 'the week before measured time asleep'],
		['workout_count', [3, null], 'That counts as none only when'],
		['workout_count', [0, 1], 'This week had 1 workout.'],
		['workout_count', [1, 0], 'no workouts, after 1 workout the week before'],
		['workout_count', [0, 0], 'and neither did the week before'],
		['workout_count', [0, 0, 0, 1, 3], 'Most of the 4 weeks in your baseline had none'],
		['workout_count', [4, createPartialEntry(1)], 'never listed as a decrease'],
		['workout_count', [createPartialEntry(1), 4], 'not listed as an increase'],
		['work', ['not_applicable'], 'neither a change nor missing data'],
		['work', [3, null], 'never counted as a low answer'],
		['work', [3], '“Okay” is your first answer'],
		['work', [3, 3], 'the same as your previous answer'],
		['work', [4, 2], '“Hard”, two steps down from your previous answer, “Good”'],
		['work', [2, 3, 4], 'from “Hard” to “Okay” to “Good”'],
		['work', [3, 4], 'only when the week before also moved one step'],
	])('explains %s %j with %p', (subject, entries, expectedText) => {
		expect(explainSubject(subject, entries).paragraph).toContain(expectedText);
	});

	it.each([
		[[1, 4], 'Why this is listed'],
		[[3, 3], 'Why this is not listed as a change'],
		[[3, 'not_applicable'], 'Why this is not listed as a change'],
		[[3, null], 'Why this is missing'],
	])('titles the answers %j as %p', (choices, expectedTitle) => {
		expect(explainSubject('work', choices).title).toBe(expectedTitle);
	});

	it('names a disconnected source as the cause of a missing value', () => {
		const { paragraph } = explainSubject('steps', [6000, null], { isSourceDisconnected: true });

		expect(paragraph).toContain('Health data is not connected');
	});

	it('says where merged workout time is listed', () => {
		const report = createTestReport({ workout_count: [2, 4], workout_minutes: [60, 125] });

		const { paragraph } = explainFinding(findBySubject(report.findings, 'workout_minutes'), report);

		expect(paragraph).toContain('shows both on the Workouts card');
	});
});
