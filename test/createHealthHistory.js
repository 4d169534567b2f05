import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';

import { listWeekDates, offsetWeekId } from '@/lib/weeks';

function createInterval(startTime, minutes) {
	return { start: startTime.toISOString(), end: addMinutes(startTime, minutes).toISOString() };
}

function createNight(date, minutes, stage) {
	return { ...createInterval(addMinutes(parseISO(`${date}T07:00`), -minutes), minutes), stage };
}

/**
 * Creates the contents of a health store from weekly descriptions, oldest first.
 *
 * A week has any of `steps`, `sleep`, `inBed`, `workouts` and `mindful` (minutes, except steps).
 * Each is one number for all seven days, or a list from Monday on in which null is no sample.
 * By default the last week is the latest closed week at `TEST_NOW`.
 */
export function createHealthHistory(weeks, lastWeekId = '2026-W53') {
	function createSamples(key, createSample) {
		return weeks.flatMap((week, weekIndex) => {
			const dates = listWeekDates(offsetWeekId(lastWeekId, weekIndex + 1 - weeks.length));
			return dates.flatMap((date, dayIndex) => {
				const value = Array.isArray(week[key]) ? week[key][dayIndex] : week[key];
				return value ? [createSample(date, value)] : [];
			});
		});
	}

	return {
		steps: createSamples('steps', (date, count) => ({ date, count })),
		sleep: [
			...createSamples('sleep', (date, minutes) => createNight(date, minutes, 'asleep')),
			...createSamples('inBed', (date, minutes) => createNight(date, minutes, 'in_bed')),
		],
		workouts: createSamples('workouts', (date, minutes) => ({
			...createInterval(parseISO(`${date}T18:00`), minutes),
			minutes,
		})),
		mindful: createSamples('mindful', (date, minutes) =>
			createInterval(parseISO(`${date}T08:00`), minutes),
		),
	};
}
