import { insertRows } from '@/db/insertRows';
import { getWeekDateRange } from '@/lib/weeks';

const SELECT_WEEKS = `
	SELECT id AS weekId, start_date AS startDate, end_date AS endDate,
		version_number AS versionNumber, status
	FROM weeks`;

/** Stored weeks are consecutive, and the latest is the open one. Each id is null without one. */
export function getWeekBounds(connection) {
	return connection.getFirstAsync(
		`SELECT
			(SELECT min(id) FROM weeks) AS firstWeekId,
			(SELECT id FROM weeks WHERE version_number = 1) AS firstVersionWeekId,
			(SELECT max(id) FROM weeks) AS openWeekId`,
	);
}

export function findWeek(connection, weekId) {
	return connection.getFirstAsync(`${SELECT_WEEKS} WHERE id = ?`, [weekId]);
}

export async function findLatestClosedVersion(connection) {
	const week = await connection.getFirstAsync(
		`${SELECT_WEEKS} WHERE status = 'closed' ORDER BY id DESC LIMIT 1`,
	);
	return week?.versionNumber ? week : null;
}

/** Lists every closed version, newest first. */
export function listClosedVersions(connection) {
	return connection.getAllAsync(
		`${SELECT_WEEKS} WHERE status = 'closed' AND version_number IS NOT NULL ORDER BY id DESC`,
	);
}

/** Lists the weeks of an inclusive range, oldest first. */
export function listWeeks(connection, firstWeekId, lastWeekId) {
	return connection.getAllAsync(`${SELECT_WEEKS} WHERE id BETWEEN ? AND ? ORDER BY id`, [
		firstWeekId,
		lastWeekId,
	]);
}

/** Adds weeks without version numbers, and makes `openWeekId` the only open one. */
export async function insertWeeks(connection, weekIds, openWeekId) {
	await connection.runAsync(
		`UPDATE weeks SET status = 'closed' WHERE status = 'open' AND id <> ?`,
		[openWeekId],
	);
	const rows = weekIds.map((id) => {
		const { startDate, endDate } = getWeekDateRange(id);
		const status = id === openWeekId ? 'open' : 'closed';
		return { id, start_date: startDate, end_date: endDate, status };
	});
	await insertRows(connection, 'weeks', rows);
}

/** Numbers the weeks from `fromWeekId` on. With a null `firstVersionWeekId`, none is a version. */
export async function updateVersionNumbers(connection, { firstVersionWeekId, fromWeekId }) {
	await connection.runAsync(
		`UPDATE weeks SET version_number = (
			SELECT (julianday(weeks.start_date) - julianday(first_version.start_date)) / 7 + 1
			FROM weeks AS first_version WHERE first_version.id = ? AND first_version.id <= weeks.id
		) WHERE id >= ?`,
		[firstVersionWeekId, fromWeekId],
	);
}
