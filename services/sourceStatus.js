import { findLatestActiveWeekId, listSamples } from '@/db/metricSamples';
import { getSourceStatus } from '@/db/sourceStatus';
import { listWeekDates } from '@/lib/weeks';

/** One metric for each type that the health store grants. Both workout metrics read one type. */
const HEALTH_TYPE_METRICS = ['sleep_minutes', 'steps', 'workout_count', 'mindful_minutes'];
/** An exclusive upper bound that includes every stored week. */
const END_WEEK_ID = '9999-W53';

async function findLatestDataDate(connection, metric) {
	const weekId = await findLatestActiveWeekId(connection, metric, END_WEEK_ID);
	if (weekId === null) return null;
	const samples = await listSamples(connection, weekId, weekId);
	const { dailyValues } = samples.find((sample) => sample.metric === metric);
	return listWeekDates(weekId).findLast((date, dayIndex) => dailyValues[dayIndex] > 0) ?? null;
}

export function getHealthSourceStatus({ database }) {
	return database.runQueries(getSourceStatus);
}

/** Returns the source status with `types`: `{ metric, latestDate }`, null without any data. */
export function getHealthSourceDetails({ database }) {
	return database.runQueries(async (connection) => {
		const types = [];
		for (const metric of HEALTH_TYPE_METRICS) {
			types.push({ metric, latestDate: await findLatestDataDate(connection, metric) });
		}
		return { ...(await getSourceStatus(connection)), types };
	});
}
