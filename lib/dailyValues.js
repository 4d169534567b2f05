import { mergeIntervals, parseIntervals } from '@/lib/intervals';
import { getLocalDate } from '@/lib/weeks';

const MAX_SLEEP_GAP_MINUTES = 120;
const SERIES_NAMES = {
	sleep_minutes: 'asleepMinutes',
	steps: 'steps',
	workout_count: 'workoutCount',
	workout_minutes: 'workoutMinutes',
	mindful_minutes: 'mindfulMinutes',
};

/**
 * @typedef {Map<string, number>} DailySeries - Values by local date; a day without data is absent.
 * @typedef {Record<
 *   'steps'|'asleepMinutes'|'inBedMinutes'|'workoutCount'|'workoutMinutes'|'mindfulMinutes',
 *   DailySeries
 * >} DailyValues
 */

/**
 * @param {import('./weeklySamples').MetricSample} sample
 * @returns {string} The key of `DailyValues` from which the sample's days come.
 */
export function getSeriesName({ metric, sleepBasis }) {
	return sleepBasis === 'in_bed' ? 'inBedMinutes' : SERIES_NAMES[metric];
}

function sumByLocalDate(timedValues) {
	const totals = new Map();
	for (const [time, value] of timedValues) {
		const date = getLocalDate(time);
		totals.set(date, (totals.get(date) ?? 0) + value);
	}
	return totals;
}

/** Each sample is a whole day's total, so a repeated date keeps its highest count. */
function computeDailySteps(samples) {
	const counts = new Map();
	for (const { date, count } of samples) {
		if (Number.isFinite(count) && count > (counts.get(date) ?? 0)) counts.set(date, count);
	}
	return counts;
}

function computeDailySleep(samples, stage) {
	const intervals = parseIntervals(samples.filter((sample) => sample.stage === stage));
	const periods = mergeIntervals(intervals, MAX_SLEEP_GAP_MINUTES);
	return sumByLocalDate(periods.map(({ end, minutes }) => [end, minutes]));
}

function isSameWorkout(first, second) {
	const overlapMs = Math.min(first.end, second.end) - Math.max(first.start, second.start);
	const shorterDurationMs = Math.min(first.end - first.start, second.end - second.start);
	return overlapMs > shorterDurationMs / 2;
}

/** Splits sorted workouts into groups, so that no workout overlaps one of another group. */
function groupOverlappingWorkouts(workouts) {
	const groups = [];
	let groupEnd = -Infinity;
	for (const workout of workouts) {
		if (workout.start >= groupEnd) groups.push([]);
		groups.at(-1).push(workout);
		groupEnd = Math.max(groupEnd, workout.end);
	}
	return groups;
}

/** Of duplicates, keeps the one with more active minutes, or the earlier one on a tie. */
function removeDuplicateWorkouts(workouts) {
	const keptWorkouts = [];
	const rankedWorkouts = [...workouts].sort(
		(first, second) =>
			second.minutes - first.minutes || first.start - second.start || first.end - second.end,
	);
	for (const workout of rankedWorkouts) {
		if (!keptWorkouts.some((kept) => isSameWorkout(kept, workout))) keptWorkouts.push(workout);
	}
	return keptWorkouts;
}

function parseWorkouts(samples) {
	const validSamples = samples.filter(({ minutes }) => Number.isFinite(minutes) && minutes >= 0);
	const workouts = parseIntervals(validSamples).map(({ start, end, sample }) => ({
		start,
		end,
		minutes: sample.minutes,
	}));
	return groupOverlappingWorkouts(workouts).flatMap(removeDuplicateWorkouts);
}

/**
 * Reduces raw health samples to one value per local day.
 *
 * Samples may be unsorted, repeated or invalid. A sleep period is dated by its end; workouts and
 * mindful sessions are dated by their start.
 *
 * @param {object} samples - The lists that `HealthSource.readSamples` returns; each is optional.
 * @returns {DailyValues}
 */
export function computeDailyValues({ steps = [], sleep = [], workouts = [], mindful = [] }) {
	const distinctWorkouts = parseWorkouts(workouts);
	const mindfulPeriods = mergeIntervals(parseIntervals(mindful), 0);
	return {
		steps: computeDailySteps(steps),
		asleepMinutes: computeDailySleep(sleep, 'asleep'),
		inBedMinutes: computeDailySleep(sleep, 'in_bed'),
		workoutCount: sumByLocalDate(distinctWorkouts.map(({ start }) => [start, 1])),
		workoutMinutes: sumByLocalDate(distinctWorkouts.map(({ start, minutes }) => [start, minutes])),
		mindfulMinutes: sumByLocalDate(mindfulPeriods.map(({ start, minutes }) => [start, minutes])),
	};
}
