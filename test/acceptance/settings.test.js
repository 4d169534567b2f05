import { screen } from 'expo-router/testing-library';

import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { createTestContext } from '@/test/createTestContext';
import { pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-constants', () => {
	const constants = jest.requireActual('expo-constants');
	const expoConfig = require('@/app.json').expo;
	return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

/** The last week is the open one, in which today is Friday. Mindfulness has no samples. */
const WEEKS = [
	{ steps: 6000, sleep: 420, workouts: [null, 30] },
	{ steps: [6000, 6000, 6000, 6000], sleep: 420 },
];
const OPEN_HEALTH_SETTINGS_PATTERN = /^Open (the Health app|Health Connect)$/;

let context;

beforeEach(async () => {
	context = await createOnboardedContext();
	context.healthSource.setHistory(createHealthHistory(WEEKS, '2027-W01'));
});

describe('Settings tab', () => {
	const renderSettings = () => renderApp(context, { url: '/settings' });

	it.each([
		[/^Health data/, '/settings/health'],
		[/^Subscription/, '/settings/subscription'],
		[/^Check-in reminder/, '/settings/reminder'],
		['Back up to a file', '/settings/backup'],
		['Restore from a file', '/restore'],
		['Export as a spreadsheet', '/settings/export'],
		['Privacy', '/privacy'],
		[/^Appearance/, '/settings/appearance'],
	])('links %s to %s', async (name, pathname) => {
		await renderSettings();

		await pressButton(name);

		expect(screen).toHavePathname(pathname);
	});

	it('shows the health state', async () => {
		await connectHealthSource(context);
		await renderSettings();

		expect(screen.getByRole('button', { name: /^Health data/ })).toHaveTextContent(/Connected/);
	});

	it.each([
		[null, /Free/],
		['yearly', /Plus/],
	])('shows the tier of the plan %s', async (plan, expectedTier) => {
		context.billing.setPlan(plan);
		await renderSettings();

		expect(screen.getByRole('button', { name: /^Subscription/ })).toHaveTextContent(expectedTier);
	});

	it('shows the app version', async () => {
		await renderSettings();

		expect(screen.getByText(/^Weekdiff \d+\.\d+\.\d+$/)).toBeOnTheScreen();
	});
});

describe('health settings', () => {
	const renderHealthSettings = () => renderApp(context, { url: '/settings/health' });

	it('shows the time of the last sync', async () => {
		await connectHealthSource(context);
		await renderHealthSettings();

		expect(screen.getByText(/^Last synced Jan 8, 9:41\sAM$/)).toBeOnTheScreen();
	});

	it.each(['Sleep, Today', 'Steps, Yesterday', 'Workouts, Dec 29, 2026', 'Mindfulness, None yet'])(
		'lists the latest data as "%s"',
		async (label) => {
			await connectHealthSource(context);
			await renderHealthSettings();

			expect(screen.getByLabelText(label)).toBeOnTheScreen();
		},
	);

	it('leads to Permission before the first request', async () => {
		await renderHealthSettings();

		await pressButton('Connect health data');

		expect(screen).toHavePathname('/permission');
	});

	it('omits the platform steps before the first request', async () => {
		await renderHealthSettings();

		expect(screen.queryByRole('button', { name: OPEN_HEALTH_SETTINGS_PATTERN })).toBeNull();
	});

	it('shows the platform steps after a denial', async () => {
		context.healthSource.setMode('denied');
		await connectHealthSource(context);
		await renderHealthSettings();

		expect(screen.getByRole('button', { name: OPEN_HEALTH_SETTINGS_PATTERN })).toBeOnTheScreen();
	});

	it('shows a lapsed source as disconnected', async () => {
		await connectHealthSource(context);
		context.healthSource.setMode('lapsed');
		await syncHealthData(context);
		await renderHealthSettings();

		expect(screen.getByRole('heading', { name: 'Disconnected' })).toBeOnTheScreen();
	});
});

describe('appearance settings', () => {
	const renderAppearance = () => renderApp(context, { url: '/settings/appearance' });

	it('follows the system by default', async () => {
		await renderAppearance();

		expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
	});

	it('keeps the choice after a relaunch', async () => {
		await renderAppearance();
		await selectOption('Dark');

		screen.unmount();
		await renderAppearance();

		expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
	});
});

describe('Privacy', () => {
	it('opens before onboarding', async () => {
		await renderApp(createTestContext(), { url: '/privacy' });

		expect(screen.getByRole('heading', { name: 'What is sent' })).toBeOnTheScreen();
	});
});
