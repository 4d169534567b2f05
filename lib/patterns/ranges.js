import { selectComparableValues } from '@/lib/history';
import { MIN_PATTERN_WEEK_COUNT } from '@/lib/patterns/trend';
import { getWeekOffset } from '@/lib/weeks';

/** Ranges by id, shortest first. Each ends with the latest closed week. */
export const PATTERN_RANGES = {
	quarter: { label: '12 weeks', weekCount: 12 },
	halfYear: { label: '26 weeks', weekCount: 26 },
	year: { label: '1 year', weekCount: 52 },
	all: { label: 'All', weekCount: Infinity },
};

/**
 * Finds the shortest range that has enough comparable values for a trend.
 *
 * @param {import('../history').WeekRecord[]} records - Records of one subject, in any order.
 * @param {string} lastWeekId - The latest closed week. No record is later.
 * @returns {string|null} A key of `PATTERN_RANGES`, or null when no range has enough.
 */
export function findSufficientRangeId(records, lastWeekId) {
	const weekIds = records.map(({ weekId }) => weekId).sort();
	const { values } = selectComparableValues(records, weekIds);
	const comparableWeekIds = weekIds.filter((_, index) => values[index] !== null);
	if (comparableWeekIds.length < MIN_PATTERN_WEEK_COUNT) return null;

	const weekCount = getWeekOffset(comparableWeekIds.at(-MIN_PATTERN_WEEK_COUNT), lastWeekId) + 1;
	return Object.keys(PATTERN_RANGES).find((id) => PATTERN_RANGES[id].weekCount >= weekCount);
}
