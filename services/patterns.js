import { SUBJECT_IDS } from '@/constants/subjects';
import { listMomentsBetween } from '@/db/moments';
import { findLatestClosedVersion } from '@/db/weeks';
import { omitNulls } from '@/lib/arrays';
import { selectComparableValues } from '@/lib/history';
import { findSufficientRangeId, PATTERN_RANGES } from '@/lib/patterns/ranges';
import { computeTrend } from '@/lib/patterns/trend';
import { countRequiredWeeks } from '@/lib/requiredWeeks';
import {
	getWeekDateRange,
	getWeekIdOfDate,
	getWeekOffset,
	listWeekIds,
	offsetWeekId,
} from '@/lib/weeks';
import { listPriorRecords, loadHistory } from '@/services/loadHistory';
import { requirePaidTier } from '@/services/paidTier';

// Bounds the search for a longer range. It exceeds 12 because lower bounds are read but skipped.
const PRIOR_RECORD_LIMIT = 52;

async function createPattern(connection, { subject, records, weekIds, rangeId }) {
	const { values, sleepBasis } = selectComparableValues(records, weekIds);
	const valueCount = omitNulls(values).length;
	const pattern = { subject, sleepBasis, values, valueCount, trend: computeTrend(values) };
	if (pattern.trend !== null) return pattern;

	const priorRecords = await listPriorRecords(connection, subject, {
		weekId: weekIds[0],
		limit: PRIOR_RECORD_LIMIT,
	});
	const sufficientRangeId = findSufficientRangeId([...priorRecords, ...records], weekIds.at(-1));
	const requiredWeekCount = countRequiredWeeks(
		values,
		PATTERN_RANGES[rangeId].weekCount,
		(windowValues) => computeTrend(windowValues) !== null,
	);
	return { ...pattern, sufficientRangeId, requiredWeekCount };
}

/**
 * Returns the patterns of a range of closed weeks, those with a trend first, and its moments.
 * A pattern without a trend has `sufficientRangeId` and `requiredWeekCount`. Returns null until
 * a version has closed.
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
				await createPattern(connection, { subject, records: history[subject], weekIds, rangeId }),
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
