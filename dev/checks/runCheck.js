const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an executable of node_modules and returns its standard output. Throws if it fails. */
function runExecutable(name, parameters, workingDirectory = PROJECT_ROOT) {
	return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), parameters, {
		cwd: workingDirectory,
		encoding: 'utf8',
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
}

/** Calls `findViolations(temporaryDirectory)`, and fails the process if it returns any message. */
async function runCheck(checkName, findViolations) {
	const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'weekdiff-check-'));
	try {
		const violations = await findViolations(temporaryDirectory);
		violations.forEach((violation) => console.error(`- ${violation}`));
		console.log(`${checkName} check ${violations.length === 0 ? 'passed' : 'failed'}.`);
		process.exitCode = violations.length === 0 ? 0 : 1;
	} finally {
		fs.rmSync(temporaryDirectory, { recursive: true });
	}
}

module.exports = { PROJECT_ROOT, runCheck, runExecutable };
