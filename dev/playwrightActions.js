const { expect } = require('@playwright/test');

const LAUNCH_TIMEOUT_MS = 120_000;

/** Waits until the dev entry has mounted the app, and throws its error if the launch failed. */
async function waitForLaunch(page) {
	await page.getByTestId('dev-root').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
	const [errorMessage] = await page.getByTestId('dev-launch-error').allTextContents();
	if (errorMessage !== undefined) {
		throw new Error(`The dev entry failed to launch: ${errorMessage}`);
	}
}

/** Rejects when the bundle fails to build or the page throws, and otherwise stays pending. */
function waitForLoadFailure(page) {
	return new Promise((resolve, reject) => {
		page.once('pageerror', reject);
		page.on('response', async (response) => {
			if (response.status() === 500) {
				reject(new Error(`Metro failed to serve ${response.url()}: ${await response.text()}`));
			}
		});
	});
}

/** Opens `path`, which may have its own query, with the dev entry's launch parameters. */
async function launchApp(page, { path = '/', ...launchParameters } = {}) {
	// Unconnected Metro sockets keep a file change from reloading the page during a test.
	await page.routeWebSocket(/\/(hot|message)\b/, () => {});
	const separator = path.includes('?') ? '&' : '?';
	const url = `${path}${separator}${new URLSearchParams(launchParameters)}`;
	await Promise.race([
		waitForLoadFailure(page),
		page.goto(url, { timeout: LAUNCH_TIMEOUT_MS }).then(() => waitForLaunch(page)),
	]);
}

/** Clicks in the panel are dispatched, because a dialog of the app may cover it. */
async function openPanel(page) {
	await page.getByLabel('Developer panel').dispatchEvent('click');
	return page.getByTestId('dev-panel');
}

/** Switches one mode without a relaunch, for example `setFakeMode(page, 'storage', 'failing')`. */
async function setFakeMode(page, name, value) {
	const panel = await openPanel(page);
	const option = panel.getByTestId(`dev-mode-${name}-${value}`);
	await option.dispatchEvent('click');
	await expect(option).toBeChecked();
	await panel.getByText('Close', { exact: true }).dispatchEvent('click');
}

/** Presses an action of the panel, such as "Advance one week", and waits for any relaunch. */
async function pressPanelButton(page, label) {
	const panel = await openPanel(page);
	await panel.getByText(label, { exact: true }).dispatchEvent('click');
	await panel.waitFor({ state: 'detached' });
	await waitForLaunch(page);
}

module.exports = { launchApp, pressPanelButton, setFakeMode };
