import { SUBJECT_IDS, SUBJECTS } from '@/constants/subjects';
import { DAYS_PER_WEEK } from '@/lib/weeks';

/**
 * @typedef {{weekId: string, area: string, value: number|null, notApplicable: boolean}} AreaAnswer
 * @typedef {import('./weeklySamples').MetricSample | AreaAnswer} WeekRecord
 * @typedef {Record<string, WeekRecord[]>} History - Records by subject, oldest first. A week
 *   without data may have no record.
 */

/**
 * @param {WeekRecord[]} records - Samples and answers, in any order.
 * @returns {History}
 */
export function createHistory(records) {
	const history = Object.fromEntries(SUBJECT_IDS.map((subject) => [subject, []]));
	for (const record of records) history[record.metric ?? record.area].push(record);
	for (const subject of SUBJECT_IDS) {
		history[subject].sort((first, second) => (first.weekId < second.weekId ? -1 : 1));
	}
	return history;
}

/**
 * @param {WeekRecord[]} records - Records of one subject.
 * @param {string} weekId
 * @returns {WeekRecord|undefined}
 */
export function findRecord(records, weekId) {
	return records.find((record) => record.weekId === weekId);
}

/**
 * @param {string} subject
 * @returns {boolean} True for an area, false for a metric.
 */
export function isArea(subject) {
	return SUBJECTS[subject].aggregation === 'answer';
}

/**
 * @param {WeekRecord|undefined} record
 * @returns {boolean} Whether the record is a total with a value but fewer than 7 covered days.
 */
export function isLowerBound(record) {
	return (
		SUBJECTS[record?.metric]?.aggregation === 'total' &&
		record.value !== null &&
		record.daysCovered < DAYS_PER_WEEK
	);
}

/**
 * Returns the weekly values that goals, moments and patterns may compare with each other.
 *
 * A lower bound is null, and so is sleep of another basis than that of the latest week with sleep.
 *
 * @param {WeekRecord[]} records - Records of one subject.
 * @param {string[]} weekIds - Oldest first.
 * @returns {{values: Array<number|null>, sleepBasis: string|null}} One value per week id.
 */
export function selectComparableValues(records, weekIds) {
	const recordsByWeekId = new Map(records.map((record) => [record.weekId, record]));
	const weekRecords = weekIds.map((weekId) => recordsByWeekId.get(weekId));
	const latestRecord = weekRecords.findLast((record) => record && record.value !== null);
	const sleepBasis = latestRecord?.sleepBasis ?? null;
	const values = weekRecords.map((record) => {
		const isComparable =
			record && !isLowerBound(record) && (record.sleepBasis ?? null) === sleepBasis;
		return isComparable ? record.value : null;
	});
	return { values, sleepBasis };
}
