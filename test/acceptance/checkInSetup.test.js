import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { loadScenario } from '@/dev/scenarios/scenarios';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { openTab, pressButton, pressElement } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

let dependencies;

beforeEach(() => {
	dependencies = createTestDependencies({ history: createHealthHistory([{ steps: 6000 }]) });
});

describe('check-in setup after Skip', () => {
	beforeEach(async () => {
		await renderApp(dependencies);
		await pressButton('Skip');
	});

	it('lists the four questions', () => {
		expect(screen.getAllByText(/^How .+\?$/)).toHaveLength(4);
	});

	it('asks for notification permission when the reminder is set', async () => {
		await pressButton('Set reminder');

		expect(await dependencies.notifications.getPermission()).toBe('granted');
	});

	it('asks for no permission without a reminder', async () => {
		await pressButton('Continue without a reminder');

		expect(await dependencies.notifications.getPermission()).toBe('not_asked');
	});

	it('opens the check-in after the permission is denied', async () => {
		dependencies.notifications.setPermissionAnswer('denied');

		await pressButton('Set reminder');

		expect(screen).toHavePathname('/check-in');
	});

	it('leaves only the Changelog beneath the check-in', async () => {
		await pressButton('Continue without a reminder');

		await pressButton('Close');

		expect(screen).toHavePathname('/');
		expect(router.canGoBack()).toBe(false);
	});

	it('stores the chosen day and time', async () => {
		await pressElement(screen.getByRole('radio', { name: 'Saturday' }));
		await pressElement(screen.getByRole('radio', { name: /9:00\sAM/ }));
		await pressButton('Set reminder');
		await pressButton('Close');

		await openTab('Settings');

		expect(screen.getByText(/^Sat, 9:00\sAM$/)).toBeOnTheScreen();
	});
});

describe('check-in setup after onboarding', () => {
	beforeEach(async () => {
		await loadScenario('twelve-weeks', dependencies);
		await renderApp(dependencies, { url: '/check-in-setup' });
		await pressButton('Set reminder');
	});

	it('opens the check-in', () => {
		expect(screen).toHavePathname('/check-in');
	});

	it('replaces the offer with the check-in banner', async () => {
		await pressButton('Close');

		expect(screen.getByText('How is this week going?')).toBeOnTheScreen();
	});
});
