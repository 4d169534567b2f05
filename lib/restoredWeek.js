import { parseISO } from 'date-fns/parseISO';

import { getSeriesName } from '@/lib/dailyValues';
import { getLocalDate, listWeekDates } from '@/lib/weeks';

/**
 * Removes the step count of the day on which a sample was read, once that day has ended. The count
 * covers only part of the day, and would otherwise appear as a decrease.
 *
 * @param {object} sample - A backup's sample of its open week.
 * @param {string} today - `yyyy-MM-dd`.
 * @returns {object} `sample` itself for any other metric.
 */
export function omitPartialDay(sample, today) {
	const fetchDate = getLocalDate(parseISO(sample.fetchedAt));
	if (sample.metric !== 'steps' || fetchDate >= today) return sample;
	const dayIndex = listWeekDates(sample.weekId).indexOf(fetchDate);
	const dailyValues = sample.dailyValues.map((value, index) => (index === dayIndex ? null : value));
	return { ...sample, dailyValues };
}

/**
 * Adds the days of stored samples to those of a read, because the week in which a backup was made
 * can be split between two phones. A day that both have keeps the higher value.
 *
 * @param {import('./dailyValues').DailyValues} dailyValues
 * @param {import('./weeklySamples').MetricSample[]} samples
 * @returns {import('./dailyValues').DailyValues}
 */
export function mergeStoredDays(dailyValues, samples) {
	const mergedValues = { ...dailyValues };
	for (const sample of samples) {
		const series = new Map(dailyValues[getSeriesName(sample)]);
		for (const [dayIndex, date] of listWeekDates(sample.weekId).entries()) {
			const storedValue = sample.dailyValues[dayIndex];
			if (storedValue > (series.get(date) ?? 0)) series.set(date, storedValue);
		}
		mergedValues[getSeriesName(sample)] = series;
	}
	return mergedValues;
}
