import { splitIntoPeriods } from '@/lib/beforeAfter';
import { meetsThreshold } from '@/lib/thresholds';

const MIN_MOVE_RATIO = 0.05;
// Stands for a future week with data; only its presence matters.
const FUTURE_VALUE = 1;

/**
 * @typedef {import('./beforeAfter').BeforeAfter & {
 *   status: 'closer'|'away'|'steady'|'unknown',
 *   requiredWeekCount: number,
 * }} GoalProgress - `requiredWeekCount` is the count of further weeks with data after which the
 *   status is known.
 */

/** Returns the direction in which the mean moved. From a mean of 0, any rise is a move up. */
function classifyMove(beforeMean, afterMean) {
	const difference = afterMean - beforeMean;
	if (difference === 0 || !meetsThreshold(Math.abs(difference), MIN_MOVE_RATIO * beforeMean)) {
		return null;
	}
	return difference > 0 ? 'up' : 'down';
}

function classifyStatus(direction, { before, after, isComparable }) {
	if (!isComparable) return 'unknown';
	const move = classifyMove(before.mean, after.mean);
	if (move === null) return 'steady';
	return move === direction ? 'closer' : 'away';
}

function countRequiredWeeks({ before, after }) {
	let values = [...before.values, ...after.values];
	let weekCount = 0;
	while (!splitIntoPeriods(values).isComparable) {
		values = [...values.slice(1), FUTURE_VALUE];
		weekCount += 1;
	}
	return weekCount;
}

/**
 * @param {'up'|'down'|'hold'} direction
 * @param {import('./beforeAfter').BeforeAfter} beforeAfter - Of the latest 8 closed weeks.
 * @returns {GoalProgress}
 */
export function computeGoalProgress(direction, beforeAfter) {
	return {
		...beforeAfter,
		status: classifyStatus(direction, beforeAfter),
		requiredWeekCount: countRequiredWeeks(beforeAfter),
	};
}
