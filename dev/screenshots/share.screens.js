const { defineScreenshot } = require('./defineScreenshot');

const LATEST = { path: '/share/2026-W53', scenario: 'twelve-weeks' };
const TEMPLATE_LABELS = ['Dusk', 'Paper', 'Terminal', 'Receipt', 'Poster', 'Story'];

function waitForCard(name) {
	return (page) => page.getByRole('img', { name }).waitFor();
}

for (const label of TEMPLATE_LABELS) {
	const options = { ...LATEST, scenario: 'two-years' };
	defineScreenshot(`share-${label.toLowerCase()}`, options, async (page) => {
		await page.getByRole('radio', { name: label }).tap();
		await page.getByRole('img', { name: `${label} card` }).waitFor();
	});
}

defineScreenshot('share-paid', { ...LATEST, plan: 'yearly' }, async (page) => {
	await page.getByRole('radio', { name: 'Poster', exact: true }).tap();
	await page.getByRole('checkbox', { name: 'Steps' }).tap();
	await page.getByRole('img', { name: 'Poster card. You slept' }).waitFor();
});

defineScreenshot('share-none-selected', LATEST, async (page) => {
	await page.getByRole('checkbox', { name: 'Steps' }).tap();
	await page.getByRole('checkbox', { name: 'Sleep' }).tap();
	await page.getByRole('img', { name: '2 things changed this week' }).waitFor();
});

defineScreenshot(
	'share-quiet',
	{ ...LATEST, path: '/share/2026-W52' },
	waitForCard('Nothing notable'),
);

defineScreenshot(
	'share-first-version',
	{ path: '/share/2027-W01', scenario: 'first-check-in' },
	waitForCard('Your first version'),
);

defineScreenshot('share-failed', LATEST, async (page) => {
	await page.getByRole('img', { name: 'Dusk card' }).waitFor();
	await page.evaluate(() => {
		globalThis.HTMLCanvasElement.prototype.toDataURL = () => {
			throw new Error('Injected failure of toDataURL');
		};
	});
	await page.getByRole('button', { name: 'Share image' }).tap();
	await page.getByText('The image could not be shared').waitFor();
});

defineScreenshot('share-loading', { ...LATEST, storage: 'slow' }, async (page) => {
	await page.getByLabel('Loading').last().waitFor();
});

defineScreenshot('share-error', { ...LATEST, storage: 'failing' }, async (page) => {
	await page.getByText('This card could not be loaded').waitFor();
});

defineScreenshot('share-locked-version', { ...LATEST, path: '/share/2026-W45' }, async (page) => {
	await page.getByText('This version is locked').waitFor();
});

defineScreenshot('share-unknown-version', { ...LATEST, path: '/share/unknown' }, async (page) => {
	await page.getByText('This version does not exist').waitFor();
});
