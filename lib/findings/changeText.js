import { SUBJECTS } from '@/constants/subjects';
import { createValueHeadline, formatCoverage } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatInteger } from '@/lib/textFormats';

/** @typedef {import('../classification/weekFindings').Finding} Finding */

// A positive value is never rounded to "100% below".
const MIN_PERCENT_ABOVE_ZERO = -99;
const MOVE_SIZES = ['one step', 'two steps', 'three steps', 'four steps'];

function createDifferenceHeadline({ subject, kind, current, reference }) {
	const { aggregation, unit, period } = SUBJECTS[subject];
	const comparatives = { increased: 'more', decreased: unit === 'minute' ? 'less' : 'fewer' };
	return {
		value: formatSubjectValue(subject, Math.abs(current - reference)),
		unit: aggregation === 'mean' ? `${comparatives[kind]} ${period}` : comparatives[kind],
	};
}

function formatAreaHeadline({ subject, reason, previous, current }) {
	if (reason === 'repeated_small_move') {
		return `${current > previous ? 'Up' : 'Down'} two weeks running`;
	}
	return `${formatSubjectValue(subject, previous)} to ${formatSubjectValue(subject, current)}`;
}

/**
 * @param {Finding} finding - A change item with a value.
 * @returns {{value: string, unit: string|null}} For example "2,140" and "more a day". A headline
 *   in words has no unit.
 */
export function createChangeHeadline(finding) {
	if (finding.kind === 'added') return createValueHeadline(finding);
	if (finding.kind === 'removed') return { value: 'Down to none', unit: null };
	if (isArea(finding.subject)) return { value: formatAreaHeadline(finding), unit: null };
	return createDifferenceHeadline(finding);
}

/**
 * @param {Finding} finding - An increased or decreased metric.
 * @returns {string} Unsigned, for example "30%".
 */
export function formatChangePercent({ deltaPct, current }) {
	const percent = current > 0 ? Math.max(deltaPct, MIN_PERCENT_ABOVE_ZERO) : deltaPct;
	return `${formatInteger(Math.abs(percent))}%`;
}

/**
 * @param {Finding} finding - An increased or decreased metric.
 * @param {string} referenceName
 * @returns {string} For example "30% above your baseline".
 */
export function formatRelativeChange(finding, referenceName) {
	const side = finding.deltaPct > 0 ? 'above' : 'below';
	return `${formatChangePercent(finding)} ${side} ${referenceName}`;
}

/**
 * @param {Finding} finding - Of an area whose answer moved.
 * @returns {string} For example "two steps up".
 */
export function formatAnswerMove({ previous, current }) {
	return `${MOVE_SIZES[Math.abs(current - previous) - 1]} ${current > previous ? 'up' : 'down'}`;
}

/**
 * @param {Finding} finding
 * @returns {string|null} A sentence, when `current` is a lower bound.
 */
export function formatLowerBoundRemark(finding) {
	if (!finding.isCurrentLowerBound) return null;
	return `With ${formatCoverage(finding)}, the real total may be higher.`;
}
