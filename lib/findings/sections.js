import { CHANGE_KINDS } from '@/constants/changeKinds';
import { rankChanges } from '@/lib/changeItems';
import { getSubjectLabel } from '@/lib/subjectFormats';

/**
 * @typedef {import('../classification/weekFindings').Finding} Finding
 *
 * @typedef {object} ChangeCard
 * @property {{value: string, unit: string|null}} headline
 * @property {string} caption
 * @property {Array<{label: string, value: string}>} stats
 * @property {string[]} remarks - Sentences that qualify the figures.
 * @property {boolean} [isSignificant]
 * @property {import('./weeklySeries').WeeklySeries|null} [series] - The chart of a report.
 * @property {{before: Array<number|null>, after: number[]}|null} [bars] - That of a comparison.
 *
 * @typedef {object} Row
 * @property {string|null} value
 * @property {string} [previousValue]
 * @property {string|null} [unit]
 * @property {string|null} [remark]
 *
 * @typedef {object} Sections - Every card and row also has `subject` and `label`.
 * @property {Array<{kind: string, cards: ChangeCard[]}>} changeGroups
 * @property {Row[]} unchangedRows
 * @property {Row[]} notApplicableRows
 * @property {Row[]} missingRows
 */

function getSectionId({ kind, reason, current }) {
	if (reason === 'not_applicable') return 'not_applicable';
	return current === null ? 'missing' : (kind ?? 'unchanged');
}

/**
 * @param {Array<{subject: string}>} findings - Findings or change items.
 * @param {string} subject
 * @returns {Finding|undefined}
 */
export function findBySubject(findings, subject) {
	return findings.find((finding) => finding.subject === subject);
}

/**
 * Workout time shares the card or row of the workout count when both belong to one section.
 *
 * @param {Finding[]} findings - One per subject.
 * @returns {Finding|null} The finding of workout time, unless it is listed separately.
 */
export function findMergedWorkoutMinutes(findings) {
	const minutes = findBySubject(findings, 'workout_minutes');
	const count = findBySubject(findings, 'workout_count');
	return getSectionId(minutes) === getSectionId(count) ? minutes : null;
}

/**
 * Assigns every subject to one section. Each callback also receives the finding of workout time
 * when that is merged into its first argument, and otherwise null.
 *
 * @param {Finding[]} findings - One per subject.
 * @param {object} wording
 * @param {(finding: Finding, minutes: Finding|null) => ChangeCard} wording.createCard
 * @param {(finding: Finding, minutes: Finding|null) => Row} wording.createUnchangedRow
 * @param {(finding: Finding) => Row} wording.createAbsentRow - For a finding without a value.
 * @returns {Sections}
 */
export function createSections(findings, { createCard, createUnchangedRow, createAbsentRow }) {
	const mergedMinutes = findMergedWorkoutMinutes(findings);

	function listEntries(candidates, sectionId, createEntry) {
		return candidates
			.filter((finding) => finding !== mergedMinutes && getSectionId(finding) === sectionId)
			.map((finding) => ({
				subject: finding.subject,
				label: getSubjectLabel(finding.subject, finding.sleepBasis),
				...createEntry(finding, finding.subject === 'workout_count' ? mergedMinutes : null),
			}));
	}

	const changes = rankChanges(findings);
	return {
		changeGroups: Object.keys(CHANGE_KINDS)
			.map((kind) => ({ kind, cards: listEntries(changes, kind, createCard) }))
			.filter(({ cards }) => cards.length > 0),
		unchangedRows: listEntries(findings, 'unchanged', createUnchangedRow),
		notApplicableRows: listEntries(findings, 'not_applicable', createAbsentRow),
		missingRows: listEntries(findings, 'missing', createAbsentRow),
	};
}
