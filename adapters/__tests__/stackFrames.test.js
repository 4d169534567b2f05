import { parseStackFrames } from '@/adapters/stackFrames';

const FRAME_LINE = '    at saveGoal (address at index.android.bundle:1:2345)';
const FRAME = {
	functionName: 'saveGoal',
	fileName: 'index.android.bundle',
	lineNumber: 1,
	columnNumber: 2345,
};

function createError(message, frameLine = FRAME_LINE) {
	return { message, stack: `TypeError: ${message}\n${frameLine}` };
}

describe('parseStackFrames', () => {
	it('parses a Hermes bytecode frame', () => {
		expect(parseStackFrames(createError('steps is 8374'))).toEqual([FRAME]);
	});

	it('parses the stack of an error without a message', () => {
		expect(parseStackFrames({ message: '', stack: `Error\n${FRAME_LINE}` })).toEqual([FRAME]);
	});

	it('omits a multi-line message', () => {
		expect(parseStackFrames(createError('Invalid sample:\n  steps: 8374'))).toEqual([FRAME]);
	});

	it('omits a message line that imitates a frame', () => {
		const error = createError('Invalid note\n    at clinic (appointment:10:30)');

		expect(parseStackFrames(error)).toEqual([FRAME]);
	});

	it('returns no frames when the message changed after the stack was captured', () => {
		const error = {
			...createError('Invalid note\n    at clinic (appointment:10:30)'),
			message: 'Save failed',
		};

		expect(parseStackFrames(error)).toEqual([]);
	});

	it('returns no frames without a stack', () => {
		expect(parseStackFrames({ message: 'Save failed' })).toEqual([]);
	});

	it('omits the container path of an iOS installation', () => {
		const bundlePath =
			'/var/containers/Bundle/Application/6F1C2B7E-91AD-4E55-8C0B-2D7A41E9F3C6/Weekdiff.app/main.jsbundle';
		const error = createError('Save failed', `    at saveGoal (address at ${bundlePath}:1:2345)`);

		expect(parseStackFrames(error)).toEqual([{ ...FRAME, fileName: 'main.jsbundle' }]);
	});

	it('omits the host and query of a Metro URL', () => {
		const bundleUrl = 'http://localhost:8081/index.bundle//&platform=ios&dev=true';
		const error = createError('Save failed', `    at saveGoal (${bundleUrl}:1:2345)`);

		expect(parseStackFrames(error)).toEqual([{ ...FRAME, fileName: 'index.bundle' }]);
	});
});
