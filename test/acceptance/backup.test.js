import { screen } from 'expo-router/testing-library';

import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { createBackupText } from '@/test/backupHelpers';
import { createSeededContext } from '@/test/createSeededContext';
import { createTestContext } from '@/test/createTestContext';
import { dumpTables } from '@/test/dumpTables';
import { rejectCalls } from '@/test/faultInjection';
import { goBack, openTab, pressButton, pressLink } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';
import { chooseBackupFile, confirmDeleteAll, restoreBackupFile } from '@/test/settingsActions';

async function renderSeededApp(url) {
	const context = await createSeededContext();
	await markOnboarded(context);
	await renderApp(context, { url });
	return context;
}

async function restoreFromWelcome(context, text) {
	await pressLink('Restore from a file');
	await restoreBackupFile(context, text);
}

describe('backing up', () => {
	it('says that the file contains health data', async () => {
		await renderSeededApp('/settings/backup');

		expect(screen.getByText('This file contains health data')).toBeOnTheScreen();
	});

	it('shares the inputs and settings, without reports, entitlement or source status', async () => {
		const { files } = await renderSeededApp('/settings/backup');

		await pressButton('Save backup file');

		expect(Object.keys(JSON.parse(files.getGeneratedFiles()[0].text))).toEqual([
			'format',
			'formatVersion',
			'createdAt',
			'weeks',
			'samples',
			'answers',
			'notes',
			'goals',
			'moments',
			'settings',
		]);
	});

	it('reports a file that cannot be written', async () => {
		const { files } = await renderSeededApp('/settings/backup');
		rejectCalls(files, 'shareTextFile');

		await pressButton('Save backup file');

		expect(screen.getByText('The backup could not be created')).toBeOnTheScreen();
	});
});

describe('restoring', () => {
	let backupText;

	beforeAll(async () => {
		const context = await createSeededContext(20);
		backupText = await createBackupText({
			...context,
			settings: { ...context.settings, appearance: 'dark' },
		});
	});

	it('gives identical reports after backing up and deleting all data', async () => {
		const context = await renderSeededApp('/settings');
		const expectedVersions = await listStoredVersions(context);
		await pressButton('Back up to a file');
		await pressButton('Save backup file');
		const [{ text }] = context.files.getGeneratedFiles();
		await goBack();
		await confirmDeleteAll();

		await restoreFromWelcome(context, text);

		expect(await listStoredVersions(context)).toEqual(expectedVersions);
		expect(screen.getByText(expectedVersions.at(-1).summary)).toBeOnTheScreen();
	});

	it('replaces the Changelog when it starts from Settings', async () => {
		const context = await renderSeededApp('/');
		await openTab('Settings');
		await pressButton('Restore from a file');

		await restoreBackupFile(context, backupText);

		expect(screen.getByText('v20')).toBeOnTheScreen();
	});

	it('applies the settings of the backup', async () => {
		const context = createTestContext();
		await renderApp(context);

		await restoreFromWelcome(context, backupText);
		await openTab('Settings');

		expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
	});

	it('resumes notifications on a new phone', async () => {
		const context = createTestContext();
		await renderApp(context);

		await restoreFromWelcome(context, backupText);

		expect(context.notifications.getSchedule()).toHaveLength(24);
	});

	it('reads the weeks since the backup on a connected phone', async () => {
		const context = await renderSeededApp('/restore');
		context.clock.advanceDays(14);

		await restoreBackupFile(context, backupText);

		expect((await listStoredVersions(context)).at(-1).values.steps).toBeGreaterThan(0);
	});

	it('erases nothing when an empty health store is connected afterwards', async () => {
		const context = createTestContext();
		await renderApp(context);
		await restoreFromWelcome(context, backupText);
		const expectedVersions = await listStoredVersions(context);
		const readSamples = jest.spyOn(context.healthSource, 'readSamples');

		await pressButton(/Connect health data/);
		await pressButton('Continue');

		expect(readSamples).toHaveBeenCalled();
		expect(await listStoredVersions(context)).toEqual(expectedVersions);
	});

	it('previews the date of the backup, with its year', async () => {
		await chooseBackupFile(await renderSeededApp('/restore'), backupText);

		expect(screen.getByText(/Backup from Jan 8, 2027/)).toBeOnTheScreen();
	});

	it('previews the counts', async () => {
		await chooseBackupFile(await renderSeededApp('/restore'), backupText);

		for (const label of ['Versions: 20', 'Notes: 2', 'Goals: 4', 'Moments: 5']) {
			expect(screen.getByLabelText(label)).toBeOnTheScreen();
		}
	});

	it('changes nothing when the confirmation is cancelled', async () => {
		const context = await renderSeededApp('/restore');
		const expectedTables = await dumpTables(context.sqlite);

		await chooseBackupFile(context, backupText);
		await pressButton('Restore this backup');
		await pressButton('Cancel');

		expect(await dumpTables(context.sqlite)).toEqual(expectedTables);
	});

	it('names the cause for a truncated file', async () => {
		await chooseBackupFile(await renderSeededApp('/restore'), backupText.slice(0, 2000));

		expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
	});

	it('shows no error when the picker is cancelled', async () => {
		const { files } = await renderSeededApp('/restore');
		const pickFile = jest.spyOn(files, 'pickFile');

		await pressButton('Choose a file');

		expect(pickFile).toHaveBeenCalledTimes(1);
		expect(screen.queryByText('Nothing was changed')).toBeNull();
	});

	describe('when the database write fails', () => {
		let context;
		let expectedTables;

		beforeEach(async () => {
			context = await renderSeededApp('/restore');
			expectedTables = await dumpTables(context.sqlite);
			context.setStorageMode('failing_writes');
			await restoreBackupFile(context, backupText);
		});

		it('shows an error', () => {
			expect(screen.getByText(/could not be restored/)).toBeOnTheScreen();
		});

		it('keeps the database contents', async () => {
			expect(await dumpTables(context.sqlite)).toEqual(expectedTables);
		});

		it('keeps the persisted settings', async () => {
			screen.unmount();

			await renderApp(context, { url: '/settings/appearance' });

			expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
		});
	});
});
