import fc from 'fast-check';
import { format } from 'node:util';

fc.configureGlobal({ seed: 20270104, numRuns: 100 });

// Console output from `error` and `warn` fails the test that caused it.
const consoleMessages = [];
for (const method of ['error', 'warn']) {
	console[method] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
	expect(consoleMessages.splice(0)).toEqual([]);
});
