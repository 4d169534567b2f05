const { expect } = require('@playwright/test');
const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

function defineChangelogState(name, launchOptions, expectedText) {
	defineScreenshot(name, launchOptions, (page) => page.getByText(expectedText).first().waitFor());
}

/** Scrolls the list one viewport at a time, because rows far from the viewport are not mounted. */
async function scrollToText(page, text) {
	const target = page.getByText(text, { exact: true });
	while ((await target.count()) === 0) {
		await page.getByTestId('changelog-list').evaluate((list) => {
			list.scrollTop += list.clientHeight;
		});
		await page.waitForTimeout(100);
	}
	await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineChangelogState('changelog', { scenario: 'two-years' }, '2 of 4 answered');
defineChangelogState('changelog-setup-offer', { scenario: 'twelve-weeks' }, 'Set up check-in');
defineChangelogState('changelog-in-progress', { scenario: 'first-check-in' }, 'Edit this week’s');
defineChangelogState('changelog-empty', { scenario: 'no-data' }, '0 of 4 answered');
defineChangelogState(
	'changelog-lapsed',
	{ scenario: 'twelve-weeks', advanceWeeks: 1, health: 'lapsed' },
	'Reconnect health data',
);
defineChangelogState(
	'changelog-error',
	{ scenario: 'no-data', storage: 'failing' },
	'Your changelog could not be loaded',
);

defineScreenshot('changelog-loading', { scenario: 'no-data', storage: 'slow' }, async (page) => {
	await page.getByLabel('Loading').waitFor();
});

defineScreenshot('changelog-locked', { scenario: 'twelve-weeks' }, (page) =>
	scrollToText(page, 'v7'),
);

defineScreenshot('changelog-older', { scenario: 'two-years', plan: 'yearly' }, async (page) => {
	await page.getByText('Started a new job').waitFor();
	await scrollToText(page, 'v1');
});

// In a short viewport, the list does not request its second page before it is scrolled.
defineScreenshot(
	'changelog-page-error',
	{ scenario: 'two-years', viewportHeight: 568 },
	async (page) => {
		await page.getByText('2 of 4 answered').waitFor();
		await setFakeMode(page, 'storage', 'failing');
		// The button is ignored during the refetch that follows the launch sync.
		await expect(async () => {
			await page.getByText('Show older versions').dispatchEvent('click');
			await page.getByText('Older versions did not load').waitFor({ timeout: 3000 });
		}).toPass();
		await scrollToText(page, 'Older versions did not load');
	},
);
