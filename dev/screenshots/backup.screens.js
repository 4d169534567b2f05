const fs = require('node:fs');
const path = require('node:path');
const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

const RESTORE = { path: '/restore', scenario: 'no-data' };
const BACKUP_BYTES = fs.readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.json'));

async function chooseFile(page, buffer) {
	const fileChooserPromise = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: 'Choose a file' }).tap();
	const file = { name: 'weekdiff-backup-2027-01-08.json', mimeType: 'application/json', buffer };
	await (await fileChooserPromise).setFiles(file);
}

async function openConfirmation(page) {
	await chooseFile(page, BACKUP_BYTES);
	await page.getByRole('button', { name: 'Restore this backup' }).tap();
	await page.getByText('Replace with this backup?').waitFor();
}

defineScreenshot('backup', { path: '/settings/backup', scenario: 'no-data' }, (page) =>
	page.getByText('Save backup file').waitFor(),
);

defineScreenshot('export', { path: '/settings/export', scenario: 'no-data' }, (page) =>
	page.getByText('Save spreadsheet').waitFor(),
);

defineScreenshot('restore', RESTORE, (page) => page.getByText('Choose a file').waitFor());

defineScreenshot('restore-truncated-file', RESTORE, async (page) => {
	await chooseFile(page, BACKUP_BYTES.subarray(0, 500));
	await page.getByText('Nothing was changed').waitFor();
});

defineScreenshot('restore-preview', RESTORE, async (page) => {
	await chooseFile(page, BACKUP_BYTES);
	await page.getByText('Restore this backup').waitFor();
});

defineScreenshot('restore-confirmation', RESTORE, openConfirmation);

for (const [name, storageMode, expectedText] of [
	['restore-progress', 'slow', 'Restoring your history'],
	['restore-write-error', 'failing_writes', 'could not be restored'],
]) {
	defineScreenshot(name, RESTORE, async (page) => {
		await openConfirmation(page);
		await setFakeMode(page, 'storage', storageMode);
		await page.getByRole('button', { name: 'Replace and restore' }).tap();
		await page.getByText(expectedText).waitFor();
	});
}

defineScreenshot('restore-done', RESTORE, async (page) => {
	await openConfirmation(page);
	await page.getByRole('button', { name: 'Replace and restore' }).tap();
	await page.getByRole('button', { name: /^Version 12,/ }).waitFor();
});
