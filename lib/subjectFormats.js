import { SUBJECTS } from '@/constants/subjects';
import { formatDecimal, formatInteger, formatShortDuration } from '@/lib/textFormats';

const FORMATTERS_BY_UNIT = {
	minute: formatShortDuration,
	step: formatInteger,
	workout: formatDecimal,
};

/**
 * @param {string} subject
 * @param {'asleep'|'in_bed'|null} [sleepBasis]
 * @returns {string} The subject's label, which for sleep depends on the basis.
 */
export function getSubjectLabel(subject, sleepBasis) {
	return sleepBasis === 'in_bed' ? 'Time in bed' : SUBJECTS[subject].label;
}

function formatAnswer(answerLabels, value) {
	const isHalfway = value % 1 === 0.5;
	if (!isHalfway) return answerLabels[Math.round(value) - 1];
	return `${answerLabels[Math.floor(value) - 1]}–${answerLabels[Math.ceil(value) - 1]}`;
}

/**
 * Formats a weekly value. An answer is shown by its nearest label, or by both when halfway.
 *
 * @param {string} subject
 * @param {number} value - Callers word a missing value themselves.
 * @returns {string} For example "7h 15m", "9,240", "3.5", "Good" or "Okay–Good".
 * @throws {TypeError} When `value` is not a finite number, so that null is never shown as 0.
 */
export function formatSubjectValue(subject, value) {
	if (!Number.isFinite(value)) {
		throw new TypeError(`value of ${subject} must be a finite number, received ${value}`);
	}
	const { answerLabels, unit } = SUBJECTS[subject];
	return answerLabels ? formatAnswer(answerLabels, value) : FORMATTERS_BY_UNIT[unit](value);
}
