const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');
const { swipeLeft } = require('./swipeLeft');

const POPULATED = { path: '/moments', scenario: 'two-years' };
const EMPTY = { path: '/moments', scenario: 'no-data' };
const LONG_TITLE = 'Moved to Reykjavík with the whole family and three old cats';

function pressButton(page, name) {
	return page.getByRole('button', { name }).tap();
}

async function enterTitle(page, title) {
	await pressButton(page, 'Add a moment');
	await page.getByLabel('Title').fill(title);
}

async function openMoment(page, title) {
	await pressButton(page, title);
	await page.getByText('Weeks compared').waitFor();
}

defineScreenshot('moments', POPULATED, async (page) => {
	await page.getByText('Started a new job').waitFor();
});

defineScreenshot('moments-swiped', { ...POPULATED, viewportHeight: 1250 }, async (page) => {
	await swipeLeft(page, page.getByRole('button', { name: 'Evening class begins' }));
	await page.getByRole('button', { name: 'Delete' }).waitFor();
});

defineScreenshot('moments-empty', EMPTY, async (page) => {
	await page.getByText('No moments yet').waitFor();
});

defineScreenshot('moments-loading', { ...EMPTY, storage: 'slow' }, async (page) => {
	await page.getByLabel('Loading').waitFor();
});

defineScreenshot('moments-error', { ...EMPTY, storage: 'failing' }, async (page) => {
	await page.getByText('Your moments could not be loaded').waitFor();
});

defineScreenshot('moment-detail', { ...POPULATED, viewportHeight: 1700 }, (page) =>
	openMoment(page, 'Started a new job'),
);

defineScreenshot('moment-partial', POPULATED, (page) => openMoment(page, 'Family came to stay'));

defineScreenshot('moment-waiting', POPULATED, (page) => openMoment(page, 'Evening class begins'));

defineScreenshot('moment-not-enough-data-long-title', EMPTY, async (page) => {
	await enterTitle(page, LONG_TITLE);
	await pressButton(page, 'Previous month');
	await page.getByRole('radio', { name: 'Dec 1, 2026' }).tap();
	await pressButton(page, 'Save');
	await openMoment(page, LONG_TITLE);
	await page.getByText('Moment saved').waitFor({ state: 'detached' });
});

defineScreenshot('moment-not-found', { ...EMPTY, path: '/moment/0' }, async (page) => {
	await page.getByText('This moment does not exist').waitFor();
});

defineScreenshot('moment-form', EMPTY, async (page) => {
	await enterTitle(page, 'Joined a running club');
	await page.getByRole('radio', { name: 'Jan 5, 2027' }).tap();
});

defineScreenshot('moment-form-years', EMPTY, async (page) => {
	await pressButton(page, 'Add a moment');
	await pressButton(page, 'choose a year');
	await page.getByRole('radio', { name: '2020' }).waitFor();
});

defineScreenshot('moment-form-invalid', EMPTY, async (page) => {
	await enterTitle(page, `${LONG_TITLE} and a dog`);
	await pressButton(page, 'Save');
	await page.getByText('Use 60 characters or fewer.').waitFor();
});

defineScreenshot('moment-form-save-error', EMPTY, async (page) => {
	await enterTitle(page, 'Joined a running club');
	await setFakeMode(page, 'storage', 'failing_writes');
	await pressButton(page, 'Save');
	await page.getByText('The moment could not be saved').waitFor();
});
