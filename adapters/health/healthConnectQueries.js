import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { aggregateRecord, readRecords } from 'react-native-health-connect';

import { getLocalDate } from '@/lib/weeks';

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

/**
 * Returns the deduplicated step total of each day that has one. Raw records overlap between
 * sources, and an aggregate is 0 for a day without data.
 */
export async function readDailySteps(from, to) {
	const dailyTotals = await readEachDay('Steps', from, to, aggregateCount);
	return dailyTotals.filter(({ count }) => count > 0);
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
