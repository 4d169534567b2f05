import { insertRows } from '@/db/insertRows';

const SELECT_SAMPLES = `
	SELECT week_id AS weekId, metric, value, days_covered AS daysCovered,
		daily_values AS dailyValues, sleep_basis AS sleepBasis, fetched_at AS fetchedAt
	FROM metric_samples`;

async function selectSamples(connection, clauses, parameters) {
	const rows = await connection.getAllAsync(`${SELECT_SAMPLES} ${clauses}`, parameters);
	return rows.map((row) => ({ ...row, dailyValues: JSON.parse(row.dailyValues) }));
}

/** Lists the samples of an inclusive range, oldest first. A metric without data may have none. */
export function listSamples(connection, firstWeekId, lastWeekId) {
	return selectSamples(connection, 'WHERE week_id BETWEEN ? AND ? ORDER BY week_id, metric', [
		firstWeekId,
		lastWeekId,
	]);
}

/** Lists the latest `limit` samples with a value before `weekId`. */
export function listPriorSamples(connection, { metric, sleepBasis, weekId, limit }) {
	return selectSamples(
		connection,
		`WHERE metric = ? AND sleep_basis IS ? AND week_id < ? AND value IS NOT NULL
		ORDER BY week_id DESC LIMIT ?`,
		[metric, sleepBasis, weekId, limit],
	);
}

/** Finds the latest week before `weekId` in which `metric` has a daily value above 0. */
export async function findLatestActiveWeekId(connection, metric, weekId) {
	const row = await connection.getFirstAsync(
		`SELECT week_id FROM metric_samples
		WHERE metric = ? AND week_id < ? AND days_covered > 0 AND value IS NOT 0
		ORDER BY week_id DESC LIMIT 1`,
		[metric, weekId],
	);
	return row?.week_id ?? null;
}

export async function findFirstWeekIdWithValue(connection) {
	const row = await connection.getFirstAsync(
		'SELECT week_id FROM metric_samples WHERE value IS NOT NULL ORDER BY week_id LIMIT 1',
	);
	return row?.week_id ?? null;
}

export function upsertSamples(connection, samples) {
	const rows = samples.map((sample) => ({
		week_id: sample.weekId,
		metric: sample.metric,
		value: sample.value,
		days_covered: sample.daysCovered,
		daily_values: JSON.stringify(sample.dailyValues),
		sleep_basis: sample.sleepBasis,
		fetched_at: sample.fetchedAt,
	}));
	return insertRows(connection, 'metric_samples', rows, 'REPLACE');
}

export async function deleteSamplesFrom(connection, weekId) {
	await connection.runAsync('DELETE FROM metric_samples WHERE week_id >= ?', [weekId]);
}
