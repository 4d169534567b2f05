import { SUBJECTS } from '@/constants/subjects';
import { getSeriesName } from '@/lib/dailyValues';
import { mergeStoredDays } from '@/lib/restoredWeek';
import { computeWeeklySamples, createMetricSample } from '@/lib/weeklySamples';
import { listWeekDates } from '@/lib/weeks';

function getSampleKey({ weekId, metric }) {
	return `${weekId}:${metric}`;
}

function hasActivity(sample) {
	return sample.dailyValues.some((value) => value > 0);
}

function isReadBack(sample, dailyValues) {
	return listWeekDates(sample.weekId).some((date) => dailyValues[getSeriesName(sample)].has(date));
}

function isSameSample(first, second) {
	return (
		first.sleepBasis === second.sleepBasis &&
		first.dailyValues.every((value, index) => value === second.dailyValues[index])
	);
}

function canReplaceSample(readSample, storedSample, { openWeekId, restoredWeekId }) {
	const addedDayCount = readSample.daysCovered - storedSample.daysCovered;
	if (restoredWeekId !== null && readSample.weekId < restoredWeekId) return addedDayCount > 0;
	if (openWeekId !== null && readSample.weekId < openWeekId) return addedDayCount >= 0;
	return true;
}

/**
 * Returns the samples that a health read changes.
 *
 * A read replaces any sample of a week that is still open. In a closed week it must cover at least
 * as many days as the stored sample, and in a backup's closed week more, so history survives a
 * revoked type and a new phone.
 *
 * @param {object} read
 * @param {string[]} read.weekIds - The weeks that were read, oldest first.
 * @param {import('./dailyValues').DailyValues} read.dailyValues
 * @param {string} read.today - `yyyy-MM-dd`.
 * @param {string[]} read.readableMetrics - Totals whose latest samples before `weekIds` read back.
 * @param {object} stored
 * @param {import('./weeklySamples').MetricSample[]} stored.samples - Those of `read.weekIds`.
 * @param {string|null} stored.openWeekId - Null while no week is stored.
 * @param {string|null} stored.restoredWeekId - The open week of the latest restored backup.
 * @param {boolean} stored.hasEarlierStepsOrSleep - Whether a week before `weekIds` has either.
 * @returns {import('./weeklySamples').MetricSample[]} Oldest first.
 */
export function reconcileSamples(read, stored) {
	const storedSamples = new Map(stored.samples.map((sample) => [getSampleKey(sample), sample]));
	const dailyValues = mergeStoredDays(
		read.dailyValues,
		stored.samples.filter(({ weekId }) => weekId === stored.restoredWeekId),
	);
	const readableMetrics = new Set(read.readableMetrics);
	let { hasEarlierStepsOrSleep } = stored;
	const changedSamples = [];

	for (const weekId of read.weekIds) {
		const week = { weekId, today: read.today, hasEarlierStepsOrSleep, readableMetrics };

		for (const readSample of computeWeeklySamples(dailyValues, week)) {
			const { metric } = readSample;
			const storedSample =
				storedSamples.get(getSampleKey(readSample)) ?? createMetricSample({ weekId, metric });
			const sample = canReplaceSample(readSample, storedSample, stored) ? readSample : storedSample;
			if (!isSameSample(sample, storedSample)) changedSamples.push(sample);

			// The latest week with activity is the evidence for the weeks after it.
			if (!hasActivity(sample)) continue;
			if (SUBJECTS[metric].aggregation === 'mean') hasEarlierStepsOrSleep = true;
			else if (isReadBack(sample, read.dailyValues)) readableMetrics.add(metric);
			else readableMetrics.delete(metric);
		}
	}
	return changedSamples;
}
