import { omitNulls } from '@/lib/arrays';
import { countRequiredWeeks, formatRequiredWeeks } from '@/lib/requiredWeeks';

const hasThreeValues = (values) => omitNulls(values).length >= 3;

describe('countRequiredWeeks', () => {
	it('counts the absent values of an unbounded window', () => {
		expect(countRequiredWeeks([5, 5, null], Infinity, hasThreeValues)).toBe(1);
	});

	it('counts the weeks until a gap leaves a full window', () => {
		expect(countRequiredWeeks([5, 5, null], 3, hasThreeValues)).toBe(3);
	});
});

describe('formatRequiredWeeks', () => {
	it('says that a total needs fully covered weeks', () => {
		expect(formatRequiredWeeks('workout_count', 1)).toBe(
			'Needs 1 more week with health data on all 7 days.',
		);
	});
});
