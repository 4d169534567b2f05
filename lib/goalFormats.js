import { SUBJECTS } from '@/constants/subjects';
import { omitNulls } from '@/lib/arrays';
import { formatRequiredWeeks } from '@/lib/requiredWeeks';
import { formatSubjectValue } from '@/lib/subjectFormats';

const GOAL_TITLES = {
	sleep_minutes: { up: 'Sleep more', down: 'Sleep less', hold: 'Hold my sleep' },
	steps: { up: 'Walk more', down: 'Walk less', hold: 'Hold my steps' },
	workout_count: { up: 'Work out more', down: 'Work out less', hold: 'Keep my workout routine' },
	workout_minutes: {
		up: 'Spend more time working out',
		down: 'Spend less time working out',
		hold: 'Hold my workout time',
	},
	mindful_minutes: { up: 'Meditate more', down: 'Meditate less', hold: 'Hold my mindful time' },
	work: { up: 'Feel better about work', down: 'Take on harder work', hold: 'Keep work steady' },
	family: {
		up: 'Feel closer to family',
		down: 'Take more space from family',
		hold: 'Keep family life steady',
	},
	money: {
		up: 'Feel calmer about money',
		down: 'Live on a tighter budget',
		hold: 'Keep money steady',
	},
	learning: { up: 'Learn more', down: 'Ease off learning', hold: 'Keep my learning pace' },
};

/**
 * @param {{metric: string, direction: 'up'|'down'|'hold'}} goal
 * @returns {string} For example "Sleep more".
 */
export function getGoalTitle({ metric, direction }) {
	return GOAL_TITLES[metric][direction];
}

/**
 * @param {string} subject
 * @param {import('./beforeAfter').Period} period
 * @returns {string} For example "6h 30m" or "3.5 a week", or why the period has no mean.
 */
export function formatPeriodMean(subject, { mean, values }) {
	if (mean === null) return omitNulls(values).length === 0 ? 'No data' : 'Only 1 week';
	const { aggregation, period } = SUBJECTS[subject];
	const text = formatSubjectValue(subject, mean);
	return aggregation === 'total' ? `${text} ${period}` : text;
}

/**
 * Explains a status that the two means do not: an unknown one, or a move that rounding hides.
 *
 * @param {import('./goalProgress').GoalProgress} progress
 * @returns {string|null}
 */
export function explainGoalStatus({ subject, status, before, after, requiredWeekCount }) {
	if (status === 'unknown') return formatRequiredWeeks(subject, requiredWeekCount);
	const afterText = formatSubjectValue(subject, after.mean);
	if (status === 'steady' || afterText !== formatSubjectValue(subject, before.mean)) return null;
	const comparative = after.mean > before.mean ? 'higher' : 'lower';
	return `Slightly ${comparative} than before, though both averages round to “${afterText}”.`;
}
