import { rankChanges } from '@/lib/changeItems';
import { classifyWeek } from '@/lib/classification/weekFindings';
import { formatSummary } from '@/lib/summary';
import { offsetWeekId } from '@/lib/weeks';

/**
 * @typedef {object} Report
 * @property {string} weekId
 * @property {string|null} comparedWeekId - Null for the first version.
 * @property {string} summary
 * @property {boolean} isQuiet
 * @property {boolean} hasData - False for a week with no value and no answer.
 * @property {import('./classification/weekFindings').Finding[]} findings - One per subject.
 */

/**
 * @param {import('./history').History} history - As `classifyWeek` requires it.
 * @param {{weekId: string, versionNumber: number}} version
 * @returns {Report}
 */
export function createReport(history, { weekId, versionNumber }) {
	const findings = classifyWeek(history, weekId);
	const changes = rankChanges(findings);
	return {
		weekId,
		comparedWeekId: versionNumber === 1 ? null : offsetWeekId(weekId, -1),
		summary: formatSummary(changes, versionNumber),
		isQuiet: changes.length === 0,
		hasData: findings.some(
			({ current, reason }) => current !== null || reason === 'not_applicable',
		),
		findings,
	};
}
