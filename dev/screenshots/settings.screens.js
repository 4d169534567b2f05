const { defineScreenshot } = require('./defineScreenshot');

const SETTINGS = { path: '/settings', scenario: 'twelve-weeks', notifications: 'granted' };
const HEALTH = { path: '/settings/health', scenario: 'twelve-weeks' };
const UNOPENABLE = { scenario: 'no-data', storage: 'unopenable' };

function waitForText(text) {
	return (page) => page.getByText(text, { exact: true }).waitFor();
}

function tapButton(page, name) {
	return page.getByRole('button', { name }).tap();
}

/** Makes one method of the browser storage behind AsyncStorage throw. */
function breakLocalStorage(page, methodName) {
	return page.evaluate((name) => {
		globalThis.Storage.prototype[name] = () => {
			throw new Error(`Injected failure of ${name}`);
		};
	}, methodName);
}

defineScreenshot('settings', SETTINGS, waitForText('Connected'));

defineScreenshot(
	'settings-paid-full',
	{ ...SETTINGS, plan: 'yearly', viewportHeight: 900 },
	waitForText('Plus'),
);

defineScreenshot(
	'settings-unreadable',
	{ ...SETTINGS, storage: 'unreadable_settings' },
	waitForText('Some settings could not be read'),
);

defineScreenshot('settings-unsaved', SETTINGS, async (page) => {
	await page.getByText('Connected').waitFor();
	await breakLocalStorage(page, 'setItem');
	await page.getByText('Monday report').tap();
	await page.getByText('Your settings could not be saved').waitFor();
});

defineScreenshot(
	'settings-appearance',
	{ path: '/settings/appearance', scenario: 'no-data' },
	waitForText('System'),
);

defineScreenshot('settings-health', HEALTH, waitForText('Connected'));

defineScreenshot(
	'settings-health-lapsed',
	{ ...HEALTH, advanceWeeks: 2, health: 'lapsed' },
	waitForText('Disconnected'),
);

defineScreenshot(
	'settings-health-not-asked',
	{ ...HEALTH, scenario: 'no-data' },
	waitForText('Not connected'),
);

defineScreenshot(
	'settings-health-denied',
	{ ...HEALTH, scenario: 'no-data', health: 'denied' },
	async (page) => {
		await tapButton(page, 'Connect health data');
		await tapButton(page, 'Continue');
		await page.getByRole('button', { name: 'Open the Health app' }).waitFor();
		await page.goBack();
		await page.getByText('No data', { exact: true }).waitFor();
	},
);

defineScreenshot('settings-health-loading', { ...HEALTH, storage: 'slow' }, (page) =>
	page.getByLabel('Loading').last().waitFor(),
);

defineScreenshot(
	'settings-health-error',
	{ ...HEALTH, storage: 'failing' },
	waitForText('The health status could not be loaded'),
);

defineScreenshot(
	'privacy',
	{ path: '/privacy', viewportHeight: 1150 },
	waitForText('What is read'),
);

defineScreenshot('delete-all-confirmation', SETTINGS, async (page) => {
	await tapButton(page, 'Delete all data');
	await page.getByText('Delete all data?').waitFor();
});

defineScreenshot('delete-all-done', SETTINGS, async (page) => {
	await tapButton(page, 'Delete all data');
	await tapButton(page, 'Delete everything');
	await page.getByText('All data deleted').waitFor();
});

defineScreenshot('delete-all-failed', { ...SETTINGS, storage: 'failing' }, async (page) => {
	await tapButton(page, 'Delete all data');
	await tapButton(page, 'Delete everything');
	await page.getByText('Nothing was deleted').waitFor();
});

defineScreenshot('delete-all-incomplete', SETTINGS, async (page) => {
	await breakLocalStorage(page, 'removeItem');
	await tapButton(page, 'Delete all data');
	await tapButton(page, 'Delete everything');
	await page.getByText('Some data is left').waitFor();
});

defineScreenshot(
	'recovery-unopenable',
	UNOPENABLE,
	waitForText('Your history could not be opened'),
);

defineScreenshot(
	'recovery-newer-version',
	{ ...UNOPENABLE, storage: 'newer_version' },
	waitForText('Update Weekdiff to open your history'),
);

defineScreenshot('recovery-erase-confirmation', UNOPENABLE, async (page) => {
	await tapButton(page, 'Erase and start over');
	await page.getByText('Erase your history?').waitFor();
});
