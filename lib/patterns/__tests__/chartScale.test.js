import { createLinearValues, createPattern } from '@/lib/patterns/__tests__/patternFixtures';
import { computeValueAxis, createChartRows } from '@/lib/patterns/chartScale';

describe('computeValueAxis', () => {
	it.each([
		['steps', '5k', '9k', createLinearValues(5600, 8100)],
		['sleep_minutes', '6h', '8h', Array(12).fill(435)],
		['workout_count', '0', '1', Array(12).fill(0)],
		['family', 'Distant', 'Bonded', Array(12).fill(3)],
	])('labels %s from %s to %s', (subject, minLabel, maxLabel, values) => {
		expect(computeValueAxis(createPattern(subject, values))).toMatchObject({ minLabel, maxLabel });
	});
});

describe('createChartRows', () => {
	const pattern = createPattern('steps', [null, 6000, null, ...Array(11).fill(6000)]);
	const rows = createChartRows(pattern, computeValueAxis(pattern));

	it('keeps a missing week as null under the fitted line', () => {
		expect(rows[2]).toMatchObject({ value: null, fittedValue: 6000 });
	});

	it('starts the fitted line at the first value', () => {
		expect(rows[0].fittedValue).toBeNull();
	});

	it('marks only a value between two gaps as isolated', () => {
		expect(rows.filter(({ isIsolated }) => isIsolated)).toEqual([rows[1]]);
	});
});
