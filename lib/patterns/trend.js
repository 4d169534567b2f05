import { linearRegression, linearRegressionLine, mean } from 'simple-statistics';

import { meetsThreshold } from '@/lib/thresholds';

export const MIN_PATTERN_WEEK_COUNT = 12;
const MIN_TREND_RATIO = 0.1;

/**
 * @typedef {object} Trend
 * @property {'rising'|'falling'|'flat'} direction
 * @property {number} meanValue - Mean of the non-null values.
 * @property {{index: number, value: number}} start - Fitted point at the first non-null value.
 * @property {{index: number, value: number}} end - Fitted point at the last non-null value.
 */

function classifyDirection(fittedChange, meanValue) {
	if (meanValue === 0 || !meetsThreshold(Math.abs(fittedChange) / meanValue, MIN_TREND_RATIO)) {
		return 'flat';
	}
	return fittedChange > 0 ? 'rising' : 'falling';
}

/**
 * Fits a least-squares line. x is the index in `values`, so a null keeps its width.
 *
 * @param {Array<number|null>} values - One per calendar week, oldest first. None is negative.
 * @returns {Trend|null} Null with fewer than `MIN_PATTERN_WEEK_COUNT` non-null values.
 */
export function computeTrend(values) {
	const points = values.flatMap((value, index) => (value === null ? [] : [[index, value]]));
	if (points.length < MIN_PATTERN_WEEK_COUNT) return null;

	const getFittedValue = linearRegressionLine(linearRegression(points));
	const [start, end] = [points[0], points.at(-1)].map(([index]) => ({
		index,
		value: getFittedValue(index),
	}));
	const meanValue = mean(points.map(([, value]) => value));
	return {
		direction: classifyDirection(end.value - start.value, meanValue),
		meanValue,
		start,
		end,
	};
}
