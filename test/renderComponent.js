import { renderAsync } from '@testing-library/react-native';

import AppProviders from '@/context/AppProviders';
import { createTestDependencies } from '@/test/createTestDependencies';

/** Renders `element` inside the app's providers, under fake timers and without a router. */
export async function renderComponent(element, dependencies = createTestDependencies()) {
	// sql.js compiles its WebAssembly in real time, which fake timers do not advance.
	await dependencies.sqlite.openConnection();
	jest.useFakeTimers();
	return renderAsync(<AppProviders dependencies={dependencies}>{element}</AppProviders>);
}
