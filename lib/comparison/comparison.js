import { classifyWeek } from '@/lib/classification/weekFindings';
import { createHistory } from '@/lib/history';

/**
 * @typedef {{weekId: string, versionNumber: number}} Version
 *
 * @typedef {object} Comparison
 * @property {Version} olderVersion - Supplies `previous` in each finding.
 * @property {Version} newerVersion - Supplies `current`.
 * @property {import('../classification/weekFindings').Finding[]} findings - Without baselines.
 */

function adaptFinding(finding) {
	if (finding.reason === 'small_move') return { ...finding, kind: 'changed' };
	// Only the older value is displayed, so its basis labels the row.
	if (finding.kind === 'missing') return { ...finding, sleepBasis: finding.baselineSleepBasis };
	return finding;
}

/**
 * Classifies the newer of two versions against the older. An area that differs by one point is
 * `changed`.
 *
 * @param {import('../history').WeekRecord[]} records - Those of the two versions only.
 * @param {[Version, Version]} versions - Different versions, in either order.
 * @returns {Comparison}
 */
export function createComparison(records, versions) {
	const [olderVersion, newerVersion] = [...versions].sort(
		(first, second) => first.versionNumber - second.versionNumber,
	);
	const findings = classifyWeek(createHistory(records), newerVersion.weekId, olderVersion.weekId);
	return { olderVersion, newerVersion, findings: findings.map(adaptFinding) };
}
