import { screen } from 'expo-router/testing-library';

import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { seedGoals, seedHealthData } from '@/dev/scenarios/seedData';
import { createServiceContext } from '@/services/serviceContext';
import { enterForeground } from '@/test/appState';
import { getCard, performCardAction, swipeCard } from '@/test/cardActions';
import { createHealthHistory } from '@/test/createHealthHistory';
import { fillPeriod } from '@/test/createPeriodHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { openTab, pressButton, pressElement } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const SLEEP_GOAL = { metric: 'sleep_minutes', direction: 'up' };
const STEPS_GOAL = { metric: 'steps', direction: 'hold' };
const HISTORY = createHealthHistory([
	...fillPeriod({ sleep: 390, steps: 7000, workouts: [30, 30, 30] }),
	...fillPeriod({ sleep: 420, steps: 7100, workouts: [30, 30] }),
]);

async function renderGoals(goals, { plan = null, url = '/goals' } = {}) {
	const dependencies = createTestDependencies({ history: HISTORY });
	const context = createServiceContext(dependencies);
	await seedHealthData(context, 12);
	await seedGoals(context, goals);
	await markOnboarded(dependencies);
	dependencies.billing.setPlan(plan);
	const storage = createFaultyStorage(dependencies);
	await renderApp({ ...dependencies, sqlite: storage.sqlite }, { url });
	return { billing: dependencies.billing, storage };
}

function selectOption(name) {
	return pressElement(screen.getByRole('radio', { name }));
}

async function enterStepsGoal() {
	await pressButton('Add a goal');
	await selectOption('Steps');
	await selectOption('Hold my steps');
}

