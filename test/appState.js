import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from '@/test/renderApp';

/** React Native's Jest preset replaces `addEventListener` with a mock that emits nothing. */
function listChangeListeners() {
	const { calls, results } = AppState.addEventListener.mock;
	return calls
		.filter((_, callIndex) => results[callIndex].value.remove.mock.calls.length === 0)
		.filter(([eventType]) => eventType === 'change')
		.map(([, listener]) => listener);
}

/** Returns the rendered app to the foreground, and resolves once the results have rendered. */
export async function enterForeground() {
	await act(async () => listChangeListeners().forEach((listener) => listener('active')));
	await flushUpdates();
}

/** Returns the rendered app to the foreground after `dayCount` days in the background. */
export function enterForegroundAfterDays(clock, dayCount) {
	clock.advanceDays(dayCount);
	return enterForeground();
}

/** Advances the fake timers without the injected clock, and renders the results. */
export async function advanceTimers(durationMs) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
	await flushUpdates();
}

/** Advances `clock` and the fake timers together, with the app in the foreground. */
export async function advanceTime(clock, durationMs) {
	clock.setNow(new Date(clock.getNow().getTime() + durationMs));
	await advanceTimers(durationMs);
}
