/** Returns whether the database holds anything that the user recorded or connected. */
export async function hasUserData(connection) {
	const row = await connection.getFirstAsync(
		`SELECT EXISTS (SELECT 1 FROM weeks)
			OR EXISTS (SELECT 1 FROM goals)
			OR EXISTS (SELECT 1 FROM moments) AS has_user_data`,
	);
	return row.has_user_data === 1;
}
