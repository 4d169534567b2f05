import { act, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { OPEN_TIMEOUT_MS } from '@/services/openDatabase';
import { STORAGE_TIMEOUT_MS } from '@/store/sliceStorage';
import { createSeededContext } from '@/test/backupHelpers';
import { createTestDependencies } from '@/test/createTestDependencies';
import { dumpTables } from '@/test/dumpTables';
import { pressButton, pressElement } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const INJECTED_ERROR = new Error('Injected failure');

let dependencies;

beforeEach(async () => {
	SplashScreen.hide.mockClear();
	dependencies = await createSeededContext();
	await markOnboarded(dependencies);
});

async function advanceTime(durationMs) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
	await flushUpdates();
}

async function confirmErasure() {
	await pressButton('Erase and start over');
	await pressButton('Erase history');
}

describe('a database that fails to open', () => {
	it('shows the recovery screen for a file that is not a database', async () => {
		const sqlite = createSqlJsSqlite(new Uint8Array(4096).fill(7));
		await renderApp({ ...dependencies, sqlite });

		expect(screen.getByText('Your history could not be opened')).toBeOnTheScreen();
	});

	it('hides the splash screen', async () => {
		jest.spyOn(dependencies.sqlite, 'openConnection').mockRejectedValue(INJECTED_ERROR);
		await renderApp(dependencies);

		expect(SplashScreen.hide).toHaveBeenCalled();
	});

	it('opens the Changelog after a successful retry', async () => {
		jest.spyOn(dependencies.sqlite, 'openConnection').mockRejectedValueOnce(INJECTED_ERROR);
		await renderApp(dependencies);

		await pressButton('Try again');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('reports a failed retry', async () => {
		jest.spyOn(dependencies.sqlite, 'openConnection').mockRejectedValue(INJECTED_ERROR);
		await renderApp(dependencies);

		await pressButton('Try again');

		expect(screen.getByRole('alert')).toHaveTextContent('It still could not be opened');
	});
});

describe('a database that never finishes opening', () => {
	beforeEach(async () => {
		jest.spyOn(dependencies.sqlite, 'openConnection').mockReturnValue(new Promise(() => {}));
		await renderApp(dependencies);
	});

	it('keeps the splash screen up before the timeout', () => {
		expect(SplashScreen.hide).not.toHaveBeenCalled();
	});

	it('offers only a retry after the timeout', async () => {
		await advanceTime(OPEN_TIMEOUT_MS);

		expect(screen.getByRole('button')).toHaveTextContent('Try again');
	});
});

describe('a database from a newer version', () => {
	let expectedTables;

	beforeEach(async () => {
		const connection = await dependencies.sqlite.openConnection();
		await connection.execAsync('PRAGMA user_version = 99');
		expectedTables = await dumpTables(dependencies.sqlite);
		await renderApp(dependencies);
	});

	it('asks for an update', () => {
		expect(screen.getByText('Update Weekdiff to open your history')).toBeOnTheScreen();
	});

	it('stays unchanged when the erase dialog is cancelled', async () => {
		await pressButton('Erase and start over');
		await pressButton('Cancel');

		expect(await dumpTables(dependencies.sqlite)).toEqual(expectedTables);
	});

	it('is replaced by an empty one after a confirmed erase', async () => {
		await confirmErasure();

		expect(Object.values(await dumpTables(dependencies.sqlite)).flat()).toEqual([]);
	});

	it('leads to Welcome after a confirmed erase', async () => {
		await confirmErasure();

		expect(screen).toHavePathname('/welcome');
	});

	it('reports a failed erase', async () => {
		jest.spyOn(dependencies.sqlite, 'deleteDatabase').mockRejectedValue(INJECTED_ERROR);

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
	async function launchApp(appDependencies, url) {
		jest.spyOn(appDependencies.keyValueStorage, 'getItem').mockImplementation(getItem);
		await renderApp(appDependencies, { url });
		await advanceTime(STORAGE_TIMEOUT_MS);
	}

	it('opens the Changelog for a user with history', async () => {
		await launchApp(dependencies, '/');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});

	it('opens Welcome for a user without history', async () => {
		await launchApp(createTestDependencies(), '/');

		expect(screen).toHavePathname('/welcome');
	});

	it('overwrites neither the settings nor the onboarding state', async () => {
		const setItem = jest.spyOn(dependencies.keyValueStorage, 'setItem');

		await launchApp(dependencies, '/');

		expect(setItem).not.toHaveBeenCalledWith(
			expect.stringMatching(/settings|onboarding/),
			expect.anything(),
		);
	});

	it('is explained in Settings', async () => {
		await launchApp(dependencies, '/settings');

		expect(screen.getByText('Some settings could not be read')).toBeOnTheScreen();
	});

	it('does not prevent Delete all data', async () => {
		await launchApp(dependencies, '/settings');

		await pressButton('Delete all data');
		await pressButton('Delete everything');

		expect(screen).toHavePathname('/welcome');
	});
});

describe('a failed write of the settings', () => {
	it('shows an error', async () => {
		await renderApp(dependencies, { url: '/settings/appearance' });
		jest.spyOn(dependencies.keyValueStorage, 'setItem').mockRejectedValue(INJECTED_ERROR);

		await pressElement(screen.getByRole('radio', { name: 'Dark' }));

		expect(screen.getByRole('alert')).toHaveTextContent('Your settings could not be saved');
	});
});
