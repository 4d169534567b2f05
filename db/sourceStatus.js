const INITIAL_STATUS = {
	state: 'not_asked',
	lastSuccessAt: null,
	lastSuccessWeekId: null,
	restoredWeekId: null,
};

/**
 * `lastSuccessWeekId` is the week that was open at `lastSuccessAt`. It is stored because a later
 * change of time zone can move that instant into another week. `restoredWeekId` is the open week
 * of the latest restored backup.
 */
export async function getSourceStatus(connection) {
	const status = await connection.getFirstAsync(
		`SELECT state, last_success_at AS lastSuccessAt, last_success_week_id AS lastSuccessWeekId,
			restored_week_id AS restoredWeekId
		FROM source_status`,
	);
	return status ?? INITIAL_STATUS;
}

export async function updateSourceStatus(connection, changes) {
	const status = { ...(await getSourceStatus(connection)), ...changes };
	await connection.runAsync(
		`REPLACE INTO source_status
			(source, state, last_success_at, last_success_week_id, restored_week_id)
		VALUES ('health', ?, ?, ?, ?)`,
		[status.state, status.lastSuccessAt, status.lastSuccessWeekId, status.restoredWeekId],
	);
}
