import fc from 'fast-check';

import { splitIntoPeriods } from '@/lib/beforeAfter';
import { computeGoalProgress } from '@/lib/goalProgress';
import { fillPeriod } from '@/test/createPeriodHistory';

const weeklyValuesArbitrary = fc.array(fc.option(fc.nat(20), { freq: 3 }), {
	minLength: 8,
	maxLength: 8,
});

function computeProgress(direction, values) {
	return computeGoalProgress(direction, splitIntoPeriods(values));
}

describe('computeGoalProgress', () => {
	it.each([
		['up', 1000, 1050, 'closer'],
		['up', 1000, 1049, 'steady'],
		['up', 1000, 951, 'steady'],
		['up', 1000, 950, 'away'],
		['down', 1000, 950, 'closer'],
		['down', 1000, 951, 'steady'],
		['down', 1000, 1050, 'away'],
		['hold', 1000, 1050, 'steady'],
		['hold', 1000, 950, 'steady'],
		['hold', 1000, 1051, 'away'],
		['hold', 1000, 949, 'away'],
		['up', 0, 0.25, 'closer'],
		['down', 0, 0.25, 'away'],
		['hold', 0, 0.25, 'away'],
		['up', 0, 0, 'steady'],
		['down', 0, 0, 'steady'],
	])('rates a "%s" goal from %d to %d as %s', (direction, before, after, expected) => {
		const values = [...fillPeriod(before), ...fillPeriod(after)];

		expect(computeProgress(direction, values).status).toBe(expected);
	});

	it('accepts exactly 5% of a mean that floating point cannot represent', () => {
		expect(computeProgress('up', [3, 3, 4, null, 3, 4, 3, 4]).status).toBe('closer');
	});

	it('is unknown with one value on a side', () => {
		expect(computeProgress('up', [null, null, null, 1, 5, 5, 5, 5]).status).toBe('unknown');
	});

	it.each([
		[6, [null, null, null, null, null, null, null, null]],
		[1, [null, null, null, 3, 3, 3, 3, 3]],
		[2, [3, 3, 3, 3, null, null, null, null]],
		[6, [3, 3, null, null, null, null, null, null]],
	])('requires %d more weeks after %j', (expected, values) => {
		expect(computeProgress('up', values).requiredWeekCount).toBe(expected);
	});

	it('requires more weeks exactly when the status is unknown', () => {
		fc.assert(
			fc.property(weeklyValuesArbitrary, (values) => {
				const { status, requiredWeekCount } = computeProgress('hold', values);
				expect(requiredWeekCount > 0).toBe(status === 'unknown');
			}),
		);
	});

	it('gives opposite directions opposite statuses', () => {
		const opposites = { closer: 'away', away: 'closer', steady: 'steady', unknown: 'unknown' };
		fc.assert(
			fc.property(weeklyValuesArbitrary, (values) => {
				const { status } = computeProgress('up', values);
				expect(computeProgress('down', values).status).toBe(opposites[status]);
			}),
		);
	});

	it('never rates a hold goal as closer', () => {
		fc.assert(
			fc.property(weeklyValuesArbitrary, (values) => {
				expect(computeProgress('hold', values).status).not.toBe('closer');
			}),
		);
	});
});
