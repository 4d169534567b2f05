import { screen } from 'expo-router/testing-library';

import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { createBackupText, createSeededContext } from '@/test/backupHelpers';
import { createTestContext } from '@/test/createTestContext';
import { dumpTables } from '@/test/dumpTables';
import { openTab, pressButton } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';

async function renderSeededApp(url) {
	const context = await createSeededContext();
	await markOnboarded(context);
	await renderApp(context, { url });
	return context;
}

async function chooseFile({ files }, text) {
	files.setPickedFile({ name: 'backup.json', text });
	await pressButton('Choose a file');
}

async function confirmRestore() {
	await pressButton('Restore this backup');
	await pressButton('Replace and restore');
}

async function restoreFromWelcome(context, text) {
	await pressButton(/Restore from a file/);
	await chooseFile(context, text);
	await confirmRestore();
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
		jest.spyOn(files, 'shareTextFile').mockRejectedValue(new Error('ENOSPC'));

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
		const text = await createBackupText(context);
		await pressButton('Delete all data');
		await pressButton('Delete everything');

		await restoreFromWelcome(context, text);

		expect(await listStoredVersions(context)).toEqual(expectedVersions);
		expect(screen.getByText(expectedVersions.at(-1).summary)).toBeOnTheScreen();
	});

	it('replaces the Changelog when it starts from Settings', async () => {
		const context = await renderSeededApp('/');
		await openTab('Settings');
		await pressButton(/Restore from a file/);

		await chooseFile(context, backupText);
		await confirmRestore();

		expect(screen.getByText('v20')).toBeOnTheScreen();
	});

	it('applies the settings of the backup', async () => {
		const context = createTestContext();
		await renderApp(context);

		await restoreFromWelcome(context, backupText);
		await openTab('Settings');

		expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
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

	it('previews the date and counts', async () => {
		await chooseFile(await renderSeededApp('/restore'), backupText);

		expect(screen.getByText(/Backup from Jan 8, 2027/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Versions: 20')).toBeOnTheScreen();
	});

	it('changes nothing when the confirmation is cancelled', async () => {
		const context = await renderSeededApp('/restore');
		const expectedTables = await dumpTables(context.sqlite);

		await chooseFile(context, backupText);
		await pressButton('Restore this backup');
		await pressButton('Cancel');

		expect(await dumpTables(context.sqlite)).toEqual(expectedTables);
	});

	it('names the cause for a truncated file', async () => {
		await chooseFile(await renderSeededApp('/restore'), backupText.slice(0, 2000));

		expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
	});

	it('shows no error when the picker is cancelled', async () => {
		await renderSeededApp('/restore');

		await pressButton('Choose a file');

		expect(screen.queryByText('Nothing was changed')).not.toBeOnTheScreen();
	});

	it('keeps the settings when the database write fails', async () => {
		const context = await renderSeededApp('/restore');
		const connection = await context.sqlite.openConnection();
		await connection.execAsync('PRAGMA query_only = ON');

		await chooseFile(context, backupText);
		await confirmRestore();

		expect(screen.getByText(/could not be restored/)).toBeOnTheScreen();
		expect(String(await context.keyValueStorage.getItem('persist:settings'))).not.toMatch('dark');
	});
});
