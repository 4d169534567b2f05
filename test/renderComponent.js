import { renderAsync } from '@testing-library/react-native';

import AppProviders from '@/context/AppProviders';
import { createTestDependencies } from '@/test/createTestDependencies';

/** Renders `element` inside the app's providers, under fake timers and without a router. */
export function renderComponent(element, dependencies = createTestDependencies()) {
	jest.useFakeTimers();
	return renderAsync(<AppProviders dependencies={dependencies}>{element}</AppProviders>);
}
