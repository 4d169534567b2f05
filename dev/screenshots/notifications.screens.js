const { defineScreenshot } = require('./defineScreenshot');

const REMINDER = { path: '/settings/reminder', scenario: 'no-data', notifications: 'granted' };
const SETTINGS = { path: '/settings', scenario: 'no-data' };

defineScreenshot('reminder', REMINDER, async (page) => {
	await page.getByText('Day and time').waitFor();
});

defineScreenshot('reminder-off', REMINDER, async (page) => {
	await page.getByText('Weekly reminder').tap();
	await page.getByText('Day and time').waitFor({ state: 'detached' });
});

defineScreenshot('reminder-blocked', { ...REMINDER, notifications: 'denied' }, async (page) => {
	await page.getByText('Notifications are blocked').waitFor();
});

defineScreenshot('notifications-not-asked', SETTINGS, async (page) => {
	await page.getByText('Permission is needed').waitFor();
});

defineScreenshot(
	'notifications-blocked',
	{ ...SETTINGS, notifications: 'denied' },
	async (page) => {
		await page.getByText('Notifications are blocked').waitFor();
	},
);
