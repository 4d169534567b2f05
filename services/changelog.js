import { findFirstWeekIdWithValue } from '@/db/metricSamples';
import { listMomentsBetween } from '@/db/moments';
import { listNotes } from '@/db/notes';
import { listReports } from '@/db/reports';
import { getSourceStatus } from '@/db/sourceStatus';
import { listWeeks } from '@/db/weeks';
import { selectChangeItems } from '@/lib/changeItems';
import { CHANGELOG_PAGE_SIZE } from '@/lib/changelogRows';
import { offsetWeekId } from '@/lib/weeks';
import { computeReport } from '@/services/reports';
import { countLockedVersions, findLatestVersion } from '@/services/versionAccess';

function countItemsByKind(items) {
	const counts = {};
	for (const { kind } of items) counts[kind] = (counts[kind] ?? 0) + 1;
	return counts;
}

/** Only closed versions have a stored report; that of a version in progress is computed. */
async function listPageReports(connection, versions) {
	if (versions[0].status === 'closed') {
		return listReports(connection, versions[0].weekId, versions.at(-1).weekId);
	}
	const report = await computeReport(connection, versions[0]);
	return [{ ...report, items: selectChangeItems(report.findings) }];
}

/** `versions` are consecutive, oldest first. */
async function createUnlockedRows(connection, versions) {
	if (versions.length === 0) return [];
	const [first, last] = [versions[0], versions.at(-1)];
	const reports = await listPageReports(connection, versions);
	const notes = await listNotes(connection, first.weekId, last.weekId);
	const moments = await listMomentsBetween(connection, first.startDate, last.endDate);
	return versions.map((version, index) => {
		const { summary, isQuiet, hasData, items } = reports[index];
		return {
			...version,
			isLocked: false,
			summary,
			isQuiet,
			hasData,
			itemCounts: countItemsByKind(items),
			note: notes.find(({ weekId }) => weekId === version.weekId)?.text ?? null,
			moments: moments.filter(({ date }) => date >= version.startDate && date <= version.endDate),
		};
	});
}

/** Returns one page of rows, newest first. A locked row holds only its version and dates. */
export function getChangelogPage(context, pageIndex) {
	return context.database.runQueries(async (connection) => {
		const latestVersion = await findLatestVersion(connection);
		if (latestVersion === null) return { rows: [], hasNextPage: false };

		const lastWeekId = offsetWeekId(latestVersion.weekId, -pageIndex * CHANGELOG_PAGE_SIZE);
		const firstWeekId = offsetWeekId(lastWeekId, 1 - CHANGELOG_PAGE_SIZE);
		const weeks = await listWeeks(connection, firstWeekId, lastWeekId);
		const versions = weeks.filter(({ versionNumber }) => versionNumber !== null);

		const lockedCount = countLockedVersions(context, latestVersion);
		const lockedRows = versions
			.filter(({ versionNumber }) => versionNumber <= lockedCount)
			.map((version) => ({ ...version, isLocked: true }));
		const unlockedRows = await createUnlockedRows(connection, versions.slice(lockedRows.length));
		return {
			rows: [...lockedRows, ...unlockedRows].reverse(),
			hasNextPage: versions[0]?.versionNumber > 1,
		};
	});
}

/**
 * Returns the `state` of the health source, and `hasStoredValues`. Values are stored in the state
 * `not_asked` after a backup is restored on a new phone.
 */
export function getHealthConnection({ database }) {
	return database.runQueries(async (connection) => ({
		state: (await getSourceStatus(connection)).state,
		hasStoredValues: (await findFirstWeekIdWithValue(connection)) !== null,
	}));
}
