import { insertRows } from '@/db/insertRows';

/** Lists the notes of an inclusive range, oldest first. */
export function listNotes(connection, firstWeekId, lastWeekId) {
	return connection.getAllAsync(
		`SELECT week_id AS weekId, text, updated_at AS updatedAt FROM notes
		WHERE week_id BETWEEN ? AND ? ORDER BY week_id`,
		[firstWeekId, lastWeekId],
	);
}

export function upsertNotes(connection, notes) {
	const rows = notes.map(({ weekId, text, updatedAt }) => ({
		week_id: weekId,
		text,
		updated_at: updatedAt,
	}));
	return insertRows(connection, 'notes', rows, 'REPLACE');
}

export async function deleteNote(connection, weekId) {
	await connection.runAsync('DELETE FROM notes WHERE week_id = ?', [weekId]);
}
