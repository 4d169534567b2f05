import { insertRows } from '@/db/insertRows';

const SELECT_ANSWERS = `
	SELECT week_id AS weekId, area, value, not_applicable AS notApplicable, answered_at AS answeredAt
	FROM area_answers`;

async function selectAnswers(connection, clauses, parameters) {
	const rows = await connection.getAllAsync(`${SELECT_ANSWERS} ${clauses}`, parameters);
	return rows.map((row) => ({ ...row, notApplicable: row.notApplicable === 1 }));
}

/** Lists the answers of an inclusive range, oldest first. An unanswered area has none. */
export function listAnswers(connection, firstWeekId, lastWeekId) {
	return selectAnswers(connection, 'WHERE week_id BETWEEN ? AND ? ORDER BY week_id, area', [
		firstWeekId,
		lastWeekId,
	]);
}

/** Lists the latest `limit` numeric answers before `weekId`. */
export function listPriorAnswers(connection, { area, weekId, limit }) {
	return selectAnswers(
		connection,
		'WHERE area = ? AND week_id < ? AND value IS NOT NULL ORDER BY week_id DESC LIMIT ?',
		[area, weekId, limit],
	);
}

export async function findFirstAnsweredWeekId(connection) {
	const row = await connection.getFirstAsync('SELECT min(week_id) AS weekId FROM area_answers');
	return row.weekId;
}

export function upsertAnswers(connection, answers) {
	const rows = answers.map((answer) => ({
		week_id: answer.weekId,
		area: answer.area,
		value: answer.value,
		not_applicable: answer.notApplicable,
		answered_at: answer.answeredAt,
	}));
	return insertRows(connection, 'area_answers', rows, 'REPLACE');
}

export async function deleteAnswer(connection, weekId, area) {
	await connection.runAsync('DELETE FROM area_answers WHERE week_id = ? AND area = ?', [
		weekId,
		area,
	]);
}
