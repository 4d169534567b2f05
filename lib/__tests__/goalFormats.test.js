import { SUBJECT_IDS } from '@/constants/subjects';
import { splitIntoPeriods } from '@/lib/beforeAfter';
import { explainGoalStatus, formatPeriodMean, getGoalTitle } from '@/lib/goalFormats';
import { computeGoalProgress } from '@/lib/goalProgress';
import { goalSchema } from '@/schemas/goal';

function explainValues(subject, values) {
	return explainGoalStatus(computeGoalProgress('up', { subject, ...splitIntoPeriods(values) }));
}

describe('getGoalTitle', () => {
	it('has a distinct title for every subject and direction', () => {
		const titles = SUBJECT_IDS.flatMap((metric) =>
			goalSchema.shape.direction.options.map((direction) => getGoalTitle({ metric, direction })),
		);

		expect(new Set(titles.filter(Boolean)).size).toBe(titles.length);
	});
});

describe('formatPeriodMean', () => {
	it.each([
		['sleep_minutes', [380, 400, null, null], '6h 30m'],
		['workout_count', [3, 4, 3, 4], '3.5 a week'],
		['workout_count', [0, 0, 0, 0], '0 a week'],
		['family', [4, 4, 4, 5], 'Close'],
		['steps', [null, null, null, 7000], 'Only 1 week'],
		['steps', [null, null, null, null], 'No data'],
	])('formats %s values %j as "%s"', (subject, values, expected) => {
		expect(formatPeriodMean(subject, splitIntoPeriods(values).before)).toBe(expected);
	});
});

describe('explainGoalStatus', () => {
	it('asks for health data when the status of a metric is unknown', () => {
		expect(explainValues('steps', Array(8).fill(null))).toBe('Needs 6 more weeks of health data.');
	});

	it('asks for answers when the status of an area is unknown', () => {
		expect(explainValues('work', [null, null, null, 3, 3, 3, 3, 3])).toBe(
			'Needs 1 more week of check-in answers.',
		);
	});

	it.each([
		['higher', [4, 4, 4, 3, 4, 4, 4, 5]],
		['lower', [4, 4, 4, 5, 4, 4, 4, 3]],
	])('says "%s" when a move leaves both means on one label', (comparative, values) => {
		expect(explainValues('family', values)).toBe(
			`Slightly ${comparative} than before, though both averages round to “Close”.`,
		);
	});

	it('returns null for a move between labels', () => {
		expect(explainValues('family', [3, 3, 3, 3, 4, 4, 4, 4])).toBeNull();
	});

	it('returns null for a steady status', () => {
		expect(explainValues('family', Array(8).fill(4))).toBeNull();
	});
});
