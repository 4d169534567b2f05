import { meetsThreshold } from '@/lib/thresholds';

export const MIN_CHANGE_RATIO = 0.15;
const SPREAD_MULTIPLIER = 1.5;

function selectReference({ previous, baseline, spread }) {
	if (baseline > 0) {
		const threshold = Math.max(MIN_CHANGE_RATIO * baseline, SPREAD_MULTIPLIER * spread);
		return { referenceType: 'baseline', reference: baseline, threshold };
	}
	if (previous > 0) {
		const threshold = MIN_CHANGE_RATIO * previous;
		return { referenceType: 'previous', reference: previous, threshold };
	}
	return { referenceType: null, reference: null, threshold: null };
}

/** Returns null when the value neither appeared nor disappeared. */
function classifyPresence({ previous, current, isSleepBasisChanged }) {
	if (current === null) return { kind: previous === null ? null : 'missing', reason: 'no_value' };
	if (isSleepBasisChanged) return null;
	if (current > 0 && previous === null) return { kind: 'added', reason: 'value_appeared' };
	if (current > 0 && previous === 0) return { kind: 'added', reason: 'rose_from_zero' };
	if (current === 0 && previous > 0) return { kind: 'removed', reason: 'fell_to_zero' };
	return null;
}

function classifyMagnitude(values, { referenceType, reference, threshold }) {
	if (reference === null) {
		const reason = values.isSleepBasisChanged ? 'sleep_basis_changed' : 'no_reference';
		return { kind: null, reason };
	}
	const isAgainstBaseline = referenceType === 'baseline';
	const difference = values.current - reference;
	if (!meetsThreshold(Math.abs(difference), threshold)) {
		return { kind: null, reason: isAgainstBaseline ? 'inside_usual_range' : 'close_to_previous' };
	}
	if (difference < 0 && values.isCurrentLowerBound) {
		return { kind: null, reason: 'current_is_lower_bound' };
	}
	if (difference > 0 && values.isPreviousLowerBound && !isAgainstBaseline) {
		return { kind: null, reason: 'previous_is_lower_bound' };
	}
	return {
		kind: difference > 0 ? 'increased' : 'decreased',
		reason: isAgainstBaseline ? 'outside_usual_range' : 'differs_from_previous',
	};
}

/**
 * Classifies the change of a metric. The reference is the baseline if that is above 0, otherwise
 * `previous` if that is above 0. `kind` is null when the change is not notable, and `reason`
 * names the rule that decided.
 *
 * @param {object} values
 * @param {number|null} values.previous - Null when absent or of another sleep basis.
 * @param {number|null} values.current
 * @param {number|null} values.baseline
 * @param {number|null} values.spread - Median absolute deviation of the baseline's weeks.
 * @param {boolean} [values.isPreviousLowerBound]
 * @param {boolean} [values.isCurrentLowerBound]
 * @param {boolean} [values.isSleepBasisChanged]
 * @returns {Partial<import('./weekFindings').Finding>}
 */
export function classifyMetricChange(values) {
	const { previous, current, baseline } = values;
	const comparison = selectReference(values);
	const { referenceType, reference, threshold } = comparison;
	const hasDelta = reference !== null && current !== null;
	return {
		...(classifyPresence(values) ?? classifyMagnitude(values, comparison)),
		previous,
		current,
		baseline,
		reference,
		referenceType,
		deltaPct: hasDelta ? ((current - reference) / reference) * 100 : null,
		usualRange:
			referenceType === 'baseline'
				? { min: Math.max(0, baseline - threshold), max: baseline + threshold }
				: null,
	};
}
