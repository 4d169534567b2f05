import { rankChanges } from '@/lib/changeItems';
import { createCardChange } from '@/lib/share/cardChange';
import { getSubjectLabel } from '@/lib/subjectFormats';
import { formatSummary, NO_DATA_TEXT } from '@/lib/summary';
import { formatCount, formatList } from '@/lib/textFormats';

export const MAX_CARD_CHANGE_COUNT = 3;

/**
 * Everything that a template may show. It holds no daily value, earlier week, note or moment.
 *
 * @typedef {object} CardContent
 * @property {number} versionNumber
 * @property {string} summary
 * @property {string|null} remark - Qualifies the summary of an open week or a week without data.
 * @property {import('./cardChange').CardChange[]} changes - The selected ones, largest first.
 * @property {number} totalChangeCount - Of the week, selected or not.
 */

function formatFirstVersionSummary(selectedChanges, omittedCount) {
	const nouns = selectedChanges.map(({ subject, sleepBasis }) =>
		getSubjectLabel(subject, sleepBasis).toLowerCase(),
	);
	const remainder = formatCount(omittedCount, nouns.length > 0 ? 'other thing' : 'thing');
	return `Your first version records ${formatList([...nouns, remainder])}.`;
}

function formatCardSummary(selectedChanges, omittedChanges, versionNumber) {
	const omittedCount = omittedChanges.length;
	if (omittedCount === 0) return formatSummary(selectedChanges, versionNumber);
	if (versionNumber === 1) return formatFirstVersionSummary(selectedChanges, omittedCount);
	if (selectedChanges.length === 0)
		return `${formatCount(omittedCount, 'thing')} changed this week.`;
	// `formatSummary` names only the first change, and counts the rest.
	return formatSummary([...selectedChanges, ...omittedChanges], versionNumber);
}

function getRemark({ status, hasData }) {
	if (status === 'open') return 'This week is still in progress.';
	return hasData ? null : NO_DATA_TEXT;
}

/**
 * Creates the content of a share card. A change that is not selected is counted but never named.
 *
 * @param {import('../report').Report & {versionNumber: number, status: string}} report
 * @param {string[]|null} selectedSubjects - Null selects the largest changes.
 * @returns {CardContent} With at most `MAX_CARD_CHANGE_COUNT` changes.
 */
export function createCardContent(report, selectedSubjects) {
	const { findings, versionNumber } = report;
	const changes = rankChanges(findings);
	const selectedChanges = changes
		.filter(({ subject }) => selectedSubjects === null || selectedSubjects.includes(subject))
		.slice(0, MAX_CARD_CHANGE_COUNT);
	const omittedChanges = changes.filter((change) => !selectedChanges.includes(change));
	return {
		versionNumber,
		summary: formatCardSummary(selectedChanges, omittedChanges, versionNumber),
		remark: getRemark(report),
		changes: selectedChanges.map(createCardChange),
		totalChangeCount: changes.length,
	};
}

/**
 * @param {CardContent} content
 * @returns {string} The card as sentences for a screen reader.
 */
export function formatSpokenCard({ summary, remark, changes }) {
	const changeSentences = changes.map(({ label, longText }) => `${label}: ${longText}.`);
	return [summary, remark, ...changeSentences].filter(Boolean).join(' ');
}
