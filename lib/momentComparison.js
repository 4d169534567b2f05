import { medianAbsoluteDeviation } from 'simple-statistics';

import { SUBJECT_IDS } from '@/constants/subjects';
import { omitNulls } from '@/lib/arrays';
import {
	computeBeforeAfter,
	listPeriodWeekIds,
	MIN_PERIOD_VALUE_COUNT,
	PERIOD_WEEK_COUNT,
} from '@/lib/beforeAfter';
import { classifyAreaChange } from '@/lib/classification/areaChange';
import { classifyMetricChange } from '@/lib/classification/metricChange';
import { isArea } from '@/lib/history';
import { getWeekDateRange } from '@/lib/weeks';

/**
 * @typedef {import('./beforeAfter').BeforeAfter &
 *   Partial<import('./classification/weekFindings').Finding>} MomentFinding
 *
 * @typedef {object} MomentComparison
 * @property {'waiting'|'partial'|'complete'} state - Whether none, some or all of the weeks of the
 *   after-period are closed.
 * @property {number} afterWeekCount - Closed weeks of the after-period.
 * @property {boolean} isBeforePeriodInsufficient - Whether it has ended without any mean.
 * @property {MomentFinding[]} findings - One per subject, in subject order.
 */

function classifyMeans({ subject, before, after, isComparable }) {
	if (!isComparable) return { kind: null };
	const means = { previous: before.mean, current: after.mean };
	if (isArea(subject)) return classifyAreaChange(means);
	const spread = medianAbsoluteDeviation(omitNulls(before.values));
	return classifyMetricChange({ ...means, baseline: before.mean, spread });
}

function getState(afterWeekCount) {
	if (afterWeekCount === 0) return 'waiting';
	return afterWeekCount < PERIOD_WEEK_COUNT ? 'partial' : 'complete';
}

/**
 * Classifies every subject's change around a moment, with the thresholds of the weekly report.
 *
 * @param {import('./history').History} history
 * @param {string[]} closedWeekIds - As `computeBeforeAfter` requires them.
 * @returns {MomentComparison}
 */
export function compareAroundMoment(history, closedWeekIds) {
	const afterWeekCount = closedWeekIds.slice(PERIOD_WEEK_COUNT).length;
	const findings = SUBJECT_IDS.map((subject) => {
		const beforeAfter = computeBeforeAfter(history, subject, closedWeekIds);
		return { ...beforeAfter, ...classifyMeans(beforeAfter) };
	});
	const isBeforePeriodInsufficient =
		closedWeekIds.length >= PERIOD_WEEK_COUNT &&
		findings.every(({ before }) => before.mean === null);
	return { state: getState(afterWeekCount), afterWeekCount, isBeforePeriodInsufficient, findings };
}

/**
 * @param {string} weekId - The week of the moment.
 * @returns {{before: object, after: object, firstComparisonDate: string}} The `startDate` and
 *   `endDate` of each period, and the Monday on which enough weeks are closed for a comparison.
 */
export function getMomentDates(weekId) {
	const weeks = listPeriodWeekIds(weekId).map(getWeekDateRange);
	const beforeWeeks = weeks.slice(0, PERIOD_WEEK_COUNT);
	const afterWeeks = weeks.slice(PERIOD_WEEK_COUNT);
	const getRange = (period) => ({ startDate: period[0].startDate, endDate: period.at(-1).endDate });
	return {
		before: getRange(beforeWeeks),
		after: getRange(afterWeeks),
		firstComparisonDate: afterWeeks[MIN_PERIOD_VALUE_COUNT].startDate,
	};
}

/**
 * @param {number} afterWeekCount
 * @returns {string} For example "2 of 4 weeks so far".
 */
export function formatElapsedWeeks(afterWeekCount) {
	return `${afterWeekCount} of ${PERIOD_WEEK_COUNT} weeks so far`;
}
