import { findLatestClosedVersion, findWeek, getWeekBounds } from '@/db/weeks';
import { FREE_VERSION_COUNT } from '@/lib/entitlement';
import { AppError } from '@/lib/errors';
import { hasPaidTier, requirePaidTier } from '@/services/paidTier';

/** Finds the latest closed version or, until one exists, the open week if that is version 1. */
export async function findLatestVersion(connection) {
	const closedVersion = await findLatestClosedVersion(connection);
	if (closedVersion) return closedVersion;
	const { firstVersionWeekId } = await getWeekBounds(connection);
	return findWeek(connection, firstVersionWeekId);
}

/** Returns the count of locked versions, which are numbered from 1 to that count. */
export function countLockedVersions(context, latestVersion) {
	if (latestVersion === null || hasPaidTier(context)) return 0;
	return Math.max(0, latestVersion.versionNumber - FREE_VERSION_COUNT);
}

/** Returns the version of `weekId`, or throws the error `not_found` or `locked`. */
export async function getAccessibleVersion(context, connection, weekId) {
	const version = await findWeek(connection, weekId);
	const latestVersion = await findLatestVersion(connection);
	if (!version?.versionNumber || version.versionNumber > latestVersion.versionNumber) {
		throw new AppError('not_found', `weekId ${weekId} has no report`);
	}
	if (version.versionNumber <= countLockedVersions(context, latestVersion)) {
		requirePaidTier(context, 'history');
	}
	return version;
}
