import { SUBJECTS } from '@/constants/subjects';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatCount } from '@/lib/textFormats';
import { DAYS_PER_WEEK } from '@/lib/weeks';

/** @typedef {import('../classification/weekFindings').Finding} Finding */

/**
 * @param {string} metric
 * @param {number} value
 * @returns {string} The value with its unit, for example "9,240 steps", "1 workout" or "7h 15m".
 */
export function formatAmount(metric, value) {
	const { unit } = SUBJECTS[metric];
	if (unit === 'minute') return formatSubjectValue(metric, value);
	return formatCount(unit === 'step' ? Math.round(value) : value, unit);
}

/**
 * @param {string} area
 * @param {number} value
 * @returns {string} The answer's label in quotation marks.
 */
export function quoteAnswer(area, value) {
	return `“${formatSubjectValue(area, value)}”`;
}

function formatBoundedValue(subject, value, isLowerBound) {
	const text = formatSubjectValue(subject, value);
	return isLowerBound ? `At least ${text}` : text;
}

/**
 * @param {Finding} finding
 * @returns {string} `current`, or the reason for its absence.
 */
export function formatCurrentValue({ subject, reason, current, daysCovered, isCurrentLowerBound }) {
	if (current !== null) return formatBoundedValue(subject, current, isCurrentLowerBound);
	if (isArea(subject)) return reason === 'not_applicable' ? 'Not applicable' : 'Not answered';
	return daysCovered > 0 ? 'Too few days' : 'No data';
}

/**
 * @param {Finding} finding
 * @returns {string} `previous`, or the reason for its absence.
 */
export function formatPreviousValue(finding) {
	const { subject, previous } = finding;
	if (previous !== null) return formatBoundedValue(subject, previous, finding.isPreviousLowerBound);
	if (isArea(subject)) return finding.isPrecedingNotApplicable ? 'Not applicable' : 'No answer';
	return finding.isSleepBasisChanged ? 'Not compared' : 'Missing';
}

/**
 * @param {Finding} finding - Of a metric.
 * @returns {string} For example "6 of 7 days recorded".
 */
export function formatCoverage({ daysCovered }) {
	if (daysCovered === 0) return 'No days recorded';
	return `${daysCovered} of ${DAYS_PER_WEEK} days recorded`;
}

/**
 * @param {Finding} finding - Of sleep, with a value.
 * @returns {{currentBasis: string, otherBasis: string}} Names of its basis and of the other one.
 */
export function getSleepBasisNames({ sleepBasis }) {
	return sleepBasis === 'in_bed'
		? { currentBasis: 'time in bed', otherBasis: 'time asleep' }
		: { currentBasis: 'time asleep', otherBasis: 'time in bed' };
}

/**
 * @param {Finding} finding - With a value.
 * @returns {{value: string, unit: string|null}} `current` as a headline, for example "9,240" and
 *   "a day". An answer has no unit.
 */
export function createValueHeadline({ subject, current, isCurrentLowerBound }) {
	const { aggregation, period } = SUBJECTS[subject];
	const units = { mean: period, total: isCurrentLowerBound ? 'or more' : 'in total', answer: null };
	return { value: formatSubjectValue(subject, current), unit: units[aggregation] };
}
