import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/ui/button';
import { completeOnboarding } from '@/store/onboardingSlice';
import { enterForeground } from '@/test/appState';
import { createSeededContext } from '@/test/backupHelpers';
import { dumpTables } from '@/test/dumpTables';
import { pressButton } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const SLOW_SYNC_DURATION_MS = 30_000;

let dependencies;

/** Replaces Welcome, so that a test reaches the tabs again without storing anything. */
function OnboardingShortcut() {
	const dispatch = useDispatch();
	return <Button label="Finish onboarding" onPress={() => dispatch(completeOnboarding())} />;
}

beforeEach(async () => {
	dependencies = await createSeededContext();
	await markOnboarded(dependencies);
	await dependencies.keyValueStorage.setItem('persist:settings', '{"appearance":"dark"}');
	await dependencies.files.shareTextFile({ fileName: 'weekdiff.csv', text: '1' });
	dependencies.notifications.setPermission('granted');
	dependencies.billing.setPlan('yearly');
	await renderApp(dependencies, {
		url: '/settings',
		routeOverrides: { welcome: OnboardingShortcut },
	});
});

async function confirmDeletion() {
	await pressButton('Delete all data');
	await pressButton('Delete everything');
}

async function returnToSettings() {
	await pressButton('Finish onboarding');
	act(() => router.navigate('/settings'));
	await flushUpdates();
}

async function listStoredRows() {
	return Object.values(await dumpTables(dependencies.sqlite)).flat();
}

describe('Delete all data', () => {
	it('returns to Welcome', async () => {
		await confirmDeletion();

		expect(screen).toHavePathname('/welcome');
	});

	it('leaves no route to go back to', async () => {
		await confirmDeletion();

		expect(router.canGoBack()).toBe(false);
	});

	it('empties the database', async () => {
		await confirmDeletion();

		expect(await listStoredRows()).toEqual([]);
	});

	it('cancels the scheduled notifications', async () => {
		expect(dependencies.notifications.getSchedule()).not.toEqual([]);

		await confirmDeletion();

		expect(dependencies.notifications.getSchedule()).toEqual([]);
	});

	it('deletes the generated files', async () => {
		await confirmDeletion();

		expect(dependencies.files.getGeneratedFiles()).toEqual([]);
	});

	it.each(['persist:settings', 'persist:onboarding'])('removes the key %s', async (key) => {
		await confirmDeletion();

		expect(await dependencies.keyValueStorage.getItem(key)).toBeNull();
	});

	it('resets the settings in memory', async () => {
		await confirmDeletion();
		await returnToSettings();

		expect(screen.getByRole('button', { name: /^Appearance/ })).toHaveTextContent(/System/);
	});

	it('clears the query cache', async () => {
		await confirmDeletion();
		await returnToSettings();

		expect(screen.getByRole('button', { name: /^Health data/ })).toHaveTextContent(/Not connected/);
	});

	it('keeps the cached entitlement', async () => {
		dependencies.billing.setMode('offline');
		await confirmDeletion();

		const storedText = await dependencies.keyValueStorage.getItem('persist:entitlement');
		expect(JSON.parse(storedText)).toMatchObject({ isPaid: true, plan: 'yearly' });
	});

	it('reads no health data on the next foreground', async () => {
		await confirmDeletion();

		await enterForeground();

		expect(await listStoredRows()).toEqual([]);
	});

	it('deletes nothing when the dialog is cancelled', async () => {
		const expectedRows = await listStoredRows();

		await pressButton('Delete all data');
		await pressButton('Cancel');

		expect(await listStoredRows()).toEqual(expectedRows);
	});
});

describe('Delete all data during a sync', () => {
	beforeEach(async () => {
		dependencies.healthSource.setMode('slow');
		await enterForeground();
		await confirmDeletion();
		await act(() => jest.advanceTimersByTimeAsync(SLOW_SYNC_DURATION_MS));
	});

	it('stores nothing when the sync ends', async () => {
		expect(await listStoredRows()).toEqual([]);
	});

	it('schedules nothing when the sync ends', () => {
		expect(dependencies.notifications.getSchedule()).toEqual([]);
	});
});

describe('Delete all data on a read-only database', () => {
	it('reports that nothing was deleted', async () => {
		const connection = await dependencies.sqlite.openConnection();
		await connection.execAsync('PRAGMA query_only = ON');

		await confirmDeletion();

		expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
	});
});

describe.each([
	['notifications', 'cancelAll', 'scheduled notifications and your settings'],
	['files', 'deleteGeneratedFiles', 'temporary copies of shared files and your settings'],
	['keyValueStorage', 'removeItem', 'your settings'],
])('Delete all data when %s.%s rejects', (dependencyName, methodName, expectedRemainders) => {
	beforeEach(async () => {
		jest
			.spyOn(dependencies[dependencyName], methodName)
			.mockRejectedValueOnce(new Error('Injected failure'));
		await confirmDeletion();
	});

	it('names what is left', () => {
		const expectedMessage = `Your history was deleted. Still on this phone: ${expectedRemainders}.`;

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it('completes on a retry', async () => {
		await pressButton('Try again');

		expect(screen).toHavePathname('/welcome');
	});
});
