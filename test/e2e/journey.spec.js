const { expect, test } = require('@playwright/test');

const { launchApp, pressPanelButton } = require('../../dev/playwrightActions');

/** Returns a list that receives every console error, uncaught error and external request. */
async function recordViolations(context) {
	const violations = [];
	context.on('console', (message) => {
		if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
	});
	context.on('weberror', (webError) => violations.push(`Uncaught: ${webError.error().message}`));
	await context.route(
		(url) => url.hostname !== 'localhost',
		(route) => {
			violations.push(`External request: ${route.request().url()}`);
			return route.abort();
		},
	);
	return violations;
}

test('leads from install to deletion without an error or an external request', async ({
	context,
	page,
}) => {
	const violations = await recordViolations(context);
	const getButton = (name) => page.getByRole('button', { name, exact: true });
	const getVisibleText = (text) => page.getByText(text).filter({ visible: true }).first();

	await test.step('connect', async () => {
		await launchApp(page, { now: '2027-01-08T09:41' });
		await getButton('Connect health data').tap();
		await getButton('Continue').tap();
		await expect(page.getByRole('heading', { name: 'Version 12' })).toBeVisible();
		await expect(getVisibleText(/^You walked [\d,]+ more steps/)).toBeVisible();
		await page.getByLabel(/back$/i).tap();
	});

	await test.step('check in', async () => {
		await getButton('Not now').tap();
		await getButton(/How is this week going/).tap();
		for (const name of ['Work: Good', 'Family: Close', 'Money: Okay', 'Learning: Some']) {
			await page.getByRole('radio', { name }).tap();
		}
		await getButton('Save').tap();
		await expect(getButton(/Edit this week’s check-in/)).toBeVisible();
	});

	await test.step('next week', async () => {
		await pressPanelButton(page, 'Advance one week');
		await expect(getButton(/^Version 13,/)).toContainText('4 added');
	});

	await test.step('purchase', async () => {
		await getButton(/^Version 9,/).tap();
		await getButton('Purchase').tap();
		await expect(page.getByRole('heading', { name: 'Version 9' })).toBeVisible();
	});

	await test.step('reload', async () => {
		await page.reload();
		await expect(getVisibleText(/compared with v8/)).toBeVisible();
		await page.getByLabel(/back$/i).tap();
	});

	await test.step('delete all', async () => {
		await page.getByTestId('tab-Settings').tap();
		await getButton(/Delete all data/).tap();
		await page
			.getByRole('alertdialog')
			.getByRole('button', { name: /Delete/ })
			.tap();
		await expect(getVisibleText('Every week is a new version of you.')).toBeVisible();
		await page.reload();
		await expect(getVisibleText('Every week is a new version of you.')).toBeVisible();
	});

	expect(violations).toEqual([]);
});
