import { createOnboardedContext } from '@/test/createOnboardedContext';
import { fillPeriod } from '@/test/createPeriodHistory';
import { pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

export const SLEEP_GOAL = { metric: 'sleep_minutes', direction: 'up' };
export const STEPS_GOAL = { metric: 'steps', direction: 'hold' };

const WEEKS = [
	...fillPeriod({ sleep: 390, steps: 7000, workouts: [30, 30, 30] }),
	...fillPeriod({ sleep: 420, steps: 7100, workouts: [30, 30] }),
];

/** Renders the app with `goals`, over weeks with more sleep, steady steps and fewer workouts. */
export async function renderGoals(goals, { plan, url = '/goals' } = {}) {
	const context = await createOnboardedContext({ weeks: WEEKS, goals, plan });
	await renderApp(context, { url });
	return context;
}

export async function enterStepsGoal() {
	await pressButton('Add a goal');
	await selectOption('Steps');
	await selectOption('Hold my steps');
}
