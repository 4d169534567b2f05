import { screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/test/createTestDependencies';
import { openTab, pressButton } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';

const RENDER_ERROR = new Error('Injected rendering failure');

function FailingScreen() {
	throw RENDER_ERROR;
}

describe('the root error screen', () => {
	let dependencies;

	beforeEach(async () => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, 'error').mockImplementation(() => {});
		dependencies = createTestDependencies();
		jest.spyOn(dependencies.diagnostics, 'reportCrash');
		await markOnboarded(dependencies);
		await renderApp(dependencies, { routeOverrides: { '(tabs)/goals': FailingScreen } });
		await openTab('Goals');
	});

	afterEach(() => {
		console.error.mockRestore();
	});

	it('replaces a screen that fails to render', () => {
		expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
	});

	it('reports the error once', () => {
		expect(dependencies.diagnostics.reportCrash.mock.calls).toEqual([[RENDER_ERROR]]);
	});

	it('restarts at the Changelog on retry', async () => {
		await pressButton('Try again');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});
});
