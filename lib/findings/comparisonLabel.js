import { rankChanges } from '@/lib/changeItems';

function isContraryToPrevious({ reason, previous, current, baseline }) {
	if (reason !== 'outside_usual_range') return false;
	return previous === null || Math.sign(current - previous) !== Math.sign(current - baseline);
}

/**
 * Names what a report's summary compares with. That is the baseline when the summary's direction
 * does not hold against the preceding version.
 *
 * @param {{versionNumber: number, findings: object[]}} report
 * @returns {string} For example "compared with v11".
 */
export function formatComparisonLabel({ versionNumber, findings }) {
	if (versionNumber === 1) return 'first version';
	const [largestChange] = rankChanges(findings);
	return largestChange && isContraryToPrevious(largestChange)
		? 'compared with your baseline'
		: `compared with v${versionNumber - 1}`;
}
