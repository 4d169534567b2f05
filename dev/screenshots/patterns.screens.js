const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

const PATTERNS = { path: '/patterns', scenario: 'two-years', plan: 'yearly' };

function waitForChart(page, weekCount) {
	return page.getByLabel(`Chart of ${weekCount} weeks`).first().waitFor();
}

async function selectRangeInStorageMode(page, storageMode) {
	await waitForChart(page, 26);
	await setFakeMode(page, 'storage', storageMode);
	await page.getByRole('radio', { name: '1 year' }).tap();
}

defineScreenshot('patterns', PATTERNS, (page) => waitForChart(page, 26));

for (const [label, weekCount] of [
	['12 weeks', 12],
	['1 year', 52],
	['All', 104],
]) {
	defineScreenshot(
		`patterns-${weekCount}-weeks`,
		{ ...PATTERNS, viewportHeight: 2800 },
		async (page) => {
			await page.getByRole('radio', { name: label }).tap();
			await waitForChart(page, weekCount);
		},
	);
}

defineScreenshot('patterns-free', { ...PATTERNS, scenario: 'no-data', plan: 'none' }, (page) =>
	page.getByText('Example, not your data').waitFor(),
);

defineScreenshot('patterns-pending', { ...PATTERNS, scenario: 'check-ins-only' }, (page) =>
	page.getByText('more weeks of').first().waitFor(),
);

defineScreenshot('patterns-empty', { ...PATTERNS, scenario: 'no-data' }, (page) =>
	page.getByText('No patterns yet').waitFor(),
);

defineScreenshot('patterns-loading', PATTERNS, async (page) => {
	await selectRangeInStorageMode(page, 'slow');
	await page.getByLabel('Loading').waitFor();
});

defineScreenshot('patterns-error', PATTERNS, async (page) => {
	await selectRangeInStorageMode(page, 'failing');
	await page.getByText('Patterns could not be loaded').waitFor();
});
