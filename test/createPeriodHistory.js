import { listWeekIds, offsetWeekId } from '@/lib/weeks';
import { createWeeklyHistory, LAST_WEEK_ID } from '@/test/createWeeklyHistory';

/**
 * Creates the inputs of a before/after comparison of one subject. `beforeEntries` (four) and
 * `afterEntries` (up to four) are entries of `createWeeklyHistory`.
 */
export function createPeriodHistory(subject, beforeEntries, afterEntries) {
	const entries = [...beforeEntries, ...afterEntries];
	return {
		history: createWeeklyHistory({ [subject]: entries }),
		closedWeekIds: listWeekIds(offsetWeekId(LAST_WEEK_ID, 1 - entries.length), LAST_WEEK_ID),
	};
}

/** Returns a period of four equal entries. */
export function fillPeriod(entry) {
	return Array(4).fill(entry);
}
