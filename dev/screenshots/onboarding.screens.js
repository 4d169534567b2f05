const { defineScreenshot } = require('./defineScreenshot');

const FAILURE_TITLES = {
	denied: 'Health access is off',
	empty: 'No health data was found',
	unavailable: 'Health data is not available',
	update_required: 'Health Connect needs an update',
	failing: 'Health data could not be read',
};

function tapButton(page, name) {
	return page.getByRole('button', { name }).tap();
}

async function requestAccess(page) {
	await tapButton(page, 'Connect health data');
	await tapButton(page, 'Continue');
}

defineScreenshot('welcome', {}, async (page) => {
	await page.getByText('Every week is a new version of you.').waitFor();
});

defineScreenshot('permission', {}, async (page) => {
	await tapButton(page, 'Connect health data');
	await page.getByText('Read, never written').waitFor();
});

defineScreenshot('permission-backfill', { health: 'slow' }, async (page) => {
	await requestAccess(page);
	await page.getByText(/^\d\d% read$/).waitFor();
});

defineScreenshot('permission-first-report', {}, async (page) => {
	await requestAccess(page);
	await page.getByRole('heading', { name: 'Version 12' }).waitFor();
});

for (const [health, title] of Object.entries(FAILURE_TITLES)) {
	defineScreenshot(`permission-${health.replace('_', '-')}`, { health }, async (page) => {
		await requestAccess(page);
		await page.getByRole('heading', { name: title }).waitFor();
	});
}

defineScreenshot(
	'permission-reconnect',
	{ scenario: 'twelve-weeks', health: 'empty' },
	async (page) => {
		await tapButton(page, 'Reconnect health data');
		await tapButton(page, 'Continue');
		await page.getByText('To allow access').waitFor();
	},
);
