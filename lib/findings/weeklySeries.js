import { SUBJECTS } from '@/constants/subjects';
import { formatCurrentValue } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatCount } from '@/lib/textFormats';
import { getWeekOffset } from '@/lib/weeks';

/**
 * @typedef {object} WeeklySeries
 * @property {Array<Array<{weekIndex: number, value: number}>>} segments - Runs of consecutive
 *   weeks with a value. The first week has index 0.
 * @property {number} lastWeekIndex - Index of the finding's own week.
 * @property {number|null} current
 * @property {{min: number, max: number}|null} usualRange
 * @property {{min: number, max: number}} domain - Contains every value and the usual range.
 * @property {string} summary - For screen readers.
 */

function splitAtGaps(points) {
	const segments = [];
	for (const point of points) {
		const segment = segments.at(-1);
		if (segment?.at(-1).weekIndex === point.weekIndex - 1) segment.push(point);
		else segments.push([point]);
	}
	return segments;
}

function computeDomain({ subject, usualRange }, points) {
	if (isArea(subject)) return { min: 1, max: SUBJECTS[subject].answerLabels.length };
	const values = points.map(({ value }) => value);
	if (usualRange) values.push(usualRange.min, usualRange.max);
	return { min: Math.min(...values), max: Math.max(...values) };
}

function summarizeSeries(finding, gapCount) {
	const { subject, baselineWeeks, usualRange } = finding;
	const formatValue = (value) => formatSubjectValue(subject, value);
	const earlierValues = baselineWeeks.map(({ value }) => formatValue(value));
	return [
		`Earlier weeks, oldest first: ${earlierValues.join('; ')}.`,
		gapCount > 0 && `${formatCount(gapCount, 'week')} left out.`,
		`This version: ${formatCurrentValue(finding)}.`,
		usualRange && `Usual range: ${formatValue(usualRange.min)} to ${formatValue(usualRange.max)}.`,
	]
		.filter(Boolean)
		.join(' ');
}

/**
 * Lays out a finding's baseline weeks and its own week on the calendar, so gaps keep their width.
 *
 * @param {import('../classification/weekFindings').Finding} finding
 * @param {string} weekId - The finding's week.
 * @returns {WeeklySeries|null} Null without an earlier value.
 */
export function createWeeklySeries(finding, weekId) {
	const { baselineWeeks, current, usualRange } = finding;
	if (baselineWeeks.length === 0) return null;

	const getWeekIndex = (id) => getWeekOffset(baselineWeeks[0].weekId, id);
	const points = [...baselineWeeks, { weekId, value: current }]
		.filter(({ value }) => value !== null)
		.map((week) => ({ weekIndex: getWeekIndex(week.weekId), value: week.value }));
	const lastWeekIndex = getWeekIndex(weekId);
	return {
		segments: splitAtGaps(points),
		lastWeekIndex,
		current,
		usualRange,
		domain: computeDomain(finding, points),
		summary: summarizeSeries(finding, lastWeekIndex - baselineWeeks.length),
	};
}
