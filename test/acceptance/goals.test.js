import { screen } from 'expo-router/testing-library';

import {
	enterStepsGoal,
	renderGoals,
	SLEEP_GOAL,
	STEPS_GOAL,
} from '@/test/acceptance/goalFixtures';
import { enterForeground } from '@/test/appState';
import { getCard, performCardAction } from '@/test/cardActions';
import { openTab, pressButton } from '@/test/interactions';
import { flushUpdates } from '@/test/renderApp';

describe('acceptance check 7: goal limit', () => {
	async function saveSecondGoal() {
		const context = await renderGoals([SLEEP_GOAL]);
		await enterStepsGoal();
		await pressButton('Save');
		return context;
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

	it('does not submit the form when the paid tier starts after the Paywall was closed', async () => {
		const { billing } = await saveSecondGoal();
		await pressButton('Close');

		billing.setPlan('yearly');
		await enterForeground();

		expect(screen).toHavePathname('/goal-form');
	});
});

describe('acceptance check 8: goal status', () => {
	it('reads "Moving closer" for a sleep goal that rose from 6.5 to 7 hours', async () => {
		await renderGoals([SLEEP_GOAL]);

		const card = getCard('Sleep more');
		expect(card.getByText('Moving closer')).toBeOnTheScreen();
		expect(card.getByLabelText('4 weeks before: 6h 30m')).toBeOnTheScreen();
		expect(card.getByLabelText('Last 4 weeks: 7h 0m')).toBeOnTheScreen();
	});
});

describe('goal list', () => {
	it.each([
		['Steady', STEPS_GOAL],
		['Moving away', { metric: 'workout_count', direction: 'up' }],
		['Needs 6 more weeks of check-in answers.', { metric: 'work', direction: 'up' }],
	])('reads "%s" for %j', async (text, goal) => {
		await renderGoals([goal]);

		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	it('recovers from a failed load', async () => {
		const context = await renderGoals([SLEEP_GOAL], { url: '/moments' });
		context.setStorageMode('failing');
		await openTab('Goals');
		context.setStorageMode('working');

		await pressButton('Try again');

		expect(screen.getByText('Sleep more')).toBeOnTheScreen();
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
