import { CHANGE_KINDS } from '@/constants/changeKinds';
import { getWeekId, getWeekOffset } from '@/lib/weeks';

export const CHANGELOG_PAGE_SIZE = 12;

const MAX_WEEK_OFFSET_WITHOUT_YEAR = 26;

/**
 * Returns whether a week is old enough for its dates to be ambiguous without a year.
 *
 * @param {string} weekId
 * @param {Date} now
 * @returns {boolean}
 */
export function isYearRequired(weekId, now) {
	return getWeekOffset(weekId, getWeekId(now)) > MAX_WEEK_OFFSET_WITHOUT_YEAR;
}

/**
 * Returns one badge per kind of change item, in the order of a report's sections.
 *
 * @param {Record<string, number>} itemCounts - By kind. A kind without items is absent.
 * @returns {Array<{icon: string, label: string}>} A label is, for example, "2 increased".
 */
export function listCountBadges(itemCounts) {
	return Object.entries(CHANGE_KINDS)
		.filter(([kind]) => kind in itemCounts)
		.map(([kind, { icon, label }]) => ({
			icon,
			label: `${itemCounts[kind]} ${label.toLowerCase()}`,
		}));
}