describe('goal status', () => {
	it('reads "Moving closer" for a sleep goal that rose from 6.5 to 7 hours', async () => {
		await renderGoals([SLEEP_GOAL]);

		const card = getCard('Sleep more');
		expect(card.getByText('Moving closer')).toBeOnTheScreen();
		expect(card.getByLabelText('4 weeks before: 6h 30m')).toBeOnTheScreen();
		expect(card.getByLabelText('Last 4 weeks: 7h 0m')).toBeOnTheScreen();
	});

	it.each([
		['Steady', STEPS_GOAL],
		['Moving away', { metric: 'workout_count', direction: 'up' }],
		['Needs 6 more weeks of check-in answers.', { metric: 'work', direction: 'up' }],
	])('reads "%s" for %j', async (text, goal) => {
		await renderGoals([goal]);

		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	it('recovers from a failed load', async () => {
		const { storage } = await renderGoals([SLEEP_GOAL], { url: '/moments' });
		storage.setMode('failing');
		await openTab('Goals');
		storage.setMode('working');

		await pressButton('Try again');

		expect(screen.getByText('Sleep more')).toBeOnTheScreen();
	});
});

describe('goal form', () => {
	it('adds the first goal on the free tier', async () => {
		await renderGoals([]);
		await enterStepsGoal();

		await pressButton('Save');

		expect(screen).toHavePathname('/goals');
		expect(screen.getByText('Hold my steps')).toBeOnTheScreen();
		expect(screen.getByText('Goal saved')).toBeOnTheScreen();
	});

	it('requires a subject', async () => {
		await renderGoals([], { url: '/goal-form' });

		await pressButton('Save');

		expect(screen.getByText('Choose what this goal is about.')).toBeOnTheScreen();
	});

	it('disables a subject that has a goal', async () => {
		await renderGoals([SLEEP_GOAL], { url: '/goal-form' });

		expect(screen.getByRole('radio', { name: 'Sleep, already has a goal' })).toBeDisabled();
	});

	it('keeps the input after a failed save', async () => {
		const { storage } = await renderGoals([]);
		await enterStepsGoal();
		storage.setMode('failing');

		await pressButton('Save');

		expect(screen.getByText('The goal could not be saved')).toBeOnTheScreen();
		expect(screen.getByRole('radio', { name: 'Hold my steps' })).toBeChecked();
	});

	it('asks before discarding input', async () => {
		await renderGoals([]);
		await enterStepsGoal();

		await pressButton('Close');

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});

	it('edits the goal that was tapped', async () => {
		await renderGoals([SLEEP_GOAL]);
		await pressButton('Sleep more');

		await selectOption('Sleep less');
		await pressButton('Save');

		expect(getCard('Sleep less').getByText('Moving away')).toBeOnTheScreen();
	});

	it('reopens with the saved direction', async () => {
		await renderGoals([SLEEP_GOAL]);
		await pressButton('Sleep more');
		await selectOption('Sleep less');
		await pressButton('Save');

		await pressButton('Sleep less');

		expect(screen.getByRole('radio', { name: 'Sleep less' })).toBeChecked();
	});

	it('deletes the goal and closes', async () => {
		await renderGoals([SLEEP_GOAL]);
		await pressButton('Sleep more');

		await pressButton('Delete goal');
		await pressButton('Delete');

		expect(screen).toHavePathname('/goals');
		expect(screen.getByText('No goals yet')).toBeOnTheScreen();
	});

	it('explains an unknown id', async () => {
		await renderGoals([], { url: '/goal-form?goalId=unknown' });

		expect(screen.getByText('This goal does not exist')).toBeOnTheScreen();
	});
});

describe('goal row actions', () => {
	it('opens the form from a swipe', async () => {
		await renderGoals([SLEEP_GOAL]);

		await swipeCard('Sleep more');
		await pressButton('Edit');

		expect(screen.getByRole('radio', { name: 'Sleep more' })).toBeChecked();
	});

	it('deletes from a swipe after confirmation', async () => {
		await renderGoals([SLEEP_GOAL]);
		await swipeCard('Sleep more');
		await pressButton('Delete');

		await pressButton('Delete');

		expect(screen.getByText('No goals yet')).toBeOnTheScreen();
		expect(screen.getByText('Goal deleted')).toBeOnTheScreen();
	});

	it('only closes a swiped row on a tap', async () => {
		await renderGoals([SLEEP_GOAL]);
		await swipeCard('Sleep more');

		await pressButton('Sleep more');

		expect(screen).toHavePathname('/goals');
		expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
	});

	it.each([
		['Edit', 'Edit goal'],
		['Delete', 'Delete this goal?'],
	])('offers %s to a screen reader', async (label, heading) => {
		await renderGoals([SLEEP_GOAL]);

		await performCardAction('Sleep more', label);

		expect(screen.getByText(heading)).toBeOnTheScreen();
	});

	it('keeps the goal when the deletion is cancelled', async () => {
		await renderGoals([SLEEP_GOAL]);
		await performCardAction('Sleep more', 'Delete');

		await pressButton('Cancel');

		expect(screen.getByText('Sleep more')).toBeOnTheScreen();
	});

	it('reports a failed deletion', async () => {
		const { storage } = await renderGoals([SLEEP_GOAL]);
		await performCardAction('Sleep more', 'Delete');
		storage.setMode('failing_writes');

		await pressButton('Delete');

		expect(screen.getByText('The goal could not be deleted')).toBeOnTheScreen();
	});
});

describe('goal limit', () => {
	async function saveSecondGoal() {
		const result = await renderGoals([SLEEP_GOAL]);
		await enterStepsGoal();
		await pressButton('Save');
		return result;
	}

	it('opens the Paywall for a second goal', async () => {
		await saveSecondGoal();

		expect(screen).toHavePathnameWithParams('/paywall?feature=goals');
	});

	it('saves the second goal after a sandbox purchase', async () => {
		await saveSecondGoal();

		await pressButton('Purchase');
		await flushUpdates();

		expect(screen).toHavePathname('/goals');
		expect(getCard('Hold my steps').getByText('Steady')).toBeOnTheScreen();
	});

	it('keeps the form when the Paywall is closed', async () => {
		await saveSecondGoal();

		await pressButton('Close');

		expect(screen).toHavePathname('/goal-form');
		expect(screen.getByRole('radio', { name: 'Hold my steps' })).toBeChecked();
	});

	it('does not save unasked when the paid tier starts after the Paywall was closed', async () => {
		const { billing } = await saveSecondGoal();
		await pressButton('Close');

		billing.setPlan('yearly');
		await enterForeground();

		expect(screen).toHavePathname('/goal-form');
	});
});

describe('goals after a downgrade', () => {
	beforeEach(async () => {
		const { billing } = await renderGoals([SLEEP_GOAL, STEPS_GOAL], { plan: 'yearly' });
		billing.setMode('expired');
		await enterForeground();
	});

	it('marks all but the oldest goal read-only', () => {
		expect(getCard('Sleep more').queryByText('Read-only')).toBeNull();
		expect(getCard('Hold my steps').getByText('Read-only')).toBeOnTheScreen();
	});

	it('opens a read-only goal without a form', async () => {
		await pressButton('Hold my steps');

		expect(screen.getByText('Read-only goal')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	});

	it('shows the form of a read-only goal after a purchase', async () => {
		await pressButton('Hold my steps');
		await pressButton('See plans');

		await pressButton('Purchase');

		expect(screen.getByRole('radio', { name: 'Hold my steps' })).toBeChecked();
	});

	it('deletes a read-only goal', async () => {
		await performCardAction('Hold my steps', 'Delete');

		await pressButton('Delete');

		expect(screen.queryByText('Hold my steps')).toBeNull();
	});
});
