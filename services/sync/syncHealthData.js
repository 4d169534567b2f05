import { getSourceStatus, updateSourceStatus } from '@/db/sourceStatus';
import { computeDailyValues } from '@/lib/dailyValues';
import { hasDailyValues } from '@/lib/weeklySamples';
import { getWeekId } from '@/lib/weeks';
import { planHealthRead } from '@/services/sync/planHealthRead';
import { readHealthStore } from '@/services/sync/readHealthStore';
import { storeHealthRead } from '@/services/sync/storeHealthRead';
import { updateVersions } from '@/services/updateVersions';

/**
 * @typedef {'has_data'|'empty'|'denied'|'unavailable'|'update_required'|'failed'|'skipped'}
 *   ReadStatus - `skipped` means that access has not been requested, or the run was cancelled.
 */

async function readDailyValues(context, { now, isBackfill, onProgress }) {
	const plan = await context.database.runQueries((connection) =>
		planHealthRead(connection, { now, isBackfill }),
	);
	if (plan === null) return { status: 'skipped' };

	const { status, samples, readableMetrics } = await readHealthStore(context, plan, onProgress);
	if (status !== 'available') return { status };

	const dailyValues = computeDailyValues(samples);
	const { weekIds } = plan;
	const isRangeEmpty = !weekIds.some((weekId) => hasDailyValues(dailyValues, weekId));
	// Earlier samples that read back show that access remains, for example during weeks of rest.
	if (isRangeEmpty && readableMetrics.length === 0) return { status: 'empty' };
	return { status: 'has_data', weekIds, dailyValues, readableMetrics, isRangeEmpty };
}

/** The health store is read outside the database queue, so a slow read blocks no screen. */
async function executeRun(context, run) {
	const read = await readDailyValues(context, run);
	return context.database.runTransaction(async (connection) => {
		if (run.cancellationCount !== context.syncState.cancellationCount) return 'skipped';
		const changedWeekId = await storeHealthRead(connection, read, run.now);
		await updateVersions(connection, { now: run.now, changedWeekId });
		return read.status;
	});
}

/** Starts a run after the active one, if any, has settled. */
function enqueueRun(context, options) {
	const { syncState, clock } = context;
	const run = { ...options, now: clock.getNow(), cancellationCount: syncState.cancellationCount };
	run.promise = Promise.allSettled([syncState.activeRun?.promise])
		.then(() => executeRun(context, run))
		.finally(() => {
			if (syncState.activeRun === run) syncState.activeRun = null;
		});
	syncState.activeRun = run;
	return run.promise;
}

/**
 * Reads the health store, then closes the elapsed weeks, with the last good samples if the read
 * failed. Overlapping calls within one week share a run.
 *
 * @returns {Promise<ReadStatus>}
 */
export function syncHealthData(context) {
	const { activeRun } = context.syncState;
	const isShared = activeRun && getWeekId(activeRun.now) === getWeekId(context.clock.getNow());
	return isShared ? activeRun.promise : enqueueRun(context, { isBackfill: false });
}

/**
 * Requests read access and runs the backfill. `onProgress` receives the share of completed reads.
 *
 * @returns {Promise<ReadStatus>}
 */
export async function connectHealthSource(context, { onProgress } = {}) {
	const accessStatus = await context.healthSource.requestRead();
	if (accessStatus === 'unavailable' || accessStatus === 'update_required') return accessStatus;

	// Recorded before the read, so that the next foreground retries a backfill that fails.
	await context.database.runTransaction(async (connection) => {
		const status = await getSourceStatus(connection);
		if (status.state !== 'not_asked') return;
		const state = accessStatus === 'denied' ? 'denied' : 'connected';
		await updateSourceStatus(connection, { state });
	});
	return enqueueRun(context, { isBackfill: true, onProgress });
}

/** Prevents every started run from writing. Call it before the database's contents are replaced. */
export function cancelSync({ syncState }) {
	syncState.cancellationCount += 1;
	syncState.activeRun = null;
}
