import { offsetWeekId } from '@/lib/weeks';

const KEY_GETTERS = {
	samples: ({ weekId, metric }) => `${weekId}:${metric}`,
	answers: ({ weekId, area }) => `${weekId}:${area}`,
	notes: ({ weekId }) => weekId,
	goals: ({ metric }) => metric,
};

function findWeekViolation(weeks) {
	for (const [index, { id, status }] of weeks.entries()) {
		if (id !== offsetWeekId(weeks[0].id, index)) {
			return { path: ['weeks', index], problem: 'not_consecutive' };
		}
		if ((status === 'open') !== (index === weeks.length - 1)) {
			return { path: ['weeks', index, 'status'], problem: 'invalid_value' };
		}
	}
	return null;
}

/**
 * Checks the rules that span several entries: weeks are consecutive and only the last is open,
 * keys are unique, and every `weekId` is one of the weeks.
 *
 * @param {object} backup - Each entry is valid by itself.
 * @returns {{path: Array<string|number>, problem: string}|null} The first violation, if any.
 */
export function findConsistencyViolation(backup) {
	const weekViolation = findWeekViolation(backup.weeks);
	if (weekViolation) return weekViolation;

	const weekIds = new Set(backup.weeks.map(({ id }) => id));
	for (const [listName, getKey] of Object.entries(KEY_GETTERS)) {
		const keys = new Set();
		for (const [index, entry] of backup[listName].entries()) {
			const path = [listName, index];
			if ('weekId' in entry && !weekIds.has(entry.weekId)) return { path, problem: 'unknown_week' };
			if (keys.has(getKey(entry))) return { path, problem: 'duplicate' };
			keys.add(getKey(entry));
		}
	}
	return null;
}
