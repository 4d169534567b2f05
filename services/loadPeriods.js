import { getWeekBounds } from '@/db/weeks';
import { listPeriodWeekIds } from '@/lib/beforeAfter';
import { getWeekId } from '@/lib/weeks';
import { loadHistory } from '@/services/loadHistory';

/** Prefers the stored open week, because an elapsed week is incomplete until a sync closes it. */
export async function loadOpenWeekId(connection, clock) {
	const { openWeekId } = await getWeekBounds(connection);
	return openWeekId ?? getWeekId(clock.getNow());
}

/** Loads the two periods around `pivotWeekId`, in the form that `computeBeforeAfter` takes. */
export async function loadPeriods(connection, { pivotWeekId, openWeekId }) {
	const weekIds = listPeriodWeekIds(pivotWeekId);
	return {
		history: await loadHistory(connection, weekIds[0], weekIds.at(-1)),
		closedWeekIds: weekIds.filter((weekId) => weekId < openWeekId),
	};
}
