import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import {
	getEarliestWeekId,
	getOpenWeekId,
	getWeekDateRange,
	getWeekId,
	getWeekIdOfDate,
	getWeekOffset,
	getWeekStartTime,
	listWeekDates,
	listWeekIds,
	offsetWeekId,
} from '@/lib/weeks';

const weekCountArbitrary = fc.integer({ min: -1000, max: 1000 });

describe('getWeekId', () => {
	it('keeps the last millisecond of Sunday in its week', () => {
		expect(getWeekId(parseISO('2026-06-07T23:59:59.999'))).toBe('2026-W23');
	});

	it('starts a week at local midnight on Monday', () => {
		expect(getWeekId(parseISO('2026-06-08T00:00'))).toBe('2026-W24');
	});
});

describe('getWeekIdOfDate', () => {
	it.each([
		['2025-12-29', '2026-W01'],
		['2027-01-03', '2026-W53'],
		['2027-01-04', '2027-W01'],
	])('assigns %s to %s', (date, expectedWeekId) => {
		expect(getWeekIdOfDate(date)).toBe(expectedWeekId);
	});
});

describe('getWeekStartTime', () => {
	it('returns local midnight on Monday', () => {
		expect(getWeekStartTime('2026-W44')).toEqual(new Date(2026, 9, 26));
	});
});

describe('getWeekDateRange', () => {
	it('spans the turn of the year', () => {
		expect(getWeekDateRange('2026-W53')).toEqual({
			startDate: '2026-12-28',
			endDate: '2027-01-03',
		});
	});
});

describe('listWeekDates', () => {
	it('lists seven distinct dates of the week, also across DST', () => {
		for (const weekId of listWeekIds('2026-W01', '2026-W53')) {
			const dates = [...new Set(listWeekDates(weekId))];
			expect(dates.map(getWeekIdOfDate)).toEqual(Array(7).fill(weekId));
		}
	});
});

describe('getWeekOffset', () => {
	it('inverts offsetWeekId', () => {
		fc.assert(
			fc.property(weekCountArbitrary, (weekCount) => {
				expect(getWeekOffset('2026-W13', offsetWeekId('2026-W13', weekCount))).toBe(weekCount);
			}),
		);
	});
});

describe('listWeekIds', () => {
	it('includes week 53', () => {
		expect(listWeekIds('2026-W52', '2027-W01')).toEqual(['2026-W52', '2026-W53', '2027-W01']);
	});

	it('is empty when the last week precedes the first', () => {
		expect(listWeekIds('2026-W10', '2026-W08')).toEqual([]);
	});
});

describe('getEarliestWeekId', () => {
	it('ignores absent ids', () => {
		expect(getEarliestWeekId([null, '2027-W01', undefined, '2026-W53'])).toBe('2026-W53');
	});
});

describe('getOpenWeekId', () => {
	it('follows the clock forwards', () => {
		expect(getOpenWeekId('2026-W23', parseISO('2026-06-17'))).toBe('2026-W25');
	});

	it('keeps the stored week when the clock moves back', () => {
		expect(getOpenWeekId('2026-W26', parseISO('2026-06-17'))).toBe('2026-W26');
	});
});
