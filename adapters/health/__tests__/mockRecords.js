import { parseISO } from 'date-fns/parseISO';

/**
 * Both native mocks hold records of one shape, with local or offset timestamps:
 * - `steps`: `{ start, end, count, source? }`
 * - `sleep`: `{ start, end, value? }` on iOS; `{ start, end, stages? }` on Android
 * - `workouts`: `{ start, end, pauses? }`
 * - `mindful`: `{ start, end }`
 */
export const NO_RECORDS = { steps: [], sleep: [], workouts: [], mindful: [] };

function getDurationSeconds({ start, end }) {
	return (parseISO(end) - parseISO(start)) / 1000;
}

export function getActiveSeconds({ pauses = [], ...workout }) {
	return pauses.reduce(
		(seconds, pause) => seconds - getDurationSeconds(pause),
		getDurationSeconds(workout),
	);
}

export function filterByStart(records, from, to) {
	return records.filter(({ start }) => parseISO(start) >= from && parseISO(start) < to);
}

/** Prorates each record to the range, and deduplicates by keeping the source with most steps. */
export function aggregateSteps(records, from, to) {
	const countBySource = {};
	for (const record of records) {
		const { source = 'phone', count } = record;
		const [start, end] = [parseISO(record.start), parseISO(record.end)];
		const overlapMs = Math.min(end, to) - Math.max(start, from);
		if (overlapMs > 0) {
			countBySource[source] = (countBySource[source] ?? 0) + (count * overlapMs) / (end - start);
		}
	}
	return { count: Math.max(0, ...Object.values(countBySource)), countBySource };
}
