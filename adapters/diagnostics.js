import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { parseStackFrames } from '@/adapters/stackFrames';

const REQUEST_TIMEOUT_MS = 2000;

/** The message of an error may contain a health value, so a report never includes it. */
function buildCrashReport(error) {
	const isError = error instanceof Error;
	return {
		errorType: isError ? error.name : typeof error,
		frames: isError ? parseStackFrames(error) : [],
		appVersion: Constants.expoConfig.version,
		os: `${Platform.OS} ${Platform.Version}`,
	};
}

export function createDiagnostics({ endpointUrl }) {
	return {
		async reportCrash(error) {
			if (!endpointUrl) {
				return;
			}
			const abortController = new AbortController();
			const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
			try {
				await fetch(endpointUrl, {
					method: 'POST',
					headers: { 'Content-Type': 'application/json' },
					// A cookie would identify the installation.
					credentials: 'omit',
					body: JSON.stringify(buildCrashReport(error)),
					signal: abortController.signal,
				});
			} catch {
				// A report that cannot be delivered is dropped.
			} finally {
				clearTimeout(timeoutId);
			}
		},
	};
}

/**
 * Reports the errors that no error boundary receives, such as those of event handlers. React
 * Native's own handler runs after the report, because it ends the process on a fatal error.
 */
export function reportUncaughtErrors(diagnostics) {
	const defaultHandler = globalThis.ErrorUtils.getGlobalHandler();
	globalThis.ErrorUtils.setGlobalHandler(async (error, isFatal) => {
		await diagnostics.reportCrash(error);
		defaultHandler(error, isFatal);
	});
}
