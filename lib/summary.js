import { SUBJECTS } from '@/constants/subjects';
import { quoteAnswer } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { getSubjectLabel } from '@/lib/subjectFormats';
import { formatCount, formatList, formatLongDuration } from '@/lib/textFormats';

export const NO_DATA_TEXT = 'No data was recorded.';
const QUIET_SUMMARY = 'Nothing notable changed this week.';
const SUBJECTS_WITH_PLURAL_LABEL = ['steps', 'workout_count'];

function getNoun({ subject, sleepBasis }) {
	return getSubjectLabel(subject, sleepBasis).toLowerCase();
}

function describeAppearedValue({ subject, sleepBasis, baselineWeeks }) {
	const label = getSubjectLabel(subject, sleepBasis);
	const verb = SUBJECTS_WITH_PLURAL_LABEL.includes(subject) ? 'are' : 'is';
	return `${label} ${verb} ${baselineWeeks.length > 0 ? 'being recorded again' : 'now being recorded'}`;
}

function describeRiseFromZero(change) {
	return change.subject === 'workout_count'
		? `You added ${formatCount(change.current, 'workout')}`
		: `You added ${formatLongDuration(change.current)} of ${getNoun(change)}`;
}

/**
 * Words an increased or decreased metric as a clause.
 *
 * @param {import('./classification/weekFindings').Finding} change
 * @param {string} ending - Follows the amount, for example "than usual".
 * @returns {string}
 */
export function describeMetricDifference(change, ending) {
	const isIncrease = change.kind === 'increased';
	const difference = Math.abs(change.current - change.reference);
	const duration = `${formatLongDuration(difference)} ${isIncrease ? 'more' : 'less'}`;
	const comparative = isIncrease ? 'more' : 'fewer';
	switch (change.subject) {
		case 'sleep_minutes':
			return change.sleepBasis === 'in_bed'
				? `You spent ${duration} in bed ${ending}`
				: `You slept ${duration} ${ending}`;
		case 'steps': {
			const steps = formatCount(Math.round(difference), `${comparative} step`);
			return `You walked ${steps} a day ${ending}`;
		}
		case 'workout_count':
			return `You did ${formatCount(difference, `${comparative} workout`)} ${ending}`;
		case 'workout_minutes':
			return `You worked out ${duration} ${ending}`;
		default:
			return `You spent ${duration} on ${getNoun(change)} ${ending}`;
	}
}

function getDifferenceEnding({ subject, referenceType }) {
	if (SUBJECTS[subject].aggregation === 'mean') return 'on average';
	return referenceType === 'baseline' ? 'than usual' : 'than the week before';
}

function describeMetricChange(change) {
	switch (change.reason) {
		case 'value_appeared':
			return describeAppearedValue(change);
		case 'rose_from_zero':
			return describeRiseFromZero(change);
		case 'fell_to_zero':
			return `You had a week without ${getNoun(change)}`;
		default:
			return describeMetricDifference(change, getDifferenceEnding(change));
	}
}

function describeAreaChange(change) {
	const { subject, reason, previous, current } = change;
	const { label } = SUBJECTS[subject];
	if (reason === 'first_answer') return `You checked in on ${getNoun(change)} for the first time`;
	if (reason === 'repeated_small_move') {
		return `${label} moved ${current > previous ? 'up' : 'down'} two weeks running`;
	}
	return `${label} went from ${quoteAnswer(subject, previous)} to ${quoteAnswer(subject, current)}`;
}

/**
 * @param {string} clause - Describes the largest change.
 * @param {number} otherChangeCount
 * @returns {string} The clause as a sentence that counts the other changes.
 */
export function completeSummary(clause, otherChangeCount) {
	if (otherChangeCount === 0) return `${clause}.`;
	return `${clause}, and ${formatCount(otherChangeCount, 'other thing')} changed.`;
}

/**
 * Writes the one-sentence summary: the largest change, and the count of the others.
 *
 * @param {import('./classification/weekFindings').Finding[]} changes - From `rankChanges`.
 * @param {number} versionNumber - The first version names what it records instead.
 * @returns {string}
 */
export function formatSummary(changes, versionNumber) {
	if (changes.length === 0) return QUIET_SUMMARY;
	if (versionNumber === 1) return `Your first version records ${formatList(changes.map(getNoun))}.`;

	const [largestChange, ...otherChanges] = changes;
	const clause = isArea(largestChange.subject)
		? describeAreaChange(largestChange)
		: describeMetricChange(largestChange);
	return completeSummary(clause, otherChanges.length);
}
