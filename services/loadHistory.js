import { SUBJECT_IDS } from '@/constants/subjects';
import { listAnswers, listPriorAnswers } from '@/db/areaAnswers';
import { listPriorSamples, listSamples } from '@/db/metricSamples';
import { BASELINE_WEEK_COUNT } from '@/lib/classification/baseline';
import { createHistory, isArea } from '@/lib/history';

async function listRecords(connection, firstWeekId, lastWeekId) {
	const samples = await listSamples(connection, firstWeekId, lastWeekId);
	const answers = await listAnswers(connection, firstWeekId, lastWeekId);
	return [...samples, ...answers];
}

/** Lists a subject's latest `limit` records with a value before `weekId`, per sleep basis. */
export async function listPriorRecords(connection, subject, { weekId, limit }) {
	if (isArea(subject)) return listPriorAnswers(connection, { area: subject, weekId, limit });

	const listByBasis = (sleepBasis) =>
		listPriorSamples(connection, { metric: subject, sleepBasis, weekId, limit });
	if (subject !== 'sleep_minutes') return listByBasis(null);
	return [...(await listByBasis('asleep')), ...(await listByBasis('in_bed'))];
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
	const records = await listRecords(connection, firstWeekId, lastWeekId);
	const baselineRange = { weekId: firstWeekId, limit: BASELINE_WEEK_COUNT };
	for (const subject of SUBJECT_IDS) {
		records.push(...(await listPriorRecords(connection, subject, baselineRange)));
	}
	return createHistory(records);
}
