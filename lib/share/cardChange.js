import { CHANGE_KINDS } from '@/constants/changeKinds';
import { createChangeHeadline, formatChangePercent } from '@/lib/findings/changeText';
import { quoteAnswer } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';
import { formatSubjectValue, getSubjectLabel } from '@/lib/subjectFormats';

/**
 * The wording of one change on a share card. Each template shows a subset of it.
 *
 * @typedef {object} CardChange
 * @property {string} subject
 * @property {string} label - For example "Steps".
 * @property {string} kindLabel - For example "Increased".
 * @property {'+'|'−'} sign
 * @property {string} shortText - For example "↑ 30%".
 * @property {string} longText - For example "2,140 more a day than usual".
 * @property {string} figure - For example "+30%".
 * @property {string} figureCaption - Follows `figure`, for example "compared with usual".
 */

const UP = { sign: '+', arrow: '↑', word: 'up' };
const DOWN = { sign: '−', arrow: '↓', word: 'down' };

/** An added value can be below its baseline, and is still an addition. */
function getDirection({ kind, current, reference }) {
	return kind === 'added' || current > reference ? UP : DOWN;
}

function describeArea(change) {
	const { subject, kind, previous, current } = change;
	const answer = formatSubjectValue(subject, current);
	if (kind === 'added') {
		return {
			kindLabel: 'First check-in',
			shortText: answer,
			longText: `Starting at ${quoteAnswer(subject, current)}`,
			figure: answer,
			figureCaption: 'at the first check-in',
		};
	}
	const { arrow, word } = getDirection(change);
	const origin =
		kind === 'changed' ? 'two weeks running' : `from ${quoteAnswer(subject, previous)}`;
	return {
		shortText: `${arrow} ${answer}`,
		longText: createChangeHeadline(change).value,
		figure: answer,
		figureCaption: `${word} ${origin}`,
	};
}

function describeAddedMetric(change) {
	const { value, unit } = createChangeHeadline(change);
	const amount = `${value} ${unit}`;
	if (change.reason === 'rose_from_zero') {
		return { shortText: 'Added', longText: amount, figure: `+${value}`, figureCaption: unit };
	}
	// A value that follows missing data says that recording began, not that behaviour changed.
	return {
		kindLabel: 'Recorded',
		shortText: amount,
		longText: amount,
		figure: value,
		figureCaption: unit,
	};
}

function describeRemovedMetric(change) {
	const { value } = createChangeHeadline(change);
	return {
		shortText: value,
		longText: value,
		figure: formatSubjectValue(change.subject, change.current),
		figureCaption: 'this week',
	};
}

function describeMetricDifference(change) {
	const { sign, arrow } = getDirection(change);
	const { value, unit } = createChangeHeadline(change);
	const percentage = formatChangePercent(change);
	const reference = change.referenceType === 'baseline' ? 'usual' : 'the week before';
	return {
		shortText: `${arrow} ${percentage}`,
		longText: `${value} ${unit} than ${reference}`,
		figure: `${sign}${percentage}`,
		figureCaption: `compared with ${reference}`,
	};
}

function describeChange(change) {
	if (isArea(change.subject)) return describeArea(change);
	if (change.kind === 'added') return describeAddedMetric(change);
	if (change.kind === 'removed') return describeRemovedMetric(change);
	return describeMetricDifference(change);
}

/**
 * Words a change for a share card. An area is shown by its answer, never by a percentage.
 *
 * @param {import('../classification/weekFindings').Finding} change - From `rankChanges`.
 * @returns {CardChange}
 */
export function createCardChange(change) {
	return {
		subject: change.subject,
		label: getSubjectLabel(change.subject, change.sleepBasis),
		kindLabel: CHANGE_KINDS[change.kind].label,
		sign: getDirection(change).sign,
		...describeChange(change),
	};
}
