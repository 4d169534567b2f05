import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { advanceTimers, enterForeground } from '@/test/appState';
import { createSeededContext } from '@/test/createSeededContext';
import { dumpRows } from '@/test/dumpTables';
import { rejectNextCall } from '@/test/faultInjection';
import { openTab, pressButton } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';
import { confirmDeleteAll } from '@/test/settingsActions';

const SLOW_SYNC_DURATION_MS = 30_000;

let context;

beforeEach(async () => {
	context = await createSeededContext();
	await markOnboarded(context);
	await context.keyValueStorage.setItem('persist:settings', '{"appearance":"dark"}');
	await context.files.shareTextFile({ fileName: 'weekdiff.csv', text: '1' });
	context.notifications.setPermission('granted');
	context.billing.setPlan('yearly');
	await renderApp(context, { url: '/settings' });
});

async function returnToSettings() {
	await pressButton('Skip');
	await pressButton('Continue without a reminder');
	await pressButton('Close');
	await openTab('Settings');
}

describe('acceptance check 11: delete all data', () => {
	it('returns to Welcome', async () => {
		await confirmDeleteAll();

		expect(screen).toHavePathname('/welcome');
		expect(screen.getByRole('button', { name: 'Connect health data' })).toBeOnTheScreen();
	});

	it('empties the database', async () => {
		expect(await dumpRows(context.sqlite)).not.toEqual([]);

		await confirmDeleteAll();

		expect(await dumpRows(context.sqlite)).toEqual([]);
	});

	it('cancels the scheduled notifications', async () => {
		expect(context.notifications.getSchedule()).not.toEqual([]);

		await confirmDeleteAll();

		expect(context.notifications.getSchedule()).toEqual([]);
	});
});

describe('Delete all data', () => {
	it('leaves no route to go back to', async () => {
		await confirmDeleteAll();

		expect(router.canGoBack()).toBe(false);
	});

	it('deletes the generated files', async () => {
		await confirmDeleteAll();

		expect(context.files.getGeneratedFiles()).toEqual([]);
	});

	it.each(['persist:settings', 'persist:onboarding'])('removes the key %s', async (key) => {
		await confirmDeleteAll();

		expect(await context.keyValueStorage.getItem(key)).toBeNull();
	});

	it('resets the settings in memory', async () => {
		await confirmDeleteAll();
		await returnToSettings();

		expect(screen.getByRole('button', { name: /^Appearance/ })).toHaveTextContent(/System/);
	});

	it('clears the query cache', async () => {
		await confirmDeleteAll();
		await returnToSettings();

		expect(screen.getByRole('button', { name: /^Health data/ })).toHaveTextContent(/Not connected/);
	});

	it('keeps the cached entitlement', async () => {
		context.billing.setMode('offline');
		await confirmDeleteAll();

		const storedText = await context.keyValueStorage.getItem('persist:entitlement');
		expect(JSON.parse(storedText)).toMatchObject({ isPaid: true, plan: 'yearly' });
	});

	it('reads no health data on the next foreground', async () => {
		await confirmDeleteAll();

		await enterForeground();

		expect(await dumpRows(context.sqlite)).toEqual([]);
	});

	it('deletes nothing when the dialog is cancelled', async () => {
		const expectedRows = await dumpRows(context.sqlite);

		await pressButton('Delete all data');
		await pressButton('Cancel');

		expect(await dumpRows(context.sqlite)).toEqual(expectedRows);
	});
});

describe('Delete all data during a sync', () => {
	beforeEach(async () => {
		context.healthSource.setMode('slow');
		await enterForeground();
		await confirmDeleteAll();
		await advanceTimers(SLOW_SYNC_DURATION_MS);
	});

	it('stores nothing when the sync ends', async () => {
		expect(await dumpRows(context.sqlite)).toEqual([]);
	});

	it('schedules nothing when the sync ends', () => {
		expect(context.notifications.getSchedule()).toEqual([]);
	});
});

describe('Delete all data on a read-only database', () => {
	it('reports that nothing was deleted', async () => {
		const connection = await context.sqlite.openConnection();
		await connection.execAsync('PRAGMA query_only = ON');

		await confirmDeleteAll();

		expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
	});
});

describe.each([
	['notifications', 'cancelAll', 'scheduled notifications and your settings'],
	['files', 'deleteGeneratedFiles', 'temporary copies of shared files and your settings'],
	['keyValueStorage', 'removeItem', 'your settings'],
])('Delete all data when %s.%s rejects', (dependencyName, methodName, expectedRemainingData) => {
	beforeEach(async () => {
		rejectNextCall(context[dependencyName], methodName);
		await confirmDeleteAll();
	});

	it('names the remaining data', () => {
		const expectedMessage = `Your history was deleted. Still on this phone: ${expectedRemainingData}.`;

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it('completes on a retry', async () => {
		await pressButton('Try again');

		expect(screen).toHavePathname('/welcome');
	});
});
