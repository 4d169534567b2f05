import { PATTERN_RANGES } from '@/lib/patterns/ranges';
import { getWeekDateRange, offsetWeekId } from '@/lib/weeks';

/**
 * Lists evenly spaced labels for the time axis, from the first week to the last. Each dates its
 * week by the Sunday: as a day below 26 weeks, a month below a year, else a month with its year.
 *
 * @param {string} firstWeekId
 * @param {number} weekCount
 * @param {ReturnType<import('../dateFormats').createDateFormats>} dateFormats
 * @returns {string[]}
 */
export function listDateLabels(firstWeekId, weekCount, { formatMonth, formatMonthDay }) {
	function listDates(labelCount) {
		return Array.from({ length: labelCount }, (_, labelIndex) => {
			const weekIndex = Math.round((labelIndex * (weekCount - 1)) / (labelCount - 1));
			return getWeekDateRange(offsetWeekId(firstWeekId, weekIndex)).endDate;
		});
	}

	if (weekCount < PATTERN_RANGES.halfYear.weekCount) return listDates(3).map(formatMonthDay);
	if (weekCount < PATTERN_RANGES.year.weekCount) return listDates(4).map(formatMonth);
	return listDates(3).map((date) => `${formatMonth(date)} ${date.slice(0, 4)}`);
}
