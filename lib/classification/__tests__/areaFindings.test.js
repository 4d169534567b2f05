import { classifyWeek } from '@/lib/classification/weekFindings';
import { createWeeklyHistory, LAST_WEEK_ID } from '@/test/createWeeklyHistory';

function classifyWork(choices) {
	const findings = classifyWeek(createWeeklyHistory({ work: choices }), LAST_WEEK_ID);
	return findings.find(({ subject }) => subject === 'work');
}

describe('classifyWeek, for an area', () => {
	it.each([
		[[3], 'added', 'first_answer'],
		[['not_applicable', 3], 'added', 'first_answer'],
		[[3, null, 3], null, 'same_answer'],
		[[2, 4], 'increased', 'large_move'],
		[[5, null, null, 3], 'decreased', 'large_move'],
		[[3, 4], null, 'small_move'],
		[[2, 3, 4], 'changed', 'repeated_small_move'],
		[[4, 3, 2], 'changed', 'repeated_small_move'],
		[[4, 3, 4], null, 'small_move'],
		[[1, 3, 4], null, 'small_move'],
		[[2, null, 3, 4], null, 'small_move'],
		[[2, 3, null, 4], null, 'small_move'],
		[[3, null], 'missing', 'not_answered'],
		[[3, null, null], null, 'not_answered'],
		[['not_applicable', null], null, 'not_answered'],
		[[3, 'not_applicable'], null, 'not_applicable'],
	])('classifies the answers %j as %p for reason %p', (choices, kind, reason) => {
		expect(classifyWork(choices)).toMatchObject({ kind, reason });
	});

	it('takes the latest earlier numeric answer as previous', () => {
		expect(classifyWork([1, 5, 'not_applicable', null, 4]).previous).toBe(5);
	});

	it('measures a move as 25% per point', () => {
		expect(classifyWork([5, 2]).deltaPct).toBe(-75);
	});
});
