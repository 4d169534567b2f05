import { AREAS, METRICS } from '@/constants/subjects';
import { listAnswers, listPriorAnswers } from '@/db/areaAnswers';
import { listPriorSamples, listSamples } from '@/db/metricSamples';
import { BASELINE_WEEK_COUNT } from '@/lib/classification/baseline';
import { createHistory } from '@/lib/history';

async function listRecords(connection, firstWeekId, lastWeekId) {
	const samples = await listSamples(connection, firstWeekId, lastWeekId);
	const answers = await listAnswers(connection, firstWeekId, lastWeekId);
	return [...samples, ...answers];
}

async function listBaselineRecords(connection, weekId) {
	const range = { weekId, limit: BASELINE_WEEK_COUNT };
	const records = [];
	for (const metric of METRICS) {
		for (const sleepBasis of metric === 'sleep_minutes' ? ['asleep', 'in_bed'] : [null]) {
			records.push(...(await listPriorSamples(connection, { metric, sleepBasis, ...range })));
		}
	}
	for (const area of AREAS) {
		records.push(...(await listPriorAnswers(connection, { area, ...range })));
	}
	return records;
}

/** Loads the samples and answers of an inclusive range of weeks. */
export async function loadHistory(connection, firstWeekId, lastWeekId) {
	return createHistory(await listRecords(connection, firstWeekId, lastWeekId));
}

/**
 * Loads all that the classifier needs for an inclusive range of weeks: the range, and each
 * subject's baseline weeks before it. The cost does not depend on the length of the history.
 */
export async function loadHistoryWithBaseline(connection, firstWeekId, lastWeekId) {
	return createHistory([
		...(await listBaselineRecords(connection, firstWeekId)),
		...(await listRecords(connection, firstWeekId, lastWeekId)),
	]);
}
