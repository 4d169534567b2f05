import { findSufficientRangeId } from '@/lib/patterns/ranges';
import { createInBedEntry, createWeeklyHistory, LAST_WEEK_ID } from '@/test/createWeeklyHistory';

function findRangeId(subject, entries) {
	return findSufficientRangeId(createWeeklyHistory({ [subject]: entries })[subject], LAST_WEEK_ID);
}

describe('findSufficientRangeId', () => {
	it.each([
		['halfYear', 14],
		['year', 15],
		['all', 41],
	])('returns %s for 12 values followed by %d empty weeks', (expectedRangeId, gapLength) => {
		expect(findRangeId('work', [...Array(12).fill(3), ...Array(gapLength).fill(null)])).toBe(
			expectedRangeId,
		);
	});

	it('returns null with 11 values', () => {
		expect(findRangeId('work', Array(11).fill(3))).toBeNull();
	});

	it('does not count sleep of an earlier basis', () => {
		const inBedWeeks = Array(12).fill(createInBedEntry(480));

		expect(findRangeId('sleep_minutes', [...inBedWeeks, 420])).toBeNull();
	});
});
