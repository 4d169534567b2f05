import { rankChanges, selectChangeItems } from '@/lib/changeItems';
import { classifyWeek } from '@/lib/classification/weekFindings';
import { createWeeklyHistory, LAST_WEEK_ID } from '@/test/createWeeklyHistory';

function listSubjects(selectFindings, entriesBySubject) {
	const findings = classifyWeek(createWeeklyHistory(entriesBySubject), LAST_WEEK_ID);
	return selectFindings(findings).map(({ subject }) => subject);
}

describe('selectChangeItems', () => {
	it('keeps only the count when both workout metrics have the same kind', () => {
		const entries = { workout_count: [2, 4], workout_minutes: [60, 200] };
		expect(listSubjects(selectChangeItems, entries)).toEqual(['workout_count']);
	});

	it('keeps both workout metrics when their kinds differ', () => {
		const entries = { workout_count: [2, 4], workout_minutes: [200, 60] };
		expect(listSubjects(selectChangeItems, entries)).toEqual(['workout_count', 'workout_minutes']);
	});
});

describe('rankChanges', () => {
	it('ranks by the absolute percentage', () => {
		const entries = { sleep_minutes: [400, 480], steps: [8000, 2000], work: [2, 4] };
		expect(listSubjects(rankChanges, entries)).toEqual(['steps', 'work', 'sleep_minutes']);
	});

	it('ranks added from 0 like a change of 100%', () => {
		const entries = { sleep_minutes: [200, 398], steps: [1000, 2010], mindful_minutes: [0, 5] };
		expect(listSubjects(rankChanges, entries)).toEqual([
			'steps',
			'mindful_minutes',
			'sleep_minutes',
		]);
	});

	it('ranks added from null last, however far it is from the baseline', () => {
		const entries = { sleep_minutes: [200, 200, 200, null, 500], steps: [5000, 6000] };
		expect(listSubjects(rankChanges, entries)).toEqual(['steps', 'sleep_minutes']);
	});

	it('breaks a tie by subject order', () => {
		expect(listSubjects(rankChanges, { money: [1, 3], work: [5, 3] })).toEqual(['work', 'money']);
	});

	it('excludes missing items', () => {
		expect(listSubjects(rankChanges, { steps: [5000, null] })).toEqual([]);
	});
});
