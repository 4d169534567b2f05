import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;

/**
 * Returns the local calendar date of an instant.
 *
 * @param {Date|number} time
 * @returns {string} `yyyy-MM-dd`.
 */
export function getLocalDate(time) {
	return formatISO(time, { representation: 'date' });
}

/**
 * Returns the id of the local ISO week that contains an instant. Ids sort chronologically.
 *
 * @param {Date} time
 * @returns {string} For example `2026-W53`, which contains 2027-01-03.
 */
export function getWeekId(time) {
	return `${getISOWeekYear(time)}-W${String(getISOWeek(time)).padStart(2, '0')}`;
}

/**
 * @param {string} date - `yyyy-MM-dd`.
 * @returns {string} Id of the week that contains `date`.
 */
export function getWeekIdOfDate(date) {
	return getWeekId(parseISO(date));
}

/**
 * @param {string} weekId
 * @returns {Date} Monday 00:00, local time.
 */
export function getWeekStartTime(weekId) {
	return parseISO(weekId);
}

/**
 * @param {string} text
 * @returns {boolean} False also for a week that does not exist, such as `2025-W53`.
 */
export function isWeekId(text) {
	return /^\d{4}-W\d{2}$/.test(text) && getWeekId(getWeekStartTime(text)) === text;
}

/**
 * @param {string} weekId
 * @returns {string[]} The seven `yyyy-MM-dd` dates, Monday first.
 */
export function listWeekDates(weekId) {
	const startTime = getWeekStartTime(weekId);
	return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
		getLocalDate(addDays(startTime, dayIndex)),
	);
}

/**
 * @param {string} weekId
 * @returns {{startDate: string, endDate: string}} Monday and Sunday, as `yyyy-MM-dd`.
 */
export function getWeekDateRange(weekId) {
	const startTime = getWeekStartTime(weekId);
	const endTime = addDays(startTime, DAYS_PER_WEEK - 1);
	return { startDate: getLocalDate(startTime), endDate: getLocalDate(endTime) };
}

/**
 * @param {string} weekId
 * @param {number} weekCount - Negative for an earlier week.
 * @returns {string} Id of the week `weekCount` weeks after `weekId`.
 */
export function offsetWeekId(weekId, weekCount) {
	return getWeekId(addWeeks(getWeekStartTime(weekId), weekCount));
}

/**
 * @param {string} fromWeekId
 * @param {string} toWeekId
 * @returns {number} 0 for the same week; negative when `toWeekId` is earlier.
 */
export function getWeekOffset(fromWeekId, toWeekId) {
	const dayCount = differenceInCalendarDays(
		getWeekStartTime(toWeekId),
		getWeekStartTime(fromWeekId),
	);
	return dayCount / DAYS_PER_WEEK;
}

/**
 * @param {string} firstWeekId
 * @param {string} lastWeekId
 * @returns {string[]} Both ids and those between them; empty when `lastWeekId` is earlier.
 */
export function listWeekIds(firstWeekId, lastWeekId) {
	const length = getWeekOffset(firstWeekId, lastWeekId) + 1;
	return Array.from({ length }, (_, index) => offsetWeekId(firstWeekId, index));
}

/**
 * @param {Array<string|null|undefined>} weekIds - Absent entries are ignored.
 * @returns {string|null} Null without any id.
 */
export function getEarliestWeekId(weekIds) {
	return weekIds.filter(Boolean).sort()[0] ?? null;
}

/**
 * Returns the week that is open at `now`. When the clock or the time zone has moved back, that is
 * still the stored open week, because a closed week never reopens.
 *
 * @param {string|null} storedOpenWeekId - Null while no week is stored.
 * @param {Date} now
 * @returns {string}
 */
export function getOpenWeekId(storedOpenWeekId, now) {
	const weekId = getWeekId(now);
	return storedOpenWeekId !== null && storedOpenWeekId > weekId ? storedOpenWeekId : weekId;
}
