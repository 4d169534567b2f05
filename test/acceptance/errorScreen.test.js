import { screen } from 'expo-router/testing-library';

import { createOnboardedContext } from '@/test/createOnboardedContext';
import { INJECTED_ERROR } from '@/test/faultInjection';
import { openTab, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

function FailingScreen() {
	throw INJECTED_ERROR;
}

describe('the root error screen', () => {
	let context;

	beforeEach(async () => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, 'error').mockImplementation(() => {});
		context = await createOnboardedContext();
		jest.spyOn(context.diagnostics, 'reportCrash');
		await renderApp(context, { routeOverrides: { '(tabs)/goals': FailingScreen } });
		await openTab('Goals');
	});

	afterEach(() => {
		console.error.mockRestore();
	});

	it('replaces a screen that fails to render', () => {
		expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
	});

	it('reports the error once', () => {
		expect(context.diagnostics.reportCrash.mock.calls).toEqual([[INJECTED_ERROR]]);
	});

	it('restarts at the Changelog on retry', async () => {
		await pressButton('Try again');

		expect(screen.getByTestId('tab-Changelog')).toBeSelected();
	});
});
