import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { OPEN_TIMEOUT_MS } from '@/services/openDatabase';
import { STORAGE_TIMEOUT_MS } from '@/store/sliceStorage';
import { advanceTimers } from '@/test/appState';
import { createSeededContext } from '@/test/createSeededContext';
import { createTestContext } from '@/test/createTestContext';
import { dumpRows, dumpTables } from '@/test/dumpTables';
import { INJECTED_ERROR, rejectCalls, rejectNextCall, suspendCalls } from '@/test/faultInjection';
import { pressButton, selectOption } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';
import { confirmDeleteAll } from '@/test/settingsActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let context;

beforeEach(async () => {
	SplashScreen.hide.mockClear();
	context = await createSeededContext();
	await markOnboarded(context);
});

async function confirmErasure() {
	await pressButton('Erase and start over');
	await pressButton('Erase history');
}

describe('a database that fails to open', () => {
	it('shows the recovery screen for a file that is not a database', async () => {
		const sqlite = createSqlJsSqlite(new Uint8Array(4096).fill(7));
		await renderApp({ ...context, sqlite });

		expect(screen.getByText('Your history could not be opened')).toBeOnTheScreen();
	});

	it('hides the splash screen', async () => {
		rejectCalls(context.sqlite, 'openConnection');
		await renderApp(context);

		expect(SplashScreen.hide).toHaveBeenCalled();
	});

	it('opens the Changelog after a successful retry', async () => {
		rejectNextCall(context.sqlite, 'openConnection');
		await renderApp(context);

		await pressButton('Try again');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('reports a failed retry', async () => {
		rejectCalls(context.sqlite, 'openConnection');
		await renderApp(context);

		await pressButton('Try again');

		expect(screen.getByRole('alert')).toHaveTextContent('It still could not be opened');
	});
});

describe('a database that never finishes opening', () => {
	beforeEach(async () => {
		suspendCalls(context.sqlite, 'openConnection');
		await renderApp(context);
	});

	it('keeps the splash screen visible before the timeout', () => {
		expect(SplashScreen.hide).not.toHaveBeenCalled();
	});

	it('offers only a retry after the timeout', async () => {
		await advanceTimers(OPEN_TIMEOUT_MS);

		expect(screen.getByRole('button')).toHaveTextContent('Try again');
	});
});

describe('a database from a newer version', () => {
	let expectedTables;

	beforeEach(async () => {
		const connection = await context.sqlite.openConnection();
		await connection.execAsync('PRAGMA user_version = 99');
		expectedTables = await dumpTables(context.sqlite);
		await renderApp(context);
	});

	it('asks for an update', () => {
		expect(screen.getByText('Update Weekdiff to open your history')).toBeOnTheScreen();
	});

	it('stays unchanged when the erase dialog is cancelled', async () => {
		await pressButton('Erase and start over');
		await pressButton('Cancel');

		expect(await dumpTables(context.sqlite)).toEqual(expectedTables);
	});

	it('is replaced by an empty one after a confirmed erase', async () => {
		await confirmErasure();

		expect(await dumpRows(context.sqlite)).toEqual([]);
	});

	it('leads to Welcome after a confirmed erase', async () => {
		await confirmErasure();

		expect(screen).toHavePathname('/welcome');
	});

	it('reports a failed erase', async () => {
		rejectCalls(context.sqlite, 'deleteDatabase');

		await confirmErasure();

		expect(screen.getByRole('alert')).toHaveTextContent(/could not be erased/);
	});
});

describe.each([
	['rejected reads', () => Promise.reject(INJECTED_ERROR)],
	['reads that never settle', () => new Promise(() => {})],
	['malformed JSON', async () => '{"isOnboarded":'],
	['invalid values', async () => '{"appearance":"sepia","isOnboarded":1,"expiresAt":5}'],
])('persisted state with %s', (description, getItem) => {
	async function launchApp(launchContext, url) {
		jest.spyOn(launchContext.keyValueStorage, 'getItem').mockImplementation(getItem);
		await renderApp(launchContext, { url });
		await advanceTimers(STORAGE_TIMEOUT_MS);
	}

	it('opens the Changelog for a user with history', async () => {
		await launchApp(context, '/');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('opens Welcome for a user without history', async () => {
		await launchApp(createTestContext(), '/');

		expect(screen).toHavePathname('/welcome');
	});

	it('overwrites neither the settings nor the onboarding state', async () => {
		const setItem = jest.spyOn(context.keyValueStorage, 'setItem');

		await launchApp(context, '/');

		expect(setItem).not.toHaveBeenCalledWith(
			expect.stringMatching(/settings|onboarding/),
			expect.anything(),
		);
	});

	it('is explained in Settings', async () => {
		await launchApp(context, '/settings');

		expect(screen.getByText('Some settings could not be read')).toBeOnTheScreen();
	});

	it('does not prevent Delete all data', async () => {
		await launchApp(context, '/settings');

		await confirmDeleteAll();

		expect(screen).toHavePathname('/welcome');
	});
});

describe('a failed write of the settings', () => {
	it('shows an error', async () => {
		await renderApp(context, { url: '/settings/appearance' });
		rejectCalls(context.keyValueStorage, 'setItem');

		await selectOption('Dark');

		expect(screen.getByRole('alert')).toHaveTextContent('Your settings could not be saved');
	});
});
