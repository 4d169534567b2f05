import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sum } from 'simple-statistics';

import { createSeededRandom } from '@/dev/fakes/seededRandom';
import { createWeekPlan } from '@/dev/fakes/weekPlan';

// Day indexes start at 0 for Monday. A night has the index of the day on which it ends.
const STEP_WEIGHTS = [0.98, 1.04, 0.95, 1.02, 1.05, 1.2, 0.76];
const SLEEP_WEIGHTS = [0.96, 0.98, 0.97, 0.98, 0.95, 1.07, 1.09];
const WAKE_HOURS = [6, 6, 6, 6, 6, 8, 8];
const WORKOUT_HOURS = [18, 18, 18, 18, 17, 10, 10];
const WORKOUT_DAY_INDEXES = [1, 5, 2, 4, 6];
const MINDFUL_DAY_INDEXES = [0, 2, 6, 4, 1, 3, 5];

const SLEEP_STAGE_WEIGHTS = [3, 4, 3, 2];
const AWAKE_MINUTES_PER_STAGE = 7;
const MEAN_WORKOUT_MINUTES = 42;
const WORKOUT_PAUSE_MINUTES = 4;
const MEAN_MINDFUL_MINUTES = 11;

/** Splits `total` into integers in proportion to `weights`, after adding noise to each weight. */
function distributeTotal(total, weights, maxDeviation, random) {
	const noisyWeights = weights.map((weight) => random.addNoise(weight, maxDeviation));
	const weightSum = sum(noisyWeights);
	return noisyWeights.map((weight) => Math.round((total * weight) / weightSum));
}

/** Returns `{ dayIndex, value }` for each recorded day. The values average `mean`. */
function generateDailyValues({ mean, weights, skippedDayIndexes, maxDeviation }, random) {
	const dayIndexes = [...weights.keys()].filter((index) => !skippedDayIndexes.includes(index));
	const dayWeights = dayIndexes.map((dayIndex) => weights[dayIndex]);
	const values = distributeTotal(mean * dayIndexes.length, dayWeights, maxDeviation, random);
	return dayIndexes.map((dayIndex, index) => ({ dayIndex, value: values[index] }));
}

/** Returns `{ dayIndex, minutes }` for one session on each of `dayIndexes`. */
function generateSessions(dayIndexes, meanMinutes, random) {
	const totalMinutes = random.addNoise(meanMinutes * dayIndexes.length, 0.05);
	const weights = dayIndexes.map(() => 1);
	const minutes = distributeTotal(totalMinutes, weights, 0.35, random);
	return dayIndexes.map((dayIndex, index) => ({ dayIndex, minutes: minutes[index] }));
}

function generateTime(weekStart, dayIndex, hours, random) {
	const minutes = Math.floor(random.getFraction() * 60);
	return set(addDays(weekStart, dayIndex), { hours, minutes });
}

function createInterval(start, minutes) {
	return { start: start.toISOString(), end: addMinutes(start, minutes).toISOString() };
}

function generateSteps(weekStart, plan, random) {
	const options = {
		mean: plan.meanSteps,
		weights: STEP_WEIGHTS,
		skippedDayIndexes: plan.daysWithoutSteps,
		maxDeviation: 0.22,
	};
	return generateDailyValues(options, random).map(({ dayIndex, value }) => ({
		date: lightFormat(addDays(weekStart, dayIndex), 'yyyy-MM-dd'),
		count: value,
	}));
}

function generateNight(wakeTime, asleepMinutes, random) {
	const stageMinutes = distributeTotal(asleepMinutes, SLEEP_STAGE_WEIGHTS, 0.3, random);
	const inBedMinutes = sum(stageMinutes) + AWAKE_MINUTES_PER_STAGE * stageMinutes.length;
	const bedtime = addMinutes(wakeTime, -inBedMinutes);

	const stages = stageMinutes.map((minutes, index) => {
		const elapsedMinutes =
			sum(stageMinutes.slice(0, index)) + AWAKE_MINUTES_PER_STAGE * (index + 1);
		return { ...createInterval(addMinutes(bedtime, elapsedMinutes), minutes), stage: 'asleep' };
	});
	return [{ ...createInterval(bedtime, inBedMinutes), stage: 'in_bed' }, ...stages];
}

function generateSleep(weekStart, plan, random) {
	const options = {
		mean: plan.meanSleepMinutes,
		weights: SLEEP_WEIGHTS,
		skippedDayIndexes: plan.daysWithoutSleep,
		maxDeviation: 0.09,
	};
	return generateDailyValues(options, random).flatMap(({ dayIndex, value }) =>
		generateNight(generateTime(weekStart, dayIndex, WAKE_HOURS[dayIndex], random), value, random),
	);
}

function generateWorkouts(weekStart, plan, random) {
	const dayIndexes = WORKOUT_DAY_INDEXES.slice(0, plan.workoutCount);
	return generateSessions(dayIndexes, MEAN_WORKOUT_MINUTES, random).map(({ dayIndex, minutes }) => {
		const start = generateTime(weekStart, dayIndex, WORKOUT_HOURS[dayIndex], random);
		return { ...createInterval(start, minutes + WORKOUT_PAUSE_MINUTES), minutes };
	});
}

function generateMindfulSessions(weekStart, plan, random) {
	const dayIndexes = MINDFUL_DAY_INDEXES.slice(0, plan.mindfulSessionCount);
	return generateSessions(dayIndexes, MEAN_MINDFUL_MINUTES, random).map(({ dayIndex, minutes }) =>
		createInterval(generateTime(weekStart, dayIndex, 20, random), minutes),
	);
}

/**
 * Generates `{ steps, sleep, workouts, mindful }` for the weeks around `anchorDate`.
 *
 * A day's values depend only on `seed`, its weekday and its week's offset from the week of
 * `anchorDate`, so the reports are the same on any date. Timestamps are in UTC, so a night keeps its
 * duration across a daylight saving transition.
 */
export function generateHistory({ anchorDate, pastWeekCount, futureWeekCount = 0, seed = 1 }) {
	const history = { steps: [], sleep: [], workouts: [], mindful: [] };
	for (let weekOffset = -pastWeekCount; weekOffset <= futureWeekCount; weekOffset += 1) {
		const weekStart = addWeeks(startOfISOWeek(anchorDate), weekOffset);
		const random = createSeededRandom(seed, weekOffset);
		const plan = createWeekPlan(weekOffset, random);
		history.steps.push(...generateSteps(weekStart, plan, random));
		history.sleep.push(...generateSleep(weekStart, plan, random));
		history.workouts.push(...generateWorkouts(weekStart, plan, random));
		history.mindful.push(...generateMindfulSessions(weekStart, plan, random));
	}
	return history;
}
