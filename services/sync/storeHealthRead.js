import {
	deleteSamplesFrom,
	findFirstWeekIdWithValue,
	findLatestActiveWeekId,
	listSamples,
	upsertSamples,
} from '@/db/metricSamples';
import { getSourceStatus, updateSourceStatus } from '@/db/sourceStatus';
import { getWeekBounds } from '@/db/weeks';
import { reconcileSamples } from '@/lib/sampleReconciliation';
import { getLocalDate, offsetWeekId } from '@/lib/weeks';

async function hasStepsOrSleepBefore(connection, weekId) {
	return (
		(await findLatestActiveWeekId(connection, 'steps', weekId)) !== null ||
		(await findLatestActiveWeekId(connection, 'sleep_minutes', weekId)) !== null
	);
}

async function storeDailyValues(connection, read, now) {
	const firstWeekId = read.weekIds[0];
	const lastWeekId = read.weekIds.at(-1);
	const stored = {
		samples: await listSamples(connection, firstWeekId, lastWeekId),
		openWeekId: (await getWeekBounds(connection)).openWeekId,
		restoredWeekId: (await getSourceStatus(connection)).restoredWeekId,
		hasEarlierStepsOrSleep: await hasStepsOrSleepBefore(connection, firstWeekId),
	};
	const changedSamples = reconcileSamples({ ...read, today: getLocalDate(now) }, stored);

	const fetchedAt = now.toISOString();
	await upsertSamples(
		connection,
		changedSamples.map((sample) => ({ ...sample, fetchedAt })),
	);
	const success = read.isRangeEmpty
		? {}
		: { lastSuccessAt: fetchedAt, lastSuccessWeekId: lastWeekId };
	await updateSourceStatus(connection, { state: 'connected', ...success });
	return changedSamples[0]?.weekId ?? null;
}

/** The week that was open at the last success is incomplete, so it loses its samples too. */
async function storeDisconnection(connection) {
	const status = await getSourceStatus(connection);
	const { lastSuccessWeekId } = status;
	const hadData =
		lastSuccessWeekId !== null || (await findFirstWeekIdWithValue(connection)) !== null;
	await updateSourceStatus(connection, { state: hadData ? 'lapsed' : 'denied' });
	if (lastSuccessWeekId === null || status.state === 'lapsed') return null;

	// No later read could bring back the days that a backup contributed.
	const isRestoredWeek = lastSuccessWeekId === status.restoredWeekId;
	const fromWeekId = isRestoredWeek ? offsetWeekId(lastSuccessWeekId, 1) : lastSuccessWeekId;
	await deleteSamplesFrom(connection, fromWeekId);
	return fromWeekId;
}

/**
 * Applies a health read to the samples and the source status. A read that was skipped or did not
 * complete changes nothing.
 *
 * @returns {Promise<string|null>} The earliest week whose samples changed.
 */
export async function storeHealthRead(connection, read, now) {
	switch (read.status) {
		case 'has_data':
			return storeDailyValues(connection, read, now);
		case 'skipped':
		case 'failed':
			return null;
		default:
			return storeDisconnection(connection);
	}
}
