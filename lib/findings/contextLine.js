import { formatSubjectValue } from '@/lib/subjectFormats';

const DIRECTIONS = {
	increased: { sign: 1, side: 'above', further: 'higher', nearer: 'lower' },
	decreased: { sign: -1, side: 'below', further: 'lower', nearer: 'higher' },
};

/** Returns -1, 0 or 1 as the values are displayed, or null when a lower bound leaves it unknown. */
function compareWithPrevious(finding) {
	const { subject, previous, current, isCurrentLowerBound, isPreviousLowerBound } = finding;
	if (formatSubjectValue(subject, current) === formatSubjectValue(subject, previous)) {
		return isCurrentLowerBound || isPreviousLowerBound ? null : 0;
	}
	if (current > previous) return isPreviousLowerBound ? null : 1;
	return isCurrentLowerBound ? null : -1;
}

/**
 * Describes a change against the baseline that runs against the preceding week or repeats it.
 *
 * @param {import('../classification/weekFindings').Finding} finding
 * @param {string} [precedingKind] - Kind of the subject's item in the preceding report.
 * @returns {string|null} Null for any other finding.
 */
export function formatContextLine(finding, precedingKind) {
	const { kind, reason, previous, baseline, isPreviousLowerBound } = finding;
	if (reason !== 'outside_usual_range' || previous === null) return null;

	const { sign, side, further, nearer } = DIRECTIONS[kind];
	if (Math.sign(previous - baseline) !== sign) return null;
	if (kind === 'decreased' && isPreviousLowerBound) {
		return 'The week before was only partly recorded, so its total may have been higher.';
	}

	const prefix = `Still ${side} your baseline`;
	const order = compareWithPrevious(finding);
	if (order === null) return `${prefix}, like the week before.`;
	if (order === 0) return `${prefix}, and the same as the week before.`;
	if (order !== sign) return `${prefix}, though ${nearer} than the week before.`;
	return precedingKind === kind ? `${prefix}, and ${further} than the week before.` : null;
}
