import { meetsThreshold } from '@/lib/thresholds';

const LARGE_MOVE_POINTS = 2;
const PERCENT_PER_POINT = 25;

function classifyAnswer({ current, notApplicable, hasPrecedingValue, precedingMove }, move) {
	if (notApplicable) return { kind: null, reason: 'not_applicable' };
	if (current === null) {
		return { kind: hasPrecedingValue ? 'missing' : null, reason: 'not_answered' };
	}
	if (move === null) return { kind: 'added', reason: 'first_answer' };
	if (move === 0) return { kind: null, reason: 'same_answer' };
	if (meetsThreshold(Math.abs(move), LARGE_MOVE_POINTS)) {
		return { kind: move > 0 ? 'increased' : 'decreased', reason: 'large_move' };
	}
	return move === precedingMove
		? { kind: 'changed', reason: 'repeated_small_move' }
		: { kind: null, reason: 'small_move' };
}

/**
 * Classifies the change of an area. `deltaPct` is the move as a share of the scale; it ranks
 * items and is never shown.
 *
 * @param {object} values
 * @param {number|null} values.previous - The latest earlier numeric answer.
 * @param {number|null} values.current
 * @param {boolean} [values.notApplicable]
 * @param {boolean} [values.hasPrecedingValue] - Whether the preceding week has a numeric answer.
 * @param {number|null} [values.precedingMove] - Move between the two preceding weeks.
 * @returns {Partial<import('./weekFindings').Finding>}
 */
export function classifyAreaChange(values) {
	const { previous, current } = values;
	const move = previous === null || current === null ? null : current - previous;
	return {
		...classifyAnswer(values, move),
		previous,
		current,
		reference: previous,
		referenceType: previous === null ? null : 'previous',
		deltaPct: move === null ? null : move * PERCENT_PER_POINT,
		usualRange: null,
	};
}
