const WHOLE_CHANGE_RANK = 100;

function getRank({ kind, previous, deltaPct }) {
	if (kind === 'added') return previous === 0 ? WHOLE_CHANGE_RANK : 0;
	return Math.abs(deltaPct);
}

/**
 * Selects the findings that are change items, `missing` ones included.
 *
 * When both workout metrics have the same kind, only the count is an item.
 *
 * @param {import('./classification/weekFindings').Finding[]} findings
 * @returns {import('./classification/weekFindings').Finding[]} In the order of `findings`.
 */
export function selectChangeItems(findings) {
	const workoutCountKind = findings.find(({ subject }) => subject === 'workout_count')?.kind;
	return findings.filter(
		({ subject, kind }) =>
			kind !== null && !(subject === 'workout_minutes' && kind === workoutCountKind),
	);
}

/**
 * Returns the change items other than `missing` ones, largest first. A week without any is quiet.
 *
 * Added from 0 ranks like removed; added from null ranks last. Ties keep subject order.
 *
 * @param {import('./classification/weekFindings').Finding[]} findings - In subject order.
 * @returns {import('./classification/weekFindings').Finding[]}
 */
export function rankChanges(findings) {
	return selectChangeItems(findings)
		.filter(({ kind }) => kind !== 'missing')
		.sort((first, second) => getRank(second) - getRank(first));
}
