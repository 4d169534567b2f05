import { splitIntoPeriods } from '@/lib/beforeAfter';
import { countRequiredWeeks } from '@/lib/requiredWeeks';
import { meetsThreshold } from '@/lib/thresholds';

const MIN_MOVE_RATIO = 0.05;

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
	if (direction === 'hold') {
		const tolerance = MIN_MOVE_RATIO * before.mean;
		return meetsThreshold(tolerance, Math.abs(after.mean - before.mean)) ? 'steady' : 'away';
	}
	const move = classifyMove(before.mean, after.mean);
	if (move === null) return 'steady';
	return move === direction ? 'closer' : 'away';
}

/**
 * @param {'up'|'down'|'hold'} direction
 * @param {import('./beforeAfter').BeforeAfter} beforeAfter - Of the latest 8 closed weeks.
 * @returns {GoalProgress}
 */
export function computeGoalProgress(direction, beforeAfter) {
	const values = [...beforeAfter.before.values, ...beforeAfter.after.values];
	const isSufficient = (windowValues) => splitIntoPeriods(windowValues).isComparable;
	return {
		...beforeAfter,
		status: classifyStatus(direction, beforeAfter),
		requiredWeekCount: countRequiredWeeks(values, values.length, isSufficient),
	};
}
