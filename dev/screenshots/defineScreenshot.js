const path = require('node:path');
const { test } = require('@playwright/test');
const { launchApp } = require('../playwrightActions');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const DEFAULT_NOW = '2027-01-08T09:41';
/** Longer than the app's transitions, which JavaScript drives and Playwright cannot skip. */
const TRANSITION_DELAY_MS = 400;
const HIDE_DEV_CONTROLS_CSS =
	'[aria-label="Developer panel"], #error-toast { display: none !important; }';

function logConsoleError(message) {
	if (message.type() === 'error') {
		console.log(`Browser console error: ${message.text()}`);
	}
}

/**
 * Declares one state, captured to screenshots/<project>/<name>.png.
 *
 * @param {string} name
 * @param {object} options - `path`, `viewportHeight` and any launch parameter of the dev entry.
 * @param {(page: object) => Promise<void>} [prepareState] - Steps that end by waiting for the state.
 */
function defineScreenshot(name, { viewportHeight, ...launchOptions }, prepareState) {
	test(name, async ({ page, viewport }, { project }) => {
		page.on('console', logConsoleError);
		page.on('pageerror', (error) => console.log(`Uncaught page error: ${error.stack}`));
		if (viewportHeight !== undefined) {
			await page.setViewportSize({ width: viewport.width, height: viewportHeight });
		}

		await launchApp(page, { now: DEFAULT_NOW, ...launchOptions });
		await prepareState?.(page);
		await page.evaluate(() => document.fonts.ready);
		await page.waitForTimeout(TRANSITION_DELAY_MS);

		await page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
			animations: 'disabled',
			style: HIDE_DEV_CONTROLS_CSS,
		});
	});
}

module.exports = { defineScreenshot };
