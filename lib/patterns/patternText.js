import { SUBJECTS } from '@/constants/subjects';
import { omitNulls } from '@/lib/arrays';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatCount, formatLongDuration } from '@/lib/textFormats';

/**
 * @typedef {object} Pattern
 * @property {string} subject
 * @property {Array<number|null>} values - One per week of the range, oldest first.
 * @property {import('./trend').Trend} trend
 */

// "Throughout" is claimed only when every value is within this share of the mean.
const MAX_STEADY_DEVIATION_RATIO = 0.1;

// Below these, an amount would be shown as 0.
const MIN_SHOWN_AMOUNTS = { minute: 0.5, step: 0.5, workout: 0.05 };

function formatApproximateAmount(unit, amount, noun = unit) {
	if (unit === 'minute') return formatLongDuration(amount);
	return formatCount(unit === 'step' ? Math.round(Number(amount.toPrecision(2))) : amount, noun);
}

function formatSpan({ start, end }) {
	return `over ${formatCount(end.index - start.index + 1, 'week')}`;
}

function describeFlatMetric({ subject, values, trend: { meanValue } }) {
	const { label, unit, period } = SUBJECTS[subject];
	if (meanValue === 0) return `No ${label.toLowerCase()} in any recorded week.`;
	if (meanValue < MIN_SHOWN_AMOUNTS[unit]) return `Almost no ${label.toLowerCase()} on average.`;

	const amount =
		subject === 'sleep_minutes'
			? formatSubjectValue(subject, meanValue)
			: formatApproximateAmount(unit, meanValue);
	const isSteady = omitNulls(values).every(
		(value) => Math.abs(value - meanValue) <= meanValue * MAX_STEADY_DEVIATION_RATIO,
	);
	return isSteady
		? `Close to ${amount} ${period} throughout.`
		: `Up and down around ${amount} ${period}.`;
}

function describeMovingMetric({ subject, trend }) {
	const { unit, period } = SUBJECTS[subject];
	const change = Math.abs(trend.end.value - trend.start.value);
	const isRising = trend.direction === 'rising';
	const isSlight = change < MIN_SHOWN_AMOUNTS[unit];
	const suffix = `${period} ${formatSpan(trend)}.`;

	if (unit === 'minute') {
		const amount = isSlight ? 'Slightly' : `About ${formatApproximateAmount(unit, change)}`;
		return `${amount} ${isRising ? 'more' : 'less'} ${suffix}`;
	}
	const noun = `${isRising ? 'more' : 'fewer'} ${unit}`;
	return isSlight
		? `Slightly ${noun}s ${suffix}`
		: `About ${formatApproximateAmount(unit, change, noun)} ${suffix}`;
}

/** A fitted value can lie outside the answer scale, so it is clamped. */
function quoteNearestAnswer(area, value) {
	const answer = Math.min(Math.max(Math.round(value), 1), SUBJECTS[area].answerLabels.length);
	return `“${formatSubjectValue(area, answer)}”`;
}

function describeArea({ subject, values, trend }) {
	const meanAnswer = quoteNearestAnswer(subject, trend.meanValue);
	if (trend.direction === 'flat') {
		const isConstant = new Set(omitNulls(values)).size === 1;
		return isConstant ? `${meanAnswer} in every answer.` : `Up and down around ${meanAnswer}.`;
	}
	const startAnswer = quoteNearestAnswer(subject, trend.start.value);
	const endAnswer = quoteNearestAnswer(subject, trend.end.value);
	if (startAnswer !== endAnswer) {
		return `From around ${startAnswer} toward ${endAnswer} ${formatSpan(trend)}.`;
	}
	const direction = trend.direction === 'rising' ? 'up' : 'down';
	return `Slightly ${direction} ${formatSpan(trend)}, and still around ${endAnswer}.`;
}

/**
 * @param {Pattern} pattern
 * @returns {string} One sentence. Its span runs from the first to the last non-null value.
 */
export function describePattern(pattern) {
	if (isArea(pattern.subject)) return describeArea(pattern);
	return pattern.trend.direction === 'flat'
		? describeFlatMetric(pattern)
		: describeMovingMetric(pattern);
}

/**
 * @param {Pattern} pattern
 * @param {Array<{title: string}>} moments
 * @returns {string} What the chart shows, for a screen reader.
 */
export function describePatternChart({ subject, values, trend }, moments) {
	const recordedValues = omitNulls(values);
	const gapCount = values.length - recordedValues.length;
	const [lowest, highest, latest] = [
		Math.min(...recordedValues),
		Math.max(...recordedValues),
		recordedValues.at(-1),
	].map((value) => formatSubjectValue(subject, value));

	return [
		`Chart of ${formatCount(values.length, 'week')}, ${trend.direction}.`,
		`Lowest ${lowest}, highest ${highest}, latest ${latest}.`,
		gapCount > 0 && `${formatCount(gapCount, 'week')} left out.`,
		moments.length > 0 && `Moments: ${moments.map(({ title }) => title).join(', ')}.`,
	]
		.filter(Boolean)
		.join(' ');
}
