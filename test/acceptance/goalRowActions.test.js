import { screen } from 'expo-router/testing-library';

import { renderGoals, SLEEP_GOAL } from '@/test/acceptance/goalFixtures';
import { performCardAction, swipeCard } from '@/test/cardActions';
import { pressButton } from '@/test/interactions';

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
		const context = await renderGoals([SLEEP_GOAL]);
		await performCardAction('Sleep more', 'Delete');
		context.setStorageMode('failing_writes');

		await pressButton('Delete');

		expect(screen.getByText('The goal could not be deleted')).toBeOnTheScreen();
	});
});
