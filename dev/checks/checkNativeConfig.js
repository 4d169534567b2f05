// Generates the native projects in a temporary copy, and checks their permissions and backup rules.
const fs = require('node:fs');
const path = require('node:path');

const { findNativeConfigViolations } = require('./nativeConfigRules');
const { readNativeConfig } = require('./readNativeConfig');
const { PROJECT_ROOT, runCheck, runExecutable } = require('./runCheck');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

runCheck('Native configuration', async (copyRoot) => {
	for (const input of PREBUILD_INPUTS) {
		fs.cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
	}
	fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'));
	runExecutable('expo', ['prebuild', '--no-install'], copyRoot);

	return findNativeConfigViolations(await readNativeConfig(copyRoot));
});
