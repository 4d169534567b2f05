import { insertRows } from '@/db/insertRows';

const SELECT_MOMENTS = 'SELECT id, title, date, created_at AS createdAt FROM moments';

/** Lists every moment, oldest first. */
export function listMoments(connection) {
	return connection.getAllAsync(`${SELECT_MOMENTS} ORDER BY date, rowid`);
}

/** Lists up to `limit` moments, newest first, after skipping `offset`. */
export function listLatestMoments(connection, { limit, offset }) {
	return connection.getAllAsync(
		`${SELECT_MOMENTS} ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`,
		[limit, offset],
	);
}

/** Lists the moments of an inclusive range of `yyyy-MM-dd` dates, oldest first. */
export function listMomentsBetween(connection, startDate, endDate) {
	return connection.getAllAsync(
		`${SELECT_MOMENTS} WHERE date BETWEEN ? AND ? ORDER BY date, rowid`,
		[startDate, endDate],
	);
}

/** SQLite generates the ids. */
export function insertMoments(connection, moments) {
	const rows = moments.map(({ title, date, createdAt }) => ({
		title,
		date,
		created_at: createdAt,
	}));
	return insertRows(connection, 'moments', rows);
}

export function findMoment(connection, id) {
	return connection.getFirstAsync(`${SELECT_MOMENTS} WHERE id = ?`, [id]);
}

export async function updateMoment(connection, { id, title, date }) {
	await connection.runAsync('UPDATE moments SET title = ?, date = ? WHERE id = ?', [
		title,
		date,
		id,
	]);
}

export async function deleteMoment(connection, id) {
	await connection.runAsync('DELETE FROM moments WHERE id = ?', [id]);
}
