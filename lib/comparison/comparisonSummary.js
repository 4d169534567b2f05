import { SUBJECTS } from '@/constants/subjects';
import { rankChanges } from '@/lib/changeItems';
import { quoteAnswer } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { getSubjectLabel } from '@/lib/subjectFormats';
import { completeSummary, describeMetricDifference } from '@/lib/summary';
import { formatCount, formatLongDuration } from '@/lib/textFormats';

function formatActivity(subject, value) {
	const { unit, label } = SUBJECTS[subject];
	if (unit === 'workout') return formatCount(value, unit);
	return `${formatLongDuration(value)} of ${label.toLowerCase()}`;
}

function describeChange(change, olderName, newerName) {
	const { subject, reason, previous, current } = change;
	const label = getSubjectLabel(subject, change.sleepBasis);
	const presence = `in ${newerName} but not in ${olderName}`;
	switch (reason) {
		case 'value_appeared':
			return `There is enough data for ${label.toLowerCase()} ${presence}`;
		case 'first_answer':
			return `You rated ${label.toLowerCase()} ${presence}`;
		case 'rose_from_zero':
			return `You recorded ${formatActivity(subject, current)} in ${newerName} against none in ${olderName}`;
		case 'fell_to_zero':
			return `You recorded ${formatActivity(subject, previous)} in ${olderName} against none in ${newerName}`;
	}
	if (isArea(subject)) {
		const origin = `${quoteAnswer(subject, previous)} in ${olderName}`;
		return `${label} went from ${origin} to ${quoteAnswer(subject, current)} in ${newerName}`;
	}
	const suffix = `in ${newerName} than in ${olderName}`;
	return describeMetricDifference(
		change,
		subject === 'sleep_minutes' ? `on average ${suffix}` : suffix,
	);
}

/**
 * Writes the one-sentence summary of two arbitrary versions.
 *
 * @param {import('./comparison').Comparison} comparison
 * @returns {string}
 */
export function formatComparisonSummary({ findings, olderVersion, newerVersion }) {
	const [largestChange, ...otherChanges] = rankChanges(findings);
	if (largestChange) {
		const clause = describeChange(
			largestChange,
			`version ${olderVersion.versionNumber}`,
			`version ${newerVersion.versionNumber}`,
		);
		return completeSummary(clause, otherChanges.length);
	}
	return findings.some(({ previous, current }) => previous !== null && current !== null)
		? 'Nothing notable differs between these versions.'
		: 'These versions have no data that can be compared.';
}
