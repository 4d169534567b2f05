const fs = require('node:fs');
const path = require('node:path');

const DEV_SERVER_URL = 'http://localhost:8081';
const CHROMIUM_EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumExecutable() {
	if (process.env.CHROMIUM_PATH) {
		return process.env.CHROMIUM_PATH;
	}
	const executablePath = process.env.PATH.split(path.delimiter)
		.flatMap((directory) => CHROMIUM_EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
		.find((candidatePath) => fs.existsSync(candidatePath));
	if (executablePath === undefined) {
		throw new Error(
			`None of ${CHROMIUM_EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set.`,
		);
	}
	return executablePath;
}

/** The browser and dev server settings of every Playwright configuration. */
module.exports = {
	// The first page load waits for Metro to build the bundle.
	timeout: 180_000,
	expect: { timeout: 20_000 },
	workers: 1,
	reporter: 'list',
	use: {
		baseURL: DEV_SERVER_URL,
		actionTimeout: 20_000,
		navigationTimeout: 20_000,
		locale: 'en-US',
		timezoneId: 'UTC',
		hasTouch: true,
		isMobile: true,
		launchOptions: { executablePath: findChromiumExecutable(), args: ['--disable-gpu'] },
	},
	webServer: {
		command: 'npm run dev',
		cwd: path.join(__dirname, '..'),
		url: `${DEV_SERVER_URL}/status`,
		reuseExistingServer: true,
		timeout: 120_000,
		env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
	},
};
