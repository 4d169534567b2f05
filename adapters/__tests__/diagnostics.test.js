import { Platform } from 'react-native';
import { createDiagnostics, reportUncaughtErrors } from '@/adapters/diagnostics';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const ENDPOINT_URL = 'https://diagnostics.invalid/crashes';

describe('reportCrash', () => {
	const { reportCrash } = createDiagnostics({ endpointUrl: ENDPOINT_URL });

	function getPostedReport() {
		return JSON.parse(fetch.mock.lastCall[1].body);
	}

	beforeEach(() => {
		jest.useFakeTimers();
		globalThis.fetch = jest.fn().mockResolvedValue({ ok: true });
	});

	afterEach(() => {
		jest.useRealTimers();
	});

	it('posts to the endpoint without cookies', async () => {
		await reportCrash(new Error('Save failed'));

		expect(fetch).toHaveBeenCalledWith(
			ENDPOINT_URL,
			expect.objectContaining({ method: 'POST', credentials: 'omit' }),
		);
	});

	it('sends only the error type, stack frames, app version and OS', async () => {
		const error = Object.assign(new RangeError('steps is 8374'), {
			details: { steps: 8374 },
			stack: 'RangeError: steps is 8374\n    at saveGoal (address at main.jsbundle:1:2345)',
		});

		await reportCrash(error);

		expect(getPostedReport()).toEqual({
			errorType: 'RangeError',
			frames: [
				{ functionName: 'saveGoal', fileName: 'main.jsbundle', lineNumber: 1, columnNumber: 2345 },
			],
			appVersion: '1.2.3',
			os: expect.stringContaining(Platform.OS),
		});
	});

	it('sends only the type of a thrown value that is not an Error', async () => {
		await reportCrash({ name: 'Moved to Lisbon' });

		expect(getPostedReport()).toMatchObject({ errorType: 'object', frames: [] });
	});

	it.each([undefined, ''])('sends nothing when endpointUrl is %p', async (endpointUrl) => {
		await createDiagnostics({ endpointUrl }).reportCrash(new Error('Save failed'));

		expect(fetch).not.toHaveBeenCalled();
	});

	it('resolves when the endpoint is unreachable', async () => {
		fetch.mockRejectedValue(new TypeError('Network request failed'));

		await expect(reportCrash(new Error('Save failed'))).resolves.toBeUndefined();
	});

	it('aborts a request that exceeds the timeout', () => {
		fetch.mockReturnValue(new Promise(() => {}));

		reportCrash(new Error('Save failed'));
		jest.runOnlyPendingTimers();

		expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
	});
});

describe('reportUncaughtErrors', () => {
	it('finishes the report before the default handler receives the error', async () => {
		const error = new Error('Save failed');
		const calls = [];
		globalThis.ErrorUtils.setGlobalHandler((...values) => calls.push(['default', ...values]));
		reportUncaughtErrors({
			reportCrash: (value) => Promise.resolve().then(() => calls.push(['report', value])),
		});

		await globalThis.ErrorUtils.getGlobalHandler()(error, true);

		expect(calls).toEqual([
			['report', error],
			['default', error, true],
		]);
	});
});
