const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../dev/playwrightBaseConfig');

module.exports = defineConfig(baseConfig, {
	testMatch: '*.spec.js',
	outputDir: '../../test-results/e2e',
	use: { viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' },
});
