import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTimers } from '@/test/appState';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';
import { goBack, openTab, pressButton, pressLink } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';

const SLOW_READ_MS = 2000;
const BACKFILL_READ_COUNT = 16;
const TWELVE_WEEKS = [...Array(11).fill({ steps: 6000, sleep: 420 }), { steps: 8000, sleep: 420 }];
const LATEST_REPORT_PATH = '/report/2026-W53';

let context;

beforeEach(() => {
	context = createTestContext({ history: createHealthHistory(TWELVE_WEEKS) });
});

async function connectHealthData(healthMode = 'available') {
	context.healthSource.setMode(healthMode);
	await renderApp(context);
	await pressButton('Connect health data');
	await pressButton('Continue');
}

function completeSlowReads(readCount) {
	return advanceTimers(readCount * SLOW_READ_MS);
}

describe('Welcome', () => {
	it('opens check-in setup on Skip', async () => {
		await renderApp(context);

		await pressButton('Skip');

		expect(screen).toHavePathname('/check-in-setup');
	});

	it.each([
		['Restore from a file', '/restore'],
		['Privacy', '/privacy'],
	])('links "%s" to %s', async (name, pathname) => {
		await renderApp(context);

		await pressLink(name);

		expect(screen).toHavePathname(pathname);
	});

	it('explains the access before the system prompt', async () => {
		const requestRead = jest.spyOn(context.healthSource, 'requestRead');
		await renderApp(context);

		await pressButton('Connect health data');

		expect(screen.getByText('Read, never written')).toBeOnTheScreen();
		expect(requestRead).not.toHaveBeenCalled();
	});
});

describe('acceptance check 1: backfill on install', () => {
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
});

describe('the backfill', () => {
	it('removes Welcome and Permission from the navigation stack', async () => {
		await connectHealthData();

		await goBack();

		expect(screen).toHavePathname('/');
		expect(router.canGoBack()).toBe(false);
	});

	it('starts at the Changelog on the next launch', async () => {
		await connectHealthData();
		screen.unmount();

		await renderApp(context);

		expect(screen.getByRole('heading', { name: 'Changelog' })).toBeOnTheScreen();
	});

	it('shows the percentage of completed reads', async () => {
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

	it('opens the latest report after a successful retry', async () => {
		await connectHealthData('failing');
		context.healthSource.setMode('available');

		await pressButton('Try again');

		expect(screen).toHavePathname(LATEST_REPORT_PATH);
	});

	it('opens the version in progress when only the open week has values', async () => {
		context.healthSource.setHistory(createHealthHistory([{ steps: 6000 }], '2027-W01'));

		await connectHealthData();

		expect(screen).toHavePathname('/report/2027-W01');
	});

	it('opens the empty Changelog when too few days give no version', async () => {
		context.healthSource.setHistory(createHealthHistory([{ steps: [6000] }]));

		await connectHealthData();

		expect(screen.getByText('No versions yet')).toBeOnTheScreen();
	});
});

describe('a connection after onboarding', () => {
	beforeEach(() => markOnboarded(context));

	it('opens the latest report', async () => {
		await connectHealthData();

		expect(screen).toHavePathname(LATEST_REPORT_PATH);
	});

	it('has the Changelog beneath the report when it starts in Settings', async () => {
		await renderApp(context);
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
