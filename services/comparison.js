import { findLatestClosedVersion, listClosedVersions } from '@/db/weeks';
import { createComparison } from '@/lib/comparison/comparison';
import { AppError } from '@/lib/errors';
import { offsetWeekId } from '@/lib/weeks';
import { loadHistory } from '@/services/loadHistory';
import { requirePaidTier } from '@/services/paidTier';
import { getAccessibleVersion } from '@/services/versionAccess';

async function listWeekRecords(connection, { weekId }) {
	return Object.values(await loadHistory(connection, weekId, weekId)).flat();
}

async function compareVersions(connection, fromVersion, toVersion) {
	if (fromVersion.weekId === toVersion.weekId) return null;
	const records = [
		...(await listWeekRecords(connection, fromVersion)),
		...(await listWeekRecords(connection, toVersion)),
	];
	return createComparison(records, [fromVersion, toVersion]);
}

/**
 * Returns both versions and their `comparison`, which is null when they are the same version.
 * `toWeekId` defaults to the latest version, and `fromWeekId` to the version next to `toWeekId`.
 * Throws the error `locked`, `too_few_versions` or `not_found`.
 */
export async function getComparison(context, { fromWeekId, toWeekId }) {
	requirePaidTier(context, 'compare');
	return context.database.runQueries(async (connection) => {
		const latestVersion = await findLatestClosedVersion(connection);
		const versionCount = latestVersion?.versionNumber ?? 0;
		if (versionCount < 2) {
			throw new AppError(
				'too_few_versions',
				`versionCount is ${versionCount}; expected at least 2`,
			);
		}
		const getVersion = (weekId) => getAccessibleVersion(context, connection, weekId);
		const toVersion = await getVersion(toWeekId ?? latestVersion.weekId);
		const adjacentWeekId = offsetWeekId(toVersion.weekId, toVersion.versionNumber === 1 ? 1 : -1);
		const fromVersion = await getVersion(fromWeekId ?? adjacentWeekId);
		const comparison = await compareVersions(connection, fromVersion, toVersion);
		return { fromVersion, toVersion, comparison };
	});
}

/** Lists the versions that can be compared, newest first, without their reports. */
export function listComparableVersions({ database }) {
	return database.runQueries(listClosedVersions);
}
