import { SUBJECTS } from '@/constants/subjects';
import { MIN_BASELINE_WEEK_COUNT } from '@/lib/classification/baseline';
import { MIN_CHANGE_RATIO } from '@/lib/classification/metricChange';
import { formatLowerBoundRemark } from '@/lib/findings/changeText';
import { formatAmount, getSleepBasisNames } from '@/lib/findings/valueText';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatCount, formatInteger } from '@/lib/textFormats';
import { MIN_COVERED_DAY_COUNT } from '@/lib/weeklySamples';

const MIN_CHANGE_TEXT = `${formatInteger(MIN_CHANGE_RATIO * 100)}%`;

function getNoun({ subject }) {
	return SUBJECTS[subject].label.toLowerCase();
}

function formatWeeklyAmount(subject, value, isLowerBound) {
	const { aggregation, period } = SUBJECTS[subject];
	const amount = formatAmount(subject, value);
	if (aggregation === 'mean') return `${amount} ${period}`;
	return isLowerBound ? `at least ${amount}` : amount;
}

function formatCurrentAmount({ subject, current, isCurrentLowerBound }) {
	return formatWeeklyAmount(subject, current, isCurrentLowerBound);
}

function formatPreviousAmount({ subject, previous, isPreviousLowerBound }) {
	return formatWeeklyAmount(subject, previous, isPreviousLowerBound);
}

function describeUsualRange({ subject, usualRange, baselineWeeks }) {
	const min = formatSubjectValue(subject, usualRange.min);
	const max = `${formatAmount(subject, usualRange.max)} ${SUBJECTS[subject].period}`;
	return `Your usual range is ${min} to ${max}, from ${baselineWeeks.length} earlier weeks.`;
}

/** Explains why the reference is not the baseline. */
function describeAbsentRange({ subject, baseline, baselineWeeks }) {
	const weekCount = baselineWeeks.length;
	if (baseline === 0) {
		return `Most of the ${weekCount} weeks in your baseline had none, so there is no usual range.`;
	}
	const qualifier = subject === 'sleep_minutes' ? 'measured the same way' : 'with data';
	const availability = weekCount === 0 ? 'none' : `only ${weekCount}`;
	return `A baseline needs ${MIN_BASELINE_WEEK_COUNT} earlier weeks ${qualifier}, and this version has ${availability}.`;
}

function describeReference(finding) {
	if (finding.referenceType === 'baseline') return describeUsualRange(finding);
	const amounts = `${formatCurrentAmount(finding)}, against ${formatPreviousAmount(finding)}`;
	return `${describeAbsentRange(finding)} This week is compared with the week before instead: ${amounts}.`;
}

function describeMissingCause(finding, { isSourceDisconnected }) {
	const { subject, daysCovered } = finding;
	if (isSourceDisconnected) {
		return 'Health data is not connected, so nothing could be read for this week.';
	}
	if (daysCovered > 0) {
		const days = formatCount(daysCovered, 'recorded day');
		return `This week has only ${days}, and a weekly figure needs at least ${MIN_COVERED_DAY_COUNT}.`;
	}
	const absence = `No record of ${getNoun(finding)} was found for this week.`;
	if (SUBJECTS[subject].aggregation === 'mean') return absence;
	return `${absence} That counts as none only when every day has other health data and your earlier sessions can still be read.`;
}

function describeRangeDeviation({ subject, kind, current, usualRange, isSignificant }) {
	const isIncrease = kind === 'increased';
	const limit = isIncrease ? usualRange.max : usualRange.min;
	// The threshold is inclusive, so a listed value can be displayed as equal to the limit.
	const isAtLimit = formatSubjectValue(subject, current) === formatSubjectValue(subject, limit);
	const positions = isAtLimit
		? { increased: 'reached its upper limit', decreased: 'reached its lower limit' }
		: { increased: 'was above it', decreased: 'was below it' };
	return isSignificant
		? `This week ${positions[kind]}, and stands out: the difference from your baseline is more than your day-to-day ups and downs explain.`
		: `This week ${positions[kind]}, though your day-to-day ups and downs could explain a difference of this size.`;
}

const SENTENCES_BY_REASON = {
	no_value: (finding, version) => [
		describeMissingCause(finding, version),
		'Missing data is never counted as zero, and stays out of your baseline.',
	],
	value_appeared: (finding) => [
		finding.hasEarlierValue
			? `This week has enough data for ${getNoun(finding)}, and the week before did not.`
			: `This is the first week with enough data for ${getNoun(finding)}.`,
		'That is a change in what was recorded, not necessarily in what you did.',
	],
	rose_from_zero: (finding) => [
		`The week before had no ${getNoun(finding)}, with every day recorded.`,
		`This week had ${formatCurrentAmount(finding)}.`,
	],
	fell_to_zero: (finding) => [
		`This week had no ${getNoun(finding)}, after ${formatPreviousAmount(finding)} the week before.`,
		'Every day was recorded, so this is a real zero and not missing data.',
	],
	no_reference: (finding) => [
		finding.previous === 0
			? `This week had no ${getNoun(finding)}, and neither did the week before.`
			: `This week had no ${getNoun(finding)}, and the week before has no figure to compare with.`,
		describeAbsentRange(finding),
	],
	sleep_basis_changed: (finding) => [describeAbsentRange(finding)],
	inside_usual_range: (finding) => [describeUsualRange(finding), 'This week was inside it.'],
	outside_usual_range: (finding) => [describeUsualRange(finding), describeRangeDeviation(finding)],
	close_to_previous: (finding) => [
		describeReference(finding),
		`Only a difference of ${MIN_CHANGE_TEXT} or more is listed.`,
	],
	differs_from_previous: (finding) => [
		describeReference(finding),
		`A difference of ${MIN_CHANGE_TEXT} or more is listed.`,
	],
	current_is_lower_bound: (finding) => [
		describeReference(finding),
		'This week’s total is lower, but a partly recorded week is never listed as a decrease.',
	],
	previous_is_lower_bound: (finding) => [
		describeReference(finding),
		'The week before was only partly recorded, so this is not listed as an increase.',
	],
};

function describeSleepBasisChange(finding) {
	const { currentBasis, otherBasis } = getSleepBasisNames(finding);
	return `This week measured ${currentBasis}, and the week before measured ${otherBasis}. Time in bed runs longer, so the two are never compared.`;
}

/**
 * @param {import('../classification/weekFindings').Finding} finding - Of a metric.
 * @param {{isSourceDisconnected: boolean}} version
 * @returns {string} A paragraph on the rule that `finding.reason` names.
 */
export function explainMetric(finding, version) {
	return [
		finding.isSleepBasisChanged && describeSleepBasisChange(finding),
		...SENTENCES_BY_REASON[finding.reason](finding, version),
		formatLowerBoundRemark(finding),
	]
		.filter(Boolean)
		.join(' ');
}
