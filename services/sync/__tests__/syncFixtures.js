import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';

/** Connects on the Friday after the first `closedWeekCount` of `weeks`, which end at 2026-W53. */
export async function createConnectedContext(weeks, closedWeekCount = weeks.length) {
	const context = createTestContext({ history: createHealthHistory(weeks) });
	context.clock.advanceDays(7 * (closedWeekCount - weeks.length));
	await connectHealthSource(context);
	return context;
}

export function syncAfterWeeks(context, weekCount) {
	context.clock.advanceDays(7 * weekCount);
	return syncHealthData(context);
}

export async function listStoredValues(context, metric) {
	return (await listStoredVersions(context)).map(({ values }) => values[metric]);
}
