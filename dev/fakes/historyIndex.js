import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

function createStepEntry(sample) {
	const dayStart = parseISO(sample.date);
	const startTime = dayStart.getTime();
	return { sample, startTime, endTime: addDays(dayStart, 1).getTime(), storedTime: startTime };
}

function createIntervalEntry(sample) {
	const endTime = parseISO(sample.end).getTime();
	return { sample, startTime: parseISO(sample.start).getTime(), endTime, storedTime: endTime };
}

/** Returns the index of the first entry that starts at or after `time`, by binary search. */
function findStartIndex(sortedEntries, time) {
	let lowIndex = 0;
	let highIndex = sortedEntries.length;
	while (lowIndex < highIndex) {
		const middleIndex = Math.floor((lowIndex + highIndex) / 2);
		if (sortedEntries[middleIndex].startTime < time) {
			lowIndex = middleIndex + 1;
		} else {
			highIndex = middleIndex;
		}
	}
	return lowIndex;
}

function createSampleIndex(samples, createEntry) {
	const entries = samples
		.map(createEntry)
		.filter((entry) => entry.endTime >= entry.startTime)
		.sort((first, second) => first.startTime - second.startTime);
	const maxDuration = entries.reduce(
		(duration, entry) => Math.max(duration, entry.endTime - entry.startTime),
		0,
	);

	return {
		findSamples(from, to, now) {
			return entries
				.slice(
					findStartIndex(entries, from.getTime() - maxDuration),
					findStartIndex(entries, to.getTime()),
				)
				.filter((entry) => entry.endTime > from.getTime() && entry.storedTime <= now.getTime())
				.map((entry) => entry.sample);
		},
	};
}

/**
 * Parses and sorts a history once, so that the cost of a read depends on its range only.
 *
 * Returns one index per metric. Its `findSamples(from, to, now)` returns the samples that overlap
 * the range and exist at `now`: steps from the start of their day, and intervals from their end.
 */
export function createHistoryIndex({ steps = [], sleep = [], workouts = [], mindful = [] }) {
	const workoutIndex = createSampleIndex(workouts, createIntervalEntry);
	return {
		steps: createSampleIndex(steps, createStepEntry),
		sleep_minutes: createSampleIndex(sleep, createIntervalEntry),
		workout_count: workoutIndex,
		workout_minutes: workoutIndex,
		mindful_minutes: createSampleIndex(mindful, createIntervalEntry),
	};
}
