import { deleteGoal, insertGoals, listGoals, updateGoal } from '@/db/goals';
import { computeBeforeAfter, PERIOD_WEEK_COUNT } from '@/lib/beforeAfter';
import { AppError } from '@/lib/errors';
import { computeGoalProgress } from '@/lib/goalProgress';
import { offsetWeekId } from '@/lib/weeks';
import { goalSchema } from '@/schemas/goal';
import { loadOpenWeekId, loadPeriods } from '@/services/loadPeriods';
import { hasPaidTier, requirePaidTier } from '@/services/paidTier';

const FREE_GOAL_COUNT = 1;

/** Lists the goals, oldest first. On the free tier, all but the oldest are read-only. */
async function listGoalsWithAccess(context, connection) {
	const isPaid = hasPaidTier(context);
	const goals = await listGoals(connection);
	return goals.map((goal, index) => ({ ...goal, isReadOnly: !isPaid && index >= FREE_GOAL_COUNT }));
}

/** `goal` is null when `goalId` is undefined. `usedSubjects` are those of the other goals. */
async function loadGoalDraft(context, connection, goalId) {
	const goals = await listGoalsWithAccess(context, connection);
	const goal = goals.find(({ id }) => id === goalId) ?? null;
	if (goalId !== undefined && goal === null) {
		throw new AppError('not_found', `No goal has the id ${goalId}`);
	}
	const otherGoals = goals.filter(({ id }) => id !== goalId);
	return { goal, usedSubjects: otherGoals.map(({ metric }) => metric) };
}

/** Returns every goal, oldest first, with its progress over the latest closed weeks. */
export function getGoals(context) {
	return context.database.runQueries(async (connection) => {
		const goals = await listGoalsWithAccess(context, connection);
		const openWeekId = await loadOpenWeekId(connection, context.clock);
		const pivotWeekId = offsetWeekId(openWeekId, -PERIOD_WEEK_COUNT);
		const { history, closedWeekIds } = await loadPeriods(connection, { pivotWeekId, openWeekId });
		return goals.map((goal) => {
			const beforeAfter = computeBeforeAfter(history, goal.metric, closedWeekIds);
			return { ...goal, progress: computeGoalProgress(goal.direction, beforeAfter) };
		});
	});
}

/** Returns what the form needs to edit `goalId` or, without one, to add a goal. */
export function getGoalDraft(context, goalId) {
	return context.database.runQueries((connection) => loadGoalDraft(context, connection, goalId));
}

/**
 * Updates the goal `id` or, without one, adds a goal. Throws the error `not_found`,
 * `duplicate_subject` or `locked`.
 */
export function saveGoal(context, { id, ...values }) {
	return context.database.runTransaction(async (connection) => {
		const { metric, direction } = goalSchema.parse(values);
		const { goal, usedSubjects } = await loadGoalDraft(context, connection, id);
		if (usedSubjects.includes(metric)) {
			throw new AppError('duplicate_subject', `Another goal has the metric ${metric}`);
		}
		if (goal) {
			if (goal.isReadOnly) requirePaidTier(context, 'goals');
			await updateGoal(connection, { id, metric, direction });
		} else {
			if (usedSubjects.length >= FREE_GOAL_COUNT) requirePaidTier(context, 'goals');
			const createdAt = context.clock.getNow().toISOString();
			await insertGoals(connection, [{ metric, direction, createdAt }]);
		}
	});
}

/** Deletes a goal, read-only or not. */
export function removeGoal({ database }, goalId) {
	return database.runTransaction((connection) => deleteGoal(connection, goalId));
}
