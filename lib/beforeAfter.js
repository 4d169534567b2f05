import { mean } from 'simple-statistics';

import { omitNulls } from '@/lib/arrays';
import { selectComparableValues } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { listWeekIds, offsetWeekId } from '@/lib/weeks';

export const PERIOD_WEEK_COUNT = 4;
export const MIN_PERIOD_VALUE_COUNT = 2;

/**
 * @typedef {object} Period
 * @property {Array<number|null>} values - One per closed week, oldest first.
 * @property {number|null} mean - Null with fewer than `MIN_PERIOD_VALUE_COUNT` non-null values.
 *
 * @typedef {object} BeforeAfter
 * @property {string} subject
 * @property {'asleep'|'in_bed'|null} sleepBasis
 * @property {Period} before
 * @property {Period} after
 * @property {boolean} isComparable - Whether both periods have a mean.
 */

/**
 * @param {string} pivotWeekId - The first week of the after-period.
 * @returns {string[]} The week ids of both periods, oldest first.
 */
export function listPeriodWeekIds(pivotWeekId) {
	return listWeekIds(
		offsetWeekId(pivotWeekId, -PERIOD_WEEK_COUNT),
		offsetWeekId(pivotWeekId, PERIOD_WEEK_COUNT - 1),
	);
}

function createPeriod(values) {
	const numbers = omitNulls(values);
	return { values, mean: numbers.length < MIN_PERIOD_VALUE_COUNT ? null : mean(numbers) };
}

/**
 * @param {Array<number|null>} values - Weekly values from the first week of the before-period on.
 * @returns {Pick<BeforeAfter, 'before'|'after'|'isComparable'>}
 */
export function splitIntoPeriods(values) {
	const before = createPeriod(values.slice(0, PERIOD_WEEK_COUNT));
	const after = createPeriod(values.slice(PERIOD_WEEK_COUNT));
	return { before, after, isComparable: before.mean !== null && after.mean !== null };
}

/**
 * Computes the two periods that a goal or a moment compares. Lower bounds and sleep of another
 * basis are null, and a null week does not count toward a mean.
 *
 * @param {import('./history').History} history
 * @param {string} subject
 * @param {string[]} closedWeekIds - The closed weeks among those of `listPeriodWeekIds`.
 * @returns {BeforeAfter}
 */
export function computeBeforeAfter(history, subject, closedWeekIds) {
	const { values, sleepBasis } = selectComparableValues(history[subject], closedWeekIds);
	return { subject, sleepBasis, ...splitIntoPeriods(values) };
}

/**
 * @param {BeforeAfter} beforeAfter
 * @returns {string} The spoken summary of the weekly bars.
 */
export function describeWeeklyValues({ subject, before, after }) {
	const formatValues = ({ values }) =>
		values
			.map((value) => (value === null ? 'no data' : formatSubjectValue(subject, value)))
			.join('; ');
	return `Earlier weeks: ${formatValues(before)}. Later weeks: ${formatValues(after)}.`;
}
