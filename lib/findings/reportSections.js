import { SUBJECTS } from '@/constants/subjects';
import {
	createChangeHeadline,
	formatAnswerMove,
	formatLowerBoundRemark,
	formatRelativeChange,
} from '@/lib/findings/changeText';
import { formatContextLine } from '@/lib/findings/contextLine';
import { createSections, findBySubject } from '@/lib/findings/sections';
import {
	formatCoverage,
	formatCurrentValue,
	formatPreviousValue,
	getSleepBasisNames,
} from '@/lib/findings/valueText';
import { createWeeklySeries } from '@/lib/findings/weeklySeries';
import { isArea } from '@/lib/history';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { formatCount } from '@/lib/textFormats';
import { getWeekOffset } from '@/lib/weeks';

const CAPTION_FORMATTERS = {
	value_appeared: ({ baselineWeeks }) =>
		baselineWeeks.length > 0 ? 'Recorded again' : 'Newly recorded',
	rose_from_zero: () => 'After none the week before',
	fell_to_zero: () => 'Every day was recorded',
	outside_usual_range: (finding) => formatRelativeChange(finding, 'your baseline'),
	differs_from_previous: (finding) => formatRelativeChange(finding, 'the week before'),
	first_answer: () => 'Your first answer',
	large_move: (finding) => `Moved ${formatAnswerMove(finding)}`,
	repeated_small_move: () => 'One step each week',
};

function formatSleepBasisRemark(finding) {
	if (!finding.isSleepBasisChanged) return null;
	return `The week before measured ${getSleepBasisNames(finding).otherBasis} instead.`;
}

function formatAnswerGapRemark({ subject, previous, baselineWeeks }, weekId) {
	if (!isArea(subject) || previous === null) return null;
	const weekCount = getWeekOffset(baselineWeeks.at(-1).weekId, weekId);
	if (weekCount === 1) return null;
	return `Your previous answer was ${formatCount(weekCount, 'week')} earlier.`;
}

function formatMinutesRemark(minutes) {
	const { kind, reason } = minutes;
	if (kind === 'removed') {
		return `Workout time was ${formatPreviousValue(minutes).toLowerCase()} the week before.`;
	}
	const prefix = `Workout time: ${formatCurrentValue(minutes).toLowerCase()}`;
	return kind === 'added' ? `${prefix}.` : `${prefix}, ${CAPTION_FORMATTERS[reason](minutes)}.`;
}

function createCard(finding, minutes, { weekId, precedingItems }) {
	const { subject, baseline } = finding;
	const baselineText = baseline === null ? 'Not yet' : formatSubjectValue(subject, baseline);
	return {
		headline: createChangeHeadline(finding),
		caption: CAPTION_FORMATTERS[finding.reason](finding),
		isSignificant: finding.isSignificant,
		series: createWeeklySeries(finding, weekId),
		stats: [
			{ label: 'Previous', value: formatPreviousValue(finding) },
			{ label: 'This version', value: formatCurrentValue(finding) },
			{ label: 'Baseline', value: baselineText },
		],
		remarks: [
			formatContextLine(finding, findBySubject(precedingItems, subject)?.kind),
			formatLowerBoundRemark(finding),
			formatSleepBasisRemark(finding),
			formatAnswerGapRemark(finding, weekId),
			minutes && formatMinutesRemark(minutes),
		].filter(Boolean),
	};
}

function formatRowUnit({ subject }, minutes) {
	if (minutes) return `· ${formatSubjectValue(minutes.subject, minutes.current)}`;
	const { aggregation, period } = SUBJECTS[subject];
	return aggregation === 'mean' ? period : null;
}

function createUnchangedRow(finding, minutes) {
	return {
		value: formatCurrentValue(finding),
		unit: formatRowUnit(finding, minutes),
		remark: finding.isCurrentLowerBound ? formatCoverage(finding) : formatSleepBasisRemark(finding),
	};
}

/** The heading of its section already says "Not applicable". */
function createAbsentRow(finding) {
	return { value: finding.reason === 'not_applicable' ? null : formatCurrentValue(finding) };
}

/**
 * Words the cards and rows of a weekly report.
 *
 * @param {object} report
 * @param {string} report.weekId
 * @param {import('../classification/weekFindings').Finding[]} report.findings
 * @param {Array<{subject: string, kind: string}>} report.precedingItems
 * @returns {import('./sections').Sections}
 */
export function createReportSections(report) {
	return createSections(report.findings, {
		createCard: (finding, minutes) => createCard(finding, minutes, report),
		createUnchangedRow,
		createAbsentRow,
	});
}
