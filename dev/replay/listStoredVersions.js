import { METRICS } from '@/constants/subjects';
import { listReports } from '@/db/reports';
import { getWeekBounds, listWeeks } from '@/db/weeks';
import { findRecord } from '@/lib/history';
import { loadHistory } from '@/services/loadHistory';

/** Lists every closed version with its stored report and metric values, oldest first. */
export function listStoredVersions({ database }) {
	return database.runQueries(async (connection) => {
		const { firstVersionWeekId, openWeekId } = await getWeekBounds(connection);
		const weeks = await listWeeks(connection, firstVersionWeekId, openWeekId);
		const reports = await listReports(connection, firstVersionWeekId, openWeekId);
		const history = await loadHistory(connection, firstVersionWeekId, openWeekId);
		return reports.map(({ weekId, summary, isQuiet, items }, index) => ({
			weekId,
			versionNumber: weeks[index].versionNumber,
			summary,
			isQuiet,
			values: Object.fromEntries(
				METRICS.map((metric) => [metric, findRecord(history[metric], weekId)?.value ?? null]),
			),
			items,
		}));
	});
}
