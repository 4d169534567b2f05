// Exports the production bundles, and checks that they contain no development or test module.
const fs = require('node:fs');
const path = require('node:path');

const { runCheck, runExecutable } = require('./runCheck');

const PLATFORMS = ['ios', 'android'];

// Source maps list each module by its path from the project root, with a leading slash.
const PRODUCTION_ENTRY = '/index.js';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\/|^\/(?!node_modules\/).*\/__tests__\//;

function readJson(filePath) {
	return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function findBundleViolations(platform, modulePaths) {
	if (!modulePaths.includes(PRODUCTION_ENTRY)) {
		return [`The ${platform} source map does not list ${PRODUCTION_ENTRY}`];
	}
	return modulePaths
		.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
		.map((modulePath) => `The ${platform} bundle contains ${modulePath}`);
}

runCheck('Bundle', (outputDirectory) => {
	const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
	runExecutable('expo', [
		'export',
		...platformOptions,
		'--source-maps',
		'--output-dir',
		outputDirectory,
	]);
	const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

	return PLATFORMS.flatMap((platform) => {
		const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
		const { sources } = readJson(`${bundlePath}.map`);
		const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
		console.log(`${platform}: ${megabytes} MB of bytecode, ${sources.length} modules`);
		return findBundleViolations(platform, sources);
	});
});
