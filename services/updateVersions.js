import { findFirstAnsweredWeekId } from '@/db/areaAnswers';
import { findFirstWeekIdWithValue } from '@/db/metricSamples';
import { deleteReportsFrom, findLatestReportWeekId, insertReports } from '@/db/reports';
import { getWeekBounds, insertWeeks, listWeeks, updateVersionNumbers } from '@/db/weeks';
import { splitIntoBatches } from '@/lib/arrays';
import { createReport } from '@/lib/report';
import { getEarliestWeekId, getOpenWeekId, listWeekIds, offsetWeekId } from '@/lib/weeks';
import { loadHistoryWithBaseline } from '@/services/loadHistory';

const REPORT_BATCH_SIZE = 26;

function listUnstoredWeekIds(storedBounds, firstWeekId, openWeekId) {
	if (storedBounds.firstWeekId === null) return listWeekIds(firstWeekId, openWeekId);
	return [
		...listWeekIds(firstWeekId, offsetWeekId(storedBounds.firstWeekId, -1)),
		...listWeekIds(offsetWeekId(storedBounds.openWeekId, 1), openWeekId),
	];
}

/** Generates the report of every closed version after the latest stored report. */
async function generateReports(connection, { firstVersionWeekId, openWeekId, now, onProgress }) {
	const latestWeekId = await findLatestReportWeekId(connection);
	const fromWeekId = latestWeekId === null ? firstVersionWeekId : offsetWeekId(latestWeekId, 1);
	const versions = await listWeeks(connection, fromWeekId, offsetWeekId(openWeekId, -1));
	const batches = splitIntoBatches(versions, REPORT_BATCH_SIZE);
	for (const [batchIndex, batch] of batches.entries()) {
		const history = await loadHistoryWithBaseline(connection, batch[0].weekId, batch.at(-1).weekId);
		const reports = batch.map((version) => createReport(history, version));
		await insertReports(connection, reports, now.toISOString());
		onProgress?.((batchIndex + 1) / batches.length);
	}
}

/**
 * Derives weeks, version numbers and reports from the stored samples and answers: closes elapsed
 * weeks, and regenerates the reports from `changedWeekId` on. Every transaction that writes
 * samples or answers ends with this call. A database without data stays empty.
 *
 * @param {object} connection - In a transaction.
 * @param {object} options
 * @param {Date} options.now
 * @param {string|null} [options.changedWeekId] - The earliest week whose inputs changed.
 * @param {(ratio: number) => void} [options.onProgress] - Share of the reports generated so far.
 */
export async function updateVersions(connection, { now, changedWeekId = null, onProgress }) {
	const storedBounds = await getWeekBounds(connection);
	const firstWeekId = getEarliestWeekId([storedBounds.firstWeekId, changedWeekId]);
	if (firstWeekId === null) return;

	const openWeekId = getOpenWeekId(storedBounds.openWeekId, now);
	const unstoredWeekIds = listUnstoredWeekIds(storedBounds, firstWeekId, openWeekId);
	await insertWeeks(connection, unstoredWeekIds, openWeekId);

	const firstVersionWeekId = getEarliestWeekId([
		await findFirstWeekIdWithValue(connection),
		await findFirstAnsweredWeekId(connection),
	]);
	const isRenumbered = firstVersionWeekId !== storedBounds.firstVersionWeekId;
	const fromWeekId = isRenumbered
		? firstWeekId
		: getEarliestWeekId([changedWeekId, storedBounds.openWeekId]);
	await updateVersionNumbers(connection, { firstVersionWeekId, fromWeekId });
	await deleteReportsFrom(connection, fromWeekId);

	if (firstVersionWeekId === null) return;
	await generateReports(connection, { firstVersionWeekId, openWeekId, now, onProgress });
}
