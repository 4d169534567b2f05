import fc from 'fast-check';

import { createLinearValues } from '@/lib/patterns/__tests__/patternFixtures';
import { computeTrend } from '@/lib/patterns/trend';

const valuesArbitrary = fc
	.array(fc.option(fc.integer({ min: 0, max: 30_000 })), { minLength: 18, maxLength: 80 })
	.filter((values) => values.filter((value) => value !== null).length >= 12);

describe('computeTrend', () => {
	it('returns null with 11 values, however many weeks they span', () => {
		expect(computeTrend([null, ...createLinearValues(1, 11, 11), null])).toBeNull();
	});

	it.each([
		['rising', 'exactly 10%', 9500, 10_500],
		['falling', 'exactly 10%', 10_500, 9500],
		['flat', 'just under 10% upward', 9501, 10_499],
		['flat', 'just under 10% downward', 10_499, 9501],
	])('is %s at a fitted change of %s', (expectedDirection, _, firstValue, lastValue) => {
		expect(computeTrend(createLinearValues(firstValue, lastValue)).direction).toBe(
			expectedDirection,
		);
	});

	it('is flat when every value is 0', () => {
		expect(computeTrend(Array(12).fill(0)).direction).toBe('flat');
	});

	it('does not treat a null as 0', () => {
		const trend = computeTrend([...Array(12).fill(6000), null, null]);

		expect(trend).toMatchObject({ direction: 'flat', meanValue: 6000 });
	});

	it('keeps the width of a gap', () => {
		const values = createLinearValues(100, 300, 21).fill(null, 6, 15);

		const { start, end } = computeTrend(values);

		expect(end.value - start.value).toBeCloseTo(200);
	});

	it('reverses its direction when the weeks are reversed', () => {
		const opposites = { rising: 'falling', falling: 'rising', flat: 'flat' };
		fc.assert(
			fc.property(valuesArbitrary, (values) => {
				expect(computeTrend([...values].reverse()).direction).toBe(
					opposites[computeTrend(values).direction],
				);
			}),
		);
	});

	it('does not depend on the unit', () => {
		fc.assert(
			fc.property(valuesArbitrary, (values) => {
				const scaledValues = values.map((value) => (value === null ? null : value / 60));
				expect(computeTrend(scaledValues).direction).toBe(computeTrend(values).direction);
			}),
		);
	});

	it('does not extend the fit over leading and trailing nulls', () => {
		fc.assert(
			fc.property(valuesArbitrary, fc.nat(100), (values, gapLength) => {
				const gap = Array(gapLength).fill(null);
				expect(computeTrend([...gap, ...values, ...gap]).end.value).toBeCloseTo(
					computeTrend(values).end.value,
				);
			}),
		);
	});
});
