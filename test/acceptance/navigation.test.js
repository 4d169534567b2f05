import { screen } from 'expo-router/testing-library';

import { createOnboardedContext } from '@/test/createOnboardedContext';
import { createTestContext } from '@/test/createTestContext';
import { pressButton, pressElement } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

describe('navigation before onboarding', () => {
	it('starts at Welcome', async () => {
		await renderApp(createTestContext());

		expect(screen).toHavePathname('/welcome');
	});

	it.each(['/goals', '/report/2026-W53', '/check-in'])('redirects %s to Welcome', async (url) => {
		await renderApp(createTestContext(), { url });

		expect(screen).toHavePathname('/welcome');
	});

	it.each(['/privacy', '/terms', '/restore'])('opens %s', async (url) => {
		await renderApp(createTestContext(), { url });

		expect(screen).toHavePathname(url);
	});

	it('leads from an unknown URL to Welcome', async () => {
		await renderApp(createTestContext(), { url: '/unknown' });

		await pressButton('Get started');

		expect(screen).toHavePathname('/welcome');
	});
});

describe('navigation after onboarding', () => {
	let context;

	beforeEach(async () => {
		context = await createOnboardedContext();
	});

	it('starts at the Changelog', async () => {
		await renderApp(context);

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('redirects Welcome to the Changelog', async () => {
		await renderApp(context, { url: '/welcome' });

		expect(screen).toHavePathname('/');
	});

	it.each([
		['Goals', '/goals'],
		['Moments', '/moments'],
		['Patterns', '/patterns'],
		['Settings', '/settings'],
	])('opens the %s tab', async (title, pathname) => {
		await renderApp(context);

		await pressElement(screen.getByTestId(`tab-${title}`));

		expect(screen).toHavePathname(pathname);
	});

	it('explains an unknown URL', async () => {
		await renderApp(context, { url: '/unknown' });

		expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
	});

	it('leads from an unknown URL to the Changelog', async () => {
		await renderApp(context, { url: '/unknown' });

		await pressButton('Go to Changelog');

		expect(screen).toHavePathname('/');
	});
});
