import { listMomentsBetween } from '@/db/moments';
import { listNotes } from '@/db/notes';
import { listReports } from '@/db/reports';
import { getSourceStatus } from '@/db/sourceStatus';
import { getWeekBounds } from '@/db/weeks';
import { createReport } from '@/lib/report';
import { getOpenWeekId, offsetWeekId } from '@/lib/weeks';
import { loadHistoryWithBaseline } from '@/services/loadHistory';
import { findLatestVersion, getAccessibleVersion } from '@/services/versionAccess';

/** Classifies a version from its stored samples and answers. */
export async function computeReport(connection, version) {
	const history = await loadHistoryWithBaseline(connection, version.weekId, version.weekId);
	return createReport(history, version);
}

/** Only the open week and the latest closed week accept answers. */
async function listAnswerableAreas(connection, { weekId, findings }, now) {
	const storedBounds = await getWeekBounds(connection);
	if (weekId < offsetWeekId(getOpenWeekId(storedBounds.openWeekId, now), -1)) return [];
	return findings.filter(({ reason }) => reason === 'not_answered').map(({ subject }) => subject);
}

async function isSourceDisconnectedIn(connection, { weekId, findings }) {
	const { state, lastSuccessWeekId } = await getSourceStatus(connection);
	const isUnread = lastSuccessWeekId === null || weekId >= lastSuccessWeekId;
	return state !== 'connected' && isUnread && !findings.some(({ daysCovered }) => daysCovered > 0);
}

/**
 * Returns a version with its report, note and moments. `precedingItems` are the change items of
 * the version before it, `answerableAreas` are the unanswered areas that still accept an answer,
 * and `isSourceDisconnected` is true when that explains a week without health data.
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
			answerableAreas: await listAnswerableAreas(connection, report, context.clock.getNow()),
			isSourceDisconnected: await isSourceDisconnectedIn(connection, report),
			note: note?.text ?? null,
			moments: await listMomentsBetween(connection, version.startDate, version.endDate),
		};
	});
}

/** Returns the latest version that has a report to show, or null. */
export function getLatestVersion(context) {
	return context.database.runQueries(findLatestVersion);
}
