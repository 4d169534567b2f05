import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createOnboardedContext } from '@/test/createOnboardedContext';
import { createTestContext } from '@/test/createTestContext';
import { openTab, pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { USUAL_WEEK } from '@/test/usualWeeks';

describe('check-in setup after Skip', () => {
	let context;

	beforeEach(async () => {
		context = createTestContext();
		await renderApp(context);
		await pressButton('Skip');
	});

	it('lists the four questions', () => {
		expect(screen.getAllByText(/^How .+\?$/)).toHaveLength(4);
	});

	it('asks for notification permission when the reminder is set', async () => {
		await pressButton('Set reminder');

		expect(await context.notifications.getPermission()).toBe('granted');
	});

	it('asks for no permission without a reminder', async () => {
		await pressButton('Continue without a reminder');

		expect(await context.notifications.getPermission()).toBe('not_asked');
	});

	it('opens the check-in after the permission is denied', async () => {
		context.notifications.setPermissionAnswer('denied');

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
		await selectOption('Saturday');
		await selectOption(/9:00\sAM/);
		await pressButton('Set reminder');
		await pressButton('Close');

		await openTab('Settings');

		expect(screen.getByText(/^Sat, 9:00\sAM$/)).toBeOnTheScreen();
	});
});

describe('check-in setup after onboarding', () => {
	beforeEach(async () => {
		const context = await createOnboardedContext({ weeks: [USUAL_WEEK] });
		await renderApp(context, { url: '/check-in-setup' });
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
