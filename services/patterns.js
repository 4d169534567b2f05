import { SUBJECT_IDS } from '@/constants/subjects';
import { listPriorAnswers } from '@/db/areaAnswers';
import { listPriorSamples } from '@/db/metricSamples';
import { listMomentsBetween } from '@/db/moments';
import { findLatestClosedVersion } from '@/db/weeks';
import { isArea, selectComparableValues } from '@/lib/history';
import { findSufficientRangeId, PATTERN_RANGES } from '@/lib/patterns/ranges';
import { computeTrend } from '@/lib/patterns/trend';
import {
	getWeekDateRange,
	getWeekIdOfDate,
	getWeekOffset,
	listWeekIds,
	offsetWeekId,
} from '@/lib/weeks';
import { loadHistory } from '@/services/loadHistory';
import { requirePaidTier } from '@/services/paidTier';

// Bounds the search for a longer range. It exceeds 12 because lower bounds are read but skipped.
const PRIOR_RECORD_LIMIT = 52;

async function listPriorRecords(connection, subject, weekId) {
	const range = { weekId, limit: PRIOR_RECORD_LIMIT };
	if (isArea(subject)) return listPriorAnswers(connection, { area: subject, ...range });

	const listByBasis = (sleepBasis) =>
		listPriorSamples(connection, { metric: subject, sleepBasis, ...range });
	if (subject !== 'sleep_minutes') return listByBasis(null);
	return [...(await listByBasis('asleep')), ...(await listByBasis('in_bed'))];
}

async function createPattern(connection, { subject, records, weekIds }) {
	const { values, sleepBasis } = selectComparableValues(records, weekIds);
	const valueCount = values.filter((value) => value !== null).length;
	const pattern = { subject, sleepBasis, values, valueCount, trend: computeTrend(values) };
	if (pattern.trend !== null) return pattern;

	const priorRecords = await listPriorRecords(connection, subject, weekIds[0]);
	const sufficientRangeId = findSufficientRangeId([...priorRecords, ...records], weekIds.at(-1));
	return { ...pattern, sufficientRangeId };
}

/**
 * Returns the patterns of a range of closed weeks, those with a trend first, and its moments.
 * A pattern without a trend has `sufficientRangeId`. Returns null until a version has closed.
 */
export async function getPatterns(context, rangeId) {
	requirePaidTier(context, 'patterns');
	return context.database.runQueries(async (connection) => {
		const lastVersion = await findLatestClosedVersion(connection);
		if (lastVersion === null) return null;

		const weekCount = Math.min(PATTERN_RANGES[rangeId].weekCount, lastVersion.versionNumber);
		const firstWeekId = offsetWeekId(lastVersion.weekId, 1 - weekCount);
		const weekIds = listWeekIds(firstWeekId, lastVersion.weekId);
		const history = await loadHistory(connection, firstWeekId, lastVersion.weekId);
		const { startDate } = getWeekDateRange(firstWeekId);
		const moments = await listMomentsBetween(connection, startDate, lastVersion.endDate);

		const patterns = [];
		for (const subject of SUBJECT_IDS) {
			patterns.push(
				await createPattern(connection, { subject, records: history[subject], weekIds }),
			);
		}
		return {
			firstWeekId,
			patterns: [
				...patterns.filter(({ trend }) => trend !== null),
				...patterns
					.filter(({ trend }) => trend === null)
					.sort((first, second) => second.valueCount - first.valueCount),
			],
			moments: moments.map(({ title, date }) => ({
				title,
				weekIndex: getWeekOffset(firstWeekId, getWeekIdOfDate(date)),
			})),
		};
	});
}
