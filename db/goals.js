import { insertRows } from '@/db/insertRows';

/** Lists every goal in the order of creation, which a clock moved back cannot alter. */
export function listGoals(connection) {
	return connection.getAllAsync(
		'SELECT id, metric, direction, created_at AS createdAt FROM goals ORDER BY rowid',
	);
}

/** SQLite generates the ids. */
export function insertGoals(connection, goals) {
	const rows = goals.map(({ metric, direction, createdAt }) => ({
		metric,
		direction,
		created_at: createdAt,
	}));
	return insertRows(connection, 'goals', rows);
}

export async function updateGoal(connection, { id, metric, direction }) {
	await connection.runAsync('UPDATE goals SET metric = ?, direction = ? WHERE id = ?', [
		metric,
		direction,
		id,
	]);
}

export async function deleteGoal(connection, id) {
	await connection.runAsync('DELETE FROM goals WHERE id = ?', [id]);
}
