import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeHealthSource } from '@/dev/fakes/healthSource';
import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { getWeekId, getWeekStartTime, listWeekIds, offsetWeekId } from '@/lib/weeks';
import { createServiceContext } from '@/services/serviceContext';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';

const SYNC_HOUR = 12;

/** Lists noon of every Monday after a week of the history. */
function listSyncTimes({ steps = [], sleep = [], workouts = [], mindful = [] }) {
	const intervals = [...sleep, ...workouts, ...mindful];
	const weekIds = [
		...steps.map(({ date }) => date),
		...intervals.flatMap(({ start, end }) => [start, end]),
	]
		.map((timestamp) => parseISO(String(timestamp)))
		.filter((time) => !Number.isNaN(time.getTime()))
		.map(getWeekId)
		.sort();
	if (weekIds.length === 0) return [];
	return listWeekIds(weekIds[0], weekIds.at(-1)).map((weekId) =>
		setHours(getWeekStartTime(offsetWeekId(weekId, 1)), SYNC_HOUR),
	);
}

/** Runs a history through the services, week by week, and returns its closed versions. */
export async function replayHistory(history) {
	const [connectTime, ...foregroundTimes] = listSyncTimes(history);
	if (!connectTime) return [];

	const clock = createFakeClock(connectTime);
	const healthSource = createFakeHealthSource({ clock, history });
	const sqlite = createSqlJsSqlite();
	const diagnostics = { reportCrash: console.error };
	const context = createServiceContext({ clock, healthSource, sqlite, diagnostics });

	await connectHealthSource(context);
	for (const time of foregroundTimes) {
		clock.setNow(time);
		await syncHealthData(context);
	}
	const versions = await listStoredVersions(context);
	await sqlite.deleteDatabase();
	return versions;
}
