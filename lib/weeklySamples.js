import { mean, sum } from 'simple-statistics';

import { SUBJECTS } from '@/constants/subjects';
import { omitNulls } from '@/lib/arrays';
import { DAYS_PER_WEEK, listWeekDates } from '@/lib/weeks';

export const MIN_COVERED_DAY_COUNT = 3;

/**
 * @typedef {object} MetricSample
 * @property {string} weekId
 * @property {string} metric
 * @property {number|null} value - Null exactly when `daysCovered` is below 3.
 * @property {number} daysCovered - Count of non-null `dailyValues`.
 * @property {Array<number|null>} dailyValues - Monday first.
 * @property {'asleep'|'in_bed'|null} sleepBasis - Set only on a sleep sample with a covered day.
 */

/**
 * Aggregates seven daily values. Without `dailyValues`, the sample is one without data.
 *
 * @param {Pick<MetricSample, 'weekId'|'metric'> & Partial<MetricSample>} sample
 * @returns {MetricSample}
 */
export function createMetricSample({
	weekId,
	metric,
	dailyValues = Array(DAYS_PER_WEEK).fill(null),
	sleepBasis = null,
}) {
	const coveredValues = omitNulls(dailyValues);
	const hasValue = coveredValues.length >= MIN_COVERED_DAY_COUNT;
	const aggregateValues = SUBJECTS[metric].aggregation === 'mean' ? mean : sum;
	return {
		weekId,
		metric,
		value: hasValue ? aggregateValues(coveredValues) : null,
		daysCovered: coveredValues.length,
		dailyValues,
		sleepBasis: coveredValues.length > 0 ? sleepBasis : null,
	};
}

/** Time asleep is preferred. When neither basis suffices, the one with more days is retained. */
function selectSleepValues(asleepValues, inBedValues) {
	const asleepDayCount = omitNulls(asleepValues).length;
	return asleepDayCount >= Math.min(MIN_COVERED_DAY_COUNT, omitNulls(inBedValues).length)
		? { dailyValues: asleepValues, sleepBasis: 'asleep' }
		: { dailyValues: inBedValues, sleepBasis: 'in_bed' };
}

function hasValueOn(seriesList, date) {
	return seriesList.some((series) => series.has(date));
}

/**
 * @param {import('./dailyValues').DailyValues} dailyValues
 * @param {string} weekId
 * @returns {boolean} Whether any metric has a daily value in the week.
 */
export function hasDailyValues(dailyValues, weekId) {
	return listWeekDates(weekId).some((date) => hasValueOn(Object.values(dailyValues), date));
}

/** Steps and sleep show which days a device recorded. Without them, every elapsed day counts. */
function computeCoverage(dailyValues, dates, { today, hasEarlierStepsOrSleep }) {
	const { steps, asleepMinutes, inBedMinutes } = dailyValues;
	const coverage = dates.map((date) => hasValueOn(Object.values(dailyValues), date));
	const hasStepsOrSleep =
		hasEarlierStepsOrSleep ||
		dates.some((date) => hasValueOn([steps, asleepMinutes, inBedMinutes], date));
	if (hasStepsOrSleep || !coverage.includes(true)) return coverage;
	return dates.map((date) => date <= today);
}

/**
 * Computes the five metric samples of one week.
 *
 * A total without samples is 0 only when all 7 days are covered and its type is known to be
 * readable. Otherwise it has no data.
 *
 * @param {import('./dailyValues').DailyValues} dailyValues
 * @param {object} week
 * @param {string} week.weekId
 * @param {string} week.today - `yyyy-MM-dd`.
 * @param {boolean} week.hasEarlierStepsOrSleep - Whether an earlier week has a day of either.
 * @param {Set<string>} week.readableMetrics - Totals whose earlier samples still read back.
 * @returns {MetricSample[]} In subject order.
 */
export function computeWeeklySamples(dailyValues, week) {
	const { weekId, readableMetrics } = week;
	const dates = listWeekDates(weekId);
	const coverage = computeCoverage(dailyValues, dates, week);
	const selectWeek = (series) => dates.map((date) => series.get(date) ?? null);

	function createTotalSample(metric, series) {
		const hasSamples = dates.some((date) => series.get(date) > 0);
		const isKnownZero = readableMetrics.has(metric) && !coverage.includes(false);
		if (!hasSamples && !isKnownZero) return createMetricSample({ weekId, metric });
		const values = dates.map((date, index) => (coverage[index] ? (series.get(date) ?? 0) : null));
		return createMetricSample({ weekId, metric, dailyValues: values });
	}

	const sleepValues = selectSleepValues(
		selectWeek(dailyValues.asleepMinutes),
		selectWeek(dailyValues.inBedMinutes),
	);
	return [
		createMetricSample({ weekId, metric: 'sleep_minutes', ...sleepValues }),
		createMetricSample({ weekId, metric: 'steps', dailyValues: selectWeek(dailyValues.steps) }),
		createTotalSample('workout_count', dailyValues.workoutCount),
		createTotalSample('workout_minutes', dailyValues.workoutMinutes),
		createTotalSample('mindful_minutes', dailyValues.mindfulMinutes),
	];
}
