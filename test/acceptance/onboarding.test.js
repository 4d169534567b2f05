import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { openTab, pressButton, pressElement } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const SLOW_READ_MS = 2000;
const BACKFILL_READ_COUNT = 16;
const TWELVE_WEEKS = [...Array(11).fill({ steps: 6000, sleep: 420 }), { steps: 8000, sleep: 420 }];
const LATEST_REPORT_PATH = '/report/2026-W53';

let dependencies;

beforeEach(() => {
	dependencies = createTestDependencies({ history: createHealthHistory(TWELVE_WEEKS) });
});

async function connectHealthData(healthMode = 'available') {
	dependencies.healthSource.setMode(healthMode);
	await renderApp(dependencies);
	await pressButton('Connect health data');
	await pressButton('Continue');
}

async function completeSlowReads(readCount) {
	await act(() => jest.advanceTimersByTimeAsync(readCount * SLOW_READ_MS));
	await flushUpdates();
}

async function goBack() {
	act(() => router.back());
	await flushUpdates();
}

describe('Welcome', () => {
	it('opens check-in setup on Skip', async () => {
		await renderApp(dependencies);

		await pressButton('Skip');

		expect(screen).toHavePathname('/check-in-setup');
	});

	it.each([
		['Restore from a file', '/restore'],
		['Privacy', '/privacy'],
	])('links "%s" to %s', async (name, pathname) => {
		await renderApp(dependencies);

		await pressElement(screen.getByRole('link', { name }));

		expect(screen).toHavePathname(pathname);
	});

	it('explains the access before the system prompt', async () => {
		const requestRead = jest.spyOn(dependencies.healthSource, 'requestRead');
		await renderApp(dependencies);

		await pressButton('Connect health data');

		expect(screen.getByText('Read, never written')).toBeOnTheScreen();
		expect(requestRead).not.toHaveBeenCalled();
	});
});

describe('backfill on install', () => {
	it('opens the latest report with its summary', async () => {
		await connectHealthData();

		expect(screen).toHavePathname(LATEST_REPORT_PATH);
		expect(screen.getByText('You walked 2,000 more steps a day on average.')).toBeOnTheScreen();
	});

	it('lists a version for each closed week beneath the report', async () => {
		await connectHealthData();

		await goBack();

		expect(screen.getAllByRole('button', { name: /^Version \d+,/ })).toHaveLength(12);
	});

	it('removes Welcome and Permission from the history', async () => {
		await connectHealthData();

		await goBack();

		expect(screen).toHavePathname('/');
		expect(router.canGoBack()).toBe(false);
	});

	it('starts at the Changelog on the next launch', async () => {
		await connectHealthData();
		screen.unmount();

		await renderApp(dependencies);

		expect(screen.getByRole('heading', { name: 'Changelog' })).toBeOnTheScreen();
	});

	it('shows the share of completed reads', async () => {
		await connectHealthData('slow');

		await completeSlowReads(BACKFILL_READ_COUNT / 4);

		expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
	});

	it('stays on Welcome when the user goes back before it finishes', async () => {
		await connectHealthData('slow');
		await goBack();

		await completeSlowReads(BACKFILL_READ_COUNT);

		expect(screen).toHavePathname('/welcome');
	});

	it('opens the version in progress when only the open week has values', async () => {
		dependencies.healthSource.setHistory(createHealthHistory([{ steps: 6000 }], '2027-W01'));

		await connectHealthData();

		expect(screen).toHavePathname('/report/2027-W01');
	});

	it('opens the empty Changelog when too few days give no version', async () => {
		dependencies.healthSource.setHistory(createHealthHistory([{ steps: [6000] }]));

		await connectHealthData();

		expect(screen.getByText('No versions yet')).toBeOnTheScreen();
	});
});

describe('a connection without data', () => {
	describe.each([
		['denied', 'Health access is off'],
		['empty', 'No health data was found'],
		['unavailable', 'Health data is not available'],
		['update_required', 'Health Connect needs an update'],
		['failing', 'Health data could not be read'],
	])('in health mode %s', (healthMode, title) => {
		it('explains the cause and its consequence', async () => {
			await connectHealthData(healthMode);

			expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
			expect(screen.getByText('Health metrics will show as missing')).toBeOnTheScreen();
		});

		it('continues to check-in setup', async () => {
			await connectHealthData(healthMode);

			await pressButton('Continue with check-ins');

			expect(screen).toHavePathname('/check-in-setup');
		});
	});

	it('points to Settings after a denial', async () => {
		await connectHealthData('denied');

		expect(screen.getByText('You can connect them later in Settings.')).toBeOnTheScreen();
	});

	it('names a denial as a cause of an empty store on iOS only', async () => {
		await connectHealthData('empty');

		const expectedText = Platform.select({
			ios: /^Either access is off, or Apple Health has nothing/,
			android: /^Health Connect has nothing/,
		});
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it.each([
		['empty', Platform.select({ ios: 'Open the Health app', android: 'Open Health Connect' })],
		['update_required', 'Open Google Play'],
	])('opens the system settings in health mode %s', async (healthMode, buttonName) => {
		const openSettings = jest.spyOn(dependencies.healthSource, 'openSettings');
		await connectHealthData(healthMode);

		await pressButton(buttonName);

		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	it('reports that the system settings failed to open', async () => {
		jest
			.spyOn(dependencies.healthSource, 'openSettings')
			.mockRejectedValue(new Error('No handler'));
		await connectHealthData('update_required');

		await pressButton('Open Google Play');

		expect(screen.getByText('That app could not be opened from here')).toBeOnTheScreen();
	});

	it('offers no retry without a health store', async () => {
		await connectHealthData('unavailable');

		expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
	});

	it('shows a rejected access request as an error', async () => {
		jest.spyOn(dependencies.healthSource, 'requestRead').mockRejectedValue(new Error('No prompt'));

		await connectHealthData();

		expect(screen.getByText('Health data could not be read')).toBeOnTheScreen();
	});

	it('opens the latest report after a successful retry', async () => {
		await connectHealthData('failing');
		dependencies.healthSource.setMode('available');

		await pressButton('Try again');

		expect(screen).toHavePathname(LATEST_REPORT_PATH);
	});
});

describe('a connection after onboarding', () => {
	beforeEach(() => markOnboarded(dependencies));

	it('opens the latest report', async () => {
		await connectHealthData();

		expect(screen).toHavePathname(LATEST_REPORT_PATH);
	});

	it('has the Changelog beneath the report when it starts in Settings', async () => {
		await renderApp(dependencies);
		await openTab('Settings');
		act(() => router.push('/permission'));
		await pressButton('Continue');

		await goBack();

		expect(screen).toHavePathname('/');
	});

	it('returns to the previous screen after a denial', async () => {
		await connectHealthData('denied');

		await pressButton('Close');

		expect(screen).toHavePathname('/');
	});
});
