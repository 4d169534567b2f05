import { minutesInHour } from 'date-fns/constants';

import { SUBJECTS } from '@/constants/subjects';
import { omitNulls } from '@/lib/arrays';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatInteger } from '@/lib/textFormats';

// The axis covers at least this share on each side of the mean, so that a flat line looks flat.
const MIN_AXIS_MARGIN_RATIO = 0.1;

const AXIS_UNITS = {
	step: { interval: 1000, divisor: 1000, suffix: 'k' },
	workout: { interval: 1, divisor: 1, suffix: '' },
	minute: { interval: 10, divisor: 1, suffix: 'm' },
	hour: { interval: minutesInHour, divisor: minutesInHour, suffix: 'h' },
};
const MAX_MINUTE_AXIS_VALUE = 90;

/** @typedef {{min: number, max: number, minLabel: string, maxLabel: string}} ValueAxis */

/**
 * @param {import('./patternText').Pattern} pattern
 * @returns {ValueAxis} Round bounds that contain every value; for an area, the whole scale.
 */
export function computeValueAxis({ subject, values, trend }) {
	const { unit, answerLabels } = SUBJECTS[subject];
	if (isArea(subject)) {
		const [min, max] = [1, answerLabels.length];
		const formatAnswer = (value) => formatSubjectValue(subject, value);
		return { min, max, minLabel: formatAnswer(min), maxLabel: formatAnswer(max) };
	}

	const coveredValues = [
		...omitNulls(values),
		trend.start.value,
		trend.end.value,
		trend.meanValue * (1 - MIN_AXIS_MARGIN_RATIO),
		trend.meanValue * (1 + MIN_AXIS_MARGIN_RATIO),
	];
	const highestValue = Math.max(...coveredValues);
	const isInHours = unit === 'minute' && highestValue > MAX_MINUTE_AXIS_VALUE;
	const { interval, divisor, suffix } = AXIS_UNITS[isInHours ? 'hour' : unit];
	const min = Math.max(0, Math.floor(Math.min(...coveredValues) / interval) * interval);
	const max = Math.max(min + interval, Math.ceil(highestValue / interval) * interval);
	const formatBound = (bound) => formatInteger(bound / divisor) + (bound === 0 ? '' : suffix);
	return { min, max, minLabel: formatBound(min), maxLabel: formatBound(max) };
}

/**
 * Creates one chart row per week. `fittedValue` is null outside the trend's span and the axis.
 * `isIsolated` marks a value between two gaps, which a line alone would not show.
 *
 * @param {import('./patternText').Pattern} pattern
 * @param {ValueAxis} axis
 * @returns {Array<{index: number, value: number|null, fittedValue: number|null, isIsolated: boolean}>}
 */
export function createChartRows({ values, trend: { start, end } }, axis) {
	const slope = (end.value - start.value) / (end.index - start.index);
	const hasValue = (index) => Number.isFinite(values[index]);

	return values.map((value, index) => {
		const fittedValue = start.value + slope * (index - start.index);
		const isInSpan = index >= start.index && index <= end.index;
		const isOnAxis = fittedValue >= axis.min && fittedValue <= axis.max;
		return {
			index,
			value,
			fittedValue: isInSpan && isOnAxis ? fittedValue : null,
			isIsolated: hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1),
		};
	});
}
