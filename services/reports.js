import { listMomentsBetween } from '@/db/moments';
import { listNotes } from '@/db/notes';
import { listReports } from '@/db/reports';
import { createReport } from '@/lib/report';
import { loadHistoryWithBaseline } from '@/services/loadHistory';
import { findLatestVersion, getAccessibleVersion } from '@/services/versionAccess';

/** Classifies a version from its stored samples and answers. */
export async function computeReport(connection, version) {
	const history = await loadHistoryWithBaseline(connection, version.weekId, version.weekId);
	return createReport(history, version);
}

/**
 * Returns a version with its report, note and moments. `precedingItems` are the change items of
 * the version before it.
 */
export function getReport(context, weekId) {
	return context.database.runQueries(async (connection) => {
		const version = await getAccessibleVersion(context, connection, weekId);
		const report = await computeReport(connection, version);
		const { comparedWeekId } = report;
		const [precedingReport] = await listReports(connection, comparedWeekId, comparedWeekId);
		const [note] = await listNotes(connection, weekId, weekId);
		return {
			...version,
			...report,
			precedingItems: precedingReport?.items ?? [],
			note: note?.text ?? null,
			moments: await listMomentsBetween(connection, version.startDate, version.endDate),
		};
	});
}

/** Returns the latest version that has a report to show, or null. */
export function getLatestVersion(context) {
	return context.database.runQueries(findLatestVersion);
}
