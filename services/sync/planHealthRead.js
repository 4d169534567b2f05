import { METRICS, SUBJECTS } from '@/constants/subjects';
import { findLatestActiveWeekId } from '@/db/metricSamples';
import { getSourceStatus } from '@/db/sourceStatus';
import { getWeekBounds } from '@/db/weeks';
import { getEarliestWeekId, getOpenWeekId, listWeekIds, offsetWeekId } from '@/lib/weeks';

export const BACKFILL_WEEK_COUNT = 12;
const TOTAL_METRICS = METRICS.filter((metric) => SUBJECTS[metric].aggregation === 'total');

function getFirstWeekId({ lastSuccessWeekId, restoredWeekId }, { openWeekId, isBackfill }) {
	const backfillWeekId = offsetWeekId(openWeekId, -BACKFILL_WEEK_COUNT);
	if (lastSuccessWeekId === null) return getEarliestWeekId([backfillWeekId, restoredWeekId]);
	// Watches synchronize late and revise data, so the week before is read again.
	const resumeWeekId = offsetWeekId(lastSuccessWeekId, -1);
	return isBackfill ? getEarliestWeekId([backfillWeekId, resumeWeekId]) : resumeWeekId;
}

/**
 * Returns what a synchronization reads: `weekIds`, through the open week, and `probeWeeks`,
 * the latest earlier week with samples of each total. Null until access has been requested.
 */
export async function planHealthRead(connection, { now, isBackfill }) {
	const status = await getSourceStatus(connection);
	if (status.state === 'not_asked') return null;

	const storedBounds = await getWeekBounds(connection);
	const openWeekId = getOpenWeekId(storedBounds.openWeekId, now);
	const firstWeekId = getFirstWeekId(status, { openWeekId, isBackfill });

	const probeWeeks = [];
	for (const metric of TOTAL_METRICS) {
		const weekId = await findLatestActiveWeekId(connection, metric, firstWeekId);
		if (weekId !== null) probeWeeks.push({ metric, weekId });
	}
	return { weekIds: listWeekIds(firstWeekId, openWeekId), probeWeeks };
}
