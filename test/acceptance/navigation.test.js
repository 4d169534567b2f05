import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/test/createTestDependencies';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

async function pressElement(element) {
	fireEvent.press(element);
	await flushUpdates();
}

describe('navigation before onboarding', () => {
	it('starts at Welcome', async () => {
		await renderApp(createTestDependencies());

		expect(screen).toHavePathname('/welcome');
	});

	it.each(['/goals', '/report/2026-W53', '/check-in'])('redirects %s to Welcome', async (url) => {
		await renderApp(createTestDependencies(), { url });

		expect(screen).toHavePathname('/welcome');
	});

	it.each(['/privacy', '/terms', '/restore'])('opens %s', async (url) => {
		await renderApp(createTestDependencies(), { url });

		expect(screen).toHavePathname(url);
	});

	it('leads from an unknown URL to Welcome', async () => {
		await renderApp(createTestDependencies(), { url: '/unknown' });

		await pressElement(screen.getByRole('button', { name: 'Get started' }));

		expect(screen).toHavePathname('/welcome');
	});
});

describe('navigation after onboarding', () => {
	let dependencies;

	beforeEach(async () => {
		dependencies = createTestDependencies();
		await markOnboarded(dependencies);
	});

	it('starts at the Changelog', async () => {
		await renderApp(dependencies);

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('redirects Welcome to the Changelog', async () => {
		await renderApp(dependencies, { url: '/welcome' });

		expect(screen).toHavePathname('/');
	});

	it.each([
		['Goals', '/goals'],
		['Moments', '/moments'],
		['Patterns', '/patterns'],
		['Settings', '/settings'],
	])('opens the %s tab', async (title, pathname) => {
		await renderApp(dependencies);

		await pressElement(screen.getByTestId(`tab-${title}`));

		expect(screen).toHavePathname(pathname);
	});

	it('explains an unknown URL', async () => {
		await renderApp(dependencies, { url: '/unknown' });

		expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
	});

	it('leads from an unknown URL to the Changelog', async () => {
		await renderApp(dependencies, { url: '/unknown' });

		await pressElement(screen.getByRole('button', { name: 'Go to Changelog' }));

		expect(screen).toHavePathname('/');
	});
});
