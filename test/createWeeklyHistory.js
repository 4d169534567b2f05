import { SUBJECTS } from '@/constants/subjects';
import { convertChoiceToAnswer } from '@/lib/checkInChoices';
import { createHistory, isArea } from '@/lib/history';
import { createMetricSample } from '@/lib/weeklySamples';
import { DAYS_PER_WEEK, offsetWeekId } from '@/lib/weeks';

export const LAST_WEEK_ID = '2026-W53';

export const createPartialEntry = (value, daysCovered = 5) => ({ value, daysCovered });
export const createInBedEntry = (value) => ({ value, sleepBasis: 'in_bed' });

function createDailyValues(metric, value, daysCovered) {
	const isTotal = SUBJECTS[metric].aggregation === 'total';
	return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
		if (dayIndex >= daysCovered) return null;
		return isTotal && dayIndex > 0 ? 0 : value;
	});
}

function createRecord(subject, weekId, entry) {
	if (isArea(subject)) return { weekId, area: subject, ...convertChoiceToAnswer(entry) };
	const {
		value,
		daysCovered = DAYS_PER_WEEK,
		dailyValues = createDailyValues(subject, value, daysCovered),
		sleepBasis = subject === 'sleep_minutes' ? 'asleep' : null,
	} = typeof entry === 'number' ? { value: entry } : entry;
	return createMetricSample({ weekId, metric: subject, dailyValues, sleepBasis });
}

/**
 * Creates a `History` from lists of weekly entries by subject. Each list ends at `LAST_WEEK_ID`.
 *
 * An entry is null, a check-in choice, a metric's value, or an object with any of `value`,
 * `daysCovered`, `dailyValues` and `sleepBasis`.
 */
export function createWeeklyHistory(entriesBySubject) {
	const records = Object.entries(entriesBySubject).flatMap(([subject, entries]) =>
		entries.flatMap((entry, index) => {
			const weekId = offsetWeekId(LAST_WEEK_ID, index + 1 - entries.length);
			return entry === null ? [] : [createRecord(subject, weekId, entry)];
		}),
	);
	return createHistory(records);
}
