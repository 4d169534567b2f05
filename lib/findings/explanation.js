import { explainArea } from '@/lib/findings/areaExplanation';
import { explainMetric } from '@/lib/findings/metricExplanation';
import { findMergedWorkoutMinutes } from '@/lib/findings/sections';
import { isArea } from '@/lib/history';

const MERGED_ITEM_SENTENCE =
	'Your number of workouts changed the same way, so the report shows both on the Workouts card.';

/**
 * Explains why a subject is listed as a change, is not listed, or is missing.
 *
 * @param {import('../classification/weekFindings').Finding} finding - One of `report.findings`.
 * @param {object} report
 * @param {import('../classification/weekFindings').Finding[]} report.findings
 * @param {boolean} report.isSourceDisconnected
 * @returns {{title: string, paragraph: string}}
 */
export function explainFinding(finding, report) {
	const { subject, kind, reason, current } = finding;
	const paragraph = isArea(subject) ? explainArea(finding) : explainMetric(finding, report);
	if (current === null && reason !== 'not_applicable') {
		return { title: 'Why this is missing', paragraph };
	}
	if (kind === null) return { title: 'Why this is not listed as a change', paragraph };

	const isMerged = finding === findMergedWorkoutMinutes(report.findings);
	return {
		title: 'Why this is listed',
		paragraph: isMerged ? `${paragraph} ${MERGED_ITEM_SENTENCE}` : paragraph,
	};
}
