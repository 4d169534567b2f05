import {
	createChangeHeadline,
	formatAnswerMove,
	formatRelativeChange,
} from '@/lib/findings/changeText';
import { createSections } from '@/lib/findings/sections';
import {
	formatCurrentValue,
	formatPreviousValue,
	getSleepBasisNames,
} from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { formatList } from '@/lib/textFormats';

const CAPTION_FORMATTERS = {
	value_appeared: (finding, { older }) => `Not enough data in ${older}`,
	rose_from_zero: (finding, { older }) => `None in ${older}`,
	fell_to_zero: (finding, { newer }) => `Every day of ${newer} was recorded`,
	differs_from_previous: (finding, { older }) => formatRelativeChange(finding, older),
	first_answer: (finding, { older }) => `${formatPreviousValue(finding)} in ${older}`,
	large_move: (finding) => `Moved ${formatAnswerMove(finding)}`,
	small_move: (finding) => `Moved ${formatAnswerMove(finding)}`,
};

function formatLowerBoundRemark({ isPreviousLowerBound, isCurrentLowerBound }, { older, newer }) {
	const partialNames = [isPreviousLowerBound && older, isCurrentLowerBound && newer].filter(
		Boolean,
	);
	if (partialNames.length === 0) return null;
	return `Some days are missing from ${formatList(partialNames)}.`;
}

function formatMinutesRemark(minutes, { older, newer }) {
	const previous = formatPreviousValue(minutes).toLowerCase();
	const current = formatCurrentValue(minutes).toLowerCase();
	return `Workout time: ${previous} in ${older}, ${current} in ${newer}.`;
}

function listRemarks(finding, minutes, names) {
	return [
		formatLowerBoundRemark(finding, names),
		minutes && formatMinutesRemark(minutes, names),
	].filter(Boolean);
}

function createCard(finding, minutes, names) {
	const { subject, previous, current } = finding;
	return {
		headline: createChangeHeadline(finding),
		caption: CAPTION_FORMATTERS[finding.reason](finding, names),
		bars: isArea(subject) ? null : { before: [previous], after: [current] },
		stats: [
			{ label: `In ${names.older}`, value: formatPreviousValue(finding) },
			{ label: `In ${names.newer}`, value: formatCurrentValue(finding) },
		],
		remarks: listRemarks(finding, minutes, names),
	};
}

function formatOlderValueRemark(finding, { older, newer }) {
	if (!finding.isSleepBasisChanged) return `${formatPreviousValue(finding)} in ${older}.`;
	const { currentBasis, otherBasis } = getSleepBasisNames(finding);
	return `Not compared: ${older} measured ${otherBasis}, and ${newer} measured ${currentBasis}.`;
}

function createUnchangedRow(finding, minutes, names) {
	const remarks = listRemarks(finding, minutes, names);
	const value = formatCurrentValue(finding);
	if (finding.previous === null) return { value, remark: formatOlderValueRemark(finding, names) };
	return { previousValue: formatPreviousValue(finding), value, remark: remarks.join(' ') };
}

function createAbsentRow(finding, names) {
	const isAbsentFromBoth = finding.previous === null && !finding.isPrecedingNotApplicable;
	if (isAbsentFromBoth && finding.reason !== 'not_applicable') return { value: 'Missing in both' };
	return {
		value: finding.reason === 'not_applicable' ? `In ${names.newer}` : `Missing in ${names.newer}`,
		remark: formatOlderValueRemark(finding, names),
	};
}

/**
 * Words the cards and rows of two arbitrary versions, which need not be consecutive.
 *
 * @param {import('./comparison').Comparison} comparison
 * @returns {import('../findings/sections').Sections}
 */
export function createComparisonSections({ findings, olderVersion, newerVersion }) {
	const names = {
		older: `v${olderVersion.versionNumber}`,
		newer: `v${newerVersion.versionNumber}`,
	};
	return createSections(findings, {
		createCard: (finding, minutes) => createCard(finding, minutes, names),
		createUnchangedRow: (finding, minutes) => createUnchangedRow(finding, minutes, names),
		createAbsentRow: (finding) => createAbsentRow(finding, names),
	});
}
