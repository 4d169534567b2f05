/** The week in which the step count rises permanently, relative to the open week. */
const NEW_JOB_WEEK_OFFSET = -9;

const TREND_WEEK_COUNT = 104;
const ALL_DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const THURSDAY_INDEX = 3;

const ORDINARY_WEEK = {};
const UNRECORDED_WEEK = {
	daysWithoutSteps: ALL_DAY_INDEXES,
	daysWithoutSleep: ALL_DAY_INDEXES,
	workoutCount: 0,
	mindfulSessionCount: 0,
};

/** The latest closed weeks, newest first. The free tier shows the first four. */
const RECENT_WEEKS = [
	{ stepFactor: 1.265, sleepFactor: 0.83, daysWithoutSteps: [THURSDAY_INDEX] },
	ORDINARY_WEEK,
	ORDINARY_WEEK,
	{ workoutCount: 0 },
	{ mindfulSessionCount: 7 },
	ORDINARY_WEEK,
	UNRECORDED_WEEK,
	{ mindfulSessionCount: 2 },
	{ sleepFactor: 0.92 },
	ORDINARY_WEEK,
	{ workoutCount: 4 },
	ORDINARY_WEEK,
	ORDINARY_WEEK,
];

/** Repeats in order from the open week onward. Weeks before `RECENT_WEEKS` sample it at random. */
const RECURRING_WEEKS = [
	{ mindfulSessionCount: 6 },
	ORDINARY_WEEK,
	{ stepFactor: 0.72, sleepFactor: 1.2, workoutCount: 1 },
	ORDINARY_WEEK,
	{ mindfulSessionCount: 0 },
	ORDINARY_WEEK,
	{ daysWithoutSleep: ALL_DAY_INDEXES },
	{ workoutCount: 5 },
	ORDINARY_WEEK,
	{ stepFactor: 1.26 },
	ORDINARY_WEEK,
	ORDINARY_WEEK,
	{ sleepFactor: 0.8 },
	ORDINARY_WEEK,
	{ workoutCount: 2, mindfulSessionCount: 2 },
	ORDINARY_WEEK,
	ORDINARY_WEEK,
];

function computeUsualSteps(weekOffset) {
	if (weekOffset >= NEW_JOB_WEEK_OFFSET) {
		return 7200;
	}
	return 5950 + 9 * Math.max(weekOffset, -TREND_WEEK_COUNT);
}

function computeUsualWorkoutCount(weekOffset) {
	if (weekOffset < -70) {
		return 5;
	}
	return weekOffset < -30 ? 4 : 3;
}

function selectWeekOverrides(weekOffset, randomFraction) {
	if (weekOffset >= 0) {
		return RECURRING_WEEKS[weekOffset % RECURRING_WEEKS.length];
	}
	if (-weekOffset <= RECENT_WEEKS.length) {
		return RECENT_WEEKS[-weekOffset - 1];
	}
	return RECURRING_WEEKS[Math.floor(randomFraction * RECURRING_WEEKS.length)];
}

/**
 * Returns the weekly means and counts of the generated history.
 *
 * @param {number} weekOffset - 0 for the open week, -1 for the latest closed week.
 * @param {{ getFraction: Function, addNoise: Function }} random - The generator of that week.
 */
export function createWeekPlan(weekOffset, random) {
	const {
		stepFactor = random.addNoise(1, 0.05),
		sleepFactor = random.addNoise(1, 0.03),
		...overrides
	} = selectWeekOverrides(weekOffset, random.getFraction());

	return {
		meanSteps: computeUsualSteps(weekOffset) * stepFactor,
		meanSleepMinutes: 438 * sleepFactor,
		workoutCount: computeUsualWorkoutCount(weekOffset),
		mindfulSessionCount: 4,
		daysWithoutSteps: [],
		daysWithoutSleep: [],
		...overrides,
	};
}
