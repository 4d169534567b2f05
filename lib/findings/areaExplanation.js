import { formatAnswerMove } from '@/lib/findings/changeText';
import { quoteAnswer } from '@/lib/findings/valueText';

function describeMove(finding) {
	const { subject, previous, current } = finding;
	const origin = `your previous answer, ${quoteAnswer(subject, previous)}`;
	return `You answered ${quoteAnswer(subject, current)}, ${formatAnswerMove(finding)} from ${origin}.`;
}

function describeRepeatedMove({ subject, previous, current, baselineWeeks }) {
	const [first, second, third] = [baselineWeeks.at(-2).value, previous, current].map((value) =>
		quoteAnswer(subject, value),
	);
	return `Your answer went from ${first} to ${second} to ${third}.`;
}

const SENTENCES_BY_REASON = {
	not_applicable: () => [
		'You marked this as not applicable for the week.',
		'That counts as neither a change nor missing data.',
	],
	not_answered: () => [
		'This question has no answer for this week.',
		'It is left out, and never counted as a low answer.',
	],
	first_answer: ({ subject, current }) => [
		`${quoteAnswer(subject, current)} is your first answer to this question.`,
		'It is the starting point for the next one.',
	],
	same_answer: ({ subject, current }) => [
		`You answered ${quoteAnswer(subject, current)}, the same as your previous answer.`,
	],
	large_move: (finding) => [describeMove(finding), 'A move of two steps or more is listed.'],
	repeated_small_move: (finding) => [
		describeRepeatedMove(finding),
		'A move of one step is listed when it goes the same way two weeks running.',
	],
	small_move: (finding) => [
		describeMove(finding),
		'That is listed only when the week before also moved one step the same way.',
	],
};

/**
 * @param {import('../classification/weekFindings').Finding} finding - Of an area.
 * @returns {string} A paragraph on the rule that `finding.reason` names.
 */
export function explainArea(finding) {
	return SENTENCES_BY_REASON[finding.reason](finding).join(' ');
}
