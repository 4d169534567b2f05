import { millisecondsInMinute } from 'date-fns/constants';

/**
 * @typedef {{start: number, end: number}} Interval - Epoch milliseconds.
 */

/**
 * Converts the timestamps of samples to epoch milliseconds.
 *
 * Drops a sample with an unparsable timestamp, or an `end` that is not after its `start`.
 *
 * @param {Array<{start: string, end: string}>} samples - In ECMAScript's date-time format, which
 *   is local time without an offset.
 * @returns {Array<Interval & {sample: object}>} Sorted by `start`, then by `end`.
 */
export function parseIntervals(samples) {
	return samples
		.map((sample) => ({ start: Date.parse(sample.start), end: Date.parse(sample.end), sample }))
		.filter(({ start, end }) => end > start)
		.sort((first, second) => first.start - second.start || first.end - second.end);
}

/**
 * Merges intervals that overlap or are at most `maxGapMinutes` apart.
 *
 * @param {Interval[]} intervals - Sorted by `start`.
 * @param {number} maxGapMinutes
 * @returns {Array<Interval & {minutes: number}>} `minutes` counts overlaps once and excludes gaps.
 */
export function mergeIntervals(intervals, maxGapMinutes) {
	const periods = [];
	for (const { start, end } of intervals) {
		const period = periods.at(-1);
		if (!period || start - period.end > maxGapMinutes * millisecondsInMinute) {
			periods.push({ start, end, durationMs: end - start });
		} else if (end > period.end) {
			period.durationMs += end - Math.max(start, period.end);
			period.end = end;
		}
	}
	return periods.map(({ start, end, durationMs }) => ({
		start,
		end,
		minutes: durationMs / millisecondsInMinute,
	}));
}
