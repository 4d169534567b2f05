import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import AppProviders from '@/context/AppProviders';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';

const FRAME_DURATION_MS = 16;
const FLUSHED_FRAME_COUNT = 8;

/**
 * Runs pending queries and renders their results. RTK Query notifies React once per animation
 * frame, and each render can start another query.
 */
export async function flushUpdates() {
	for (let frameIndex = 0; frameIndex < FLUSHED_FRAME_COUNT; frameIndex += 1) {
		await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
	}
}

/**
 * Renders the routes of app/ at `url` under fake timers, and resolves once the first screen has
 * loaded. `routeOverrides` maps a route name, such as `goal-form`, to a replacement component.
 */
export async function renderApp(dependencies, { url = '/', routeOverrides = {} } = {}) {
	// sql.js compiles its WebAssembly in real time, which fake timers do not advance.
	await createSqlJsSqlite().openConnection();

	const result = renderRouter(
		{ appDir: './app', overrides: routeOverrides },
		{
			initialUrl: url,
			wrapper: ({ children }) => (
				<AppProviders dependencies={dependencies}>{children}</AppProviders>
			),
		},
	);
	await flushUpdates();
	return result;
}
