import { insertRows } from '@/db/insertRows';
import { selectChangeItems } from '@/lib/changeItems';

async function listChangeItems(connection, firstWeekId, lastWeekId) {
	const rows = await connection.getAllAsync(
		`SELECT report_id AS reportId, subject, kind, previous, current, baseline,
			delta_pct AS deltaPct, is_significant AS isSignificant
		FROM change_items WHERE report_id BETWEEN ? AND ?`,
		[firstWeekId, lastWeekId],
	);
	return rows.map((row) => ({ ...row, isSignificant: row.isSignificant === 1 }));
}

/** Lists the reports of an inclusive range with their `items`, oldest first. */
export async function listReports(connection, firstWeekId, lastWeekId) {
	const rows = await connection.getAllAsync(
		'SELECT id, summary, is_quiet, has_data FROM reports WHERE id BETWEEN ? AND ? ORDER BY id',
		[firstWeekId, lastWeekId],
	);
	const reportsById = new Map();
	for (const row of rows) {
		reportsById.set(row.id, {
			weekId: row.id,
			summary: row.summary,
			isQuiet: row.is_quiet === 1,
			hasData: row.has_data === 1,
			items: [],
		});
	}
	for (const { reportId, ...item } of await listChangeItems(connection, firstWeekId, lastWeekId)) {
		reportsById.get(reportId).items.push(item);
	}
	return [...reportsById.values()];
}

export async function findLatestReportWeekId(connection) {
	const row = await connection.getFirstAsync('SELECT max(id) AS weekId FROM reports');
	return row.weekId;
}

/** A week has at most one report, so a report's id is its week's id. */
export async function insertReports(connection, reports, generatedAt) {
	const reportRows = reports.map((report) => ({
		id: report.weekId,
		week_id: report.weekId,
		compared_week_id: report.comparedWeekId,
		summary: report.summary,
		is_quiet: report.isQuiet,
		has_data: report.hasData,
		generated_at: generatedAt,
	}));
	const itemRows = reports.flatMap((report) =>
		selectChangeItems(report.findings).map((item) => ({
			report_id: report.weekId,
			subject: item.subject,
			kind: item.kind,
			previous: item.previous,
			current: item.current,
			baseline: item.baseline,
			delta_pct: item.deltaPct,
			is_significant: item.isSignificant,
		})),
	);
	await insertRows(connection, 'reports', reportRows);
	await insertRows(connection, 'change_items', itemRows);
}

export async function deleteReportsFrom(connection, weekId) {
	await connection.runAsync('DELETE FROM reports WHERE id >= ?', [weekId]);
}
