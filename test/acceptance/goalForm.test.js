import { screen } from 'expo-router/testing-library';

import { enterStepsGoal, renderGoals, SLEEP_GOAL } from '@/test/acceptance/goalFixtures';
import { getCard } from '@/test/cardActions';
import { pressButton, selectOption } from '@/test/interactions';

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
		const context = await renderGoals([]);
		await enterStepsGoal();
		context.setStorageMode('failing');

		await pressButton('Save');

		expect(
			screen.getByText('The goal could not be saved. Your choices are still here.'),
		).toBeOnTheScreen();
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
