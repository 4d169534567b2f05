const { defineConfig } = require('@playwright/test');
const baseConfig = require('../playwrightBaseConfig');

const VIEWPORTS = [
	{ width: 390, height: 844 },
	{ width: 320, height: 568 },
];

module.exports = defineConfig(baseConfig, {
	testMatch: '*.screens.js',
	fullyParallel: true,
	workers: '75%',
	// Playwright empties `outputDir` at startup, so concurrent runs each need their own.
	outputDir: `../../test-results/screenshots-${process.pid}`,
	use: { deviceScaleFactor: 2, screenshot: 'only-on-failure' },
	projects: ['light', 'dark'].flatMap((colorScheme) =>
		VIEWPORTS.map((viewport) => ({
			name: `${colorScheme}-${viewport.width}`,
			use: { colorScheme, viewport },
		})),
	),
});
