import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { aggregateRecord, readRecords } from 'react-native-health-connect';

import { DAYS_PER_WEEK, getLocalDate } from '@/lib/weeks';

const HISTORY_LIMIT_HOURS = 30 * 24;

function createTimeRangeFilter(from, to) {
	return { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() };
}

/**
 * Returns whether `error` means that the range precedes the history limit: 30 days before the first
 * grant, unless history access is granted, which the library never reports.
 *
 * A revoked type and a read from the background have the same error code. In both cases a read of
 * the latest day rejects too, and that rejection propagates.
 */
async function isHistoryLimitError(error, recordType) {
	if (error.code !== 'PERMISSION_ERROR') return false;

	const now = new Date();
	await readRecords(recordType, {
		timeRangeFilter: createTimeRangeFilter(subDays(now, 1), now),
		pageSize: 1,
	});
	return true;
}

/** Calls `readDay` for each local day of the range, newest first, down to the history limit. */
async function readEachDay(recordType, from, to, readDay) {
	const results = [];
	for (const dayStart of eachDayOfInterval({ start: from, end: subDays(to, 1) }).reverse()) {
		try {
			results.push(await readDay(recordType, dayStart, startOfDay(addDays(dayStart, 1))));
		} catch (error) {
			if (await isHistoryLimitError(error, recordType)) break;
			throw error;
		}
	}
	return results;
}

async function aggregateCount(recordType, from, to) {
	const timeRangeFilter = createTimeRangeFilter(from, to);
	const aggregate = await aggregateRecord({ recordType, timeRangeFilter });
	return { date: getLocalDate(from), count: aggregate.COUNT_TOTAL };
}

async function readAllPages(recordType, from, to) {
	const timeRangeFilter = createTimeRangeFilter(from, to);
	const records = [];
	let pageToken;
	do {
		const page = await readRecords(recordType, { timeRangeFilter, pageToken });
		records.push(...page.records);
		// The last page has a null token, or an empty one on Android 13 and earlier.
		pageToken = page.pageToken;
	} while (pageToken);
	return records;
}

/** Raw records overlap between sources. An aggregate is deduplicated, and 0 without data. */
async function aggregateDailySteps(from, to) {
	const dailyTotals = await readEachDay('Steps', from, to, aggregateCount);
	return dailyTotals.filter(({ count }) => count > 0);
}

async function hasStepsInWeekBefore(dayStart) {
	return (await aggregateDailySteps(subDays(dayStart, DAYS_PER_WEEK), dayStart)).length > 0;
}

/**
 * Returns the step total of each day that has one.
 *
 * The history limit is an instant, so the backfill that follows a first grant can read only part of
 * that day. The day is omitted, unless earlier steps show that no limit applies.
 */
export async function readDailySteps(from, to) {
	const limitDayStart = startOfDay(subHours(new Date(), HISTORY_LIMIT_HOURS));
	const dailyTotals = await aggregateDailySteps(from, to);
	const otherTotals = dailyTotals.filter(({ date }) => date !== getLocalDate(limitDayStart));
	if (otherTotals.length === dailyTotals.length) return dailyTotals;
	return (await hasStepsInWeekBefore(limitDayStart)) ? dailyTotals : otherTotals;
}

/** Returns the records of the range, or of its days after the history limit. */
export async function readSessions(recordType, from, to) {
	try {
		return await readAllPages(recordType, from, to);
	} catch (error) {
		if (!(await isHistoryLimitError(error, recordType))) throw error;
		return (await readEachDay(recordType, from, to, readAllPages)).flat();
	}
}
