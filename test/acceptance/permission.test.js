import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';
import { rejectCalls } from '@/test/faultInjection';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks } from '@/test/usualWeeks';

let context;

beforeEach(() => {
	context = createTestContext({ history: createHealthHistory(listUsualWeeks(12)) });
});

async function requestAccess(healthMode = 'available') {
	context.healthSource.setMode(healthMode);
	await renderApp(context, { url: '/permission' });
	await pressButton('Continue');
}

describe('a connection without data', () => {
	describe.each([
		['denied', 'Health access is off'],
		['empty', 'No health data was found'],
		['unavailable', 'Health data is not available'],
		['update_required', 'Health Connect needs an update'],
		['failing', 'Health data could not be read'],
	])('in health mode %s', (healthMode, title) => {
		it('explains the cause and its consequence', async () => {
			await requestAccess(healthMode);

			expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
			expect(screen.getByText('Health metrics will show as missing')).toBeOnTheScreen();
		});

		it('continues to check-in setup', async () => {
			await requestAccess(healthMode);

			await pressButton('Continue with check-ins');

			expect(screen).toHavePathname('/check-in-setup');
		});
	});

	it('points to Settings after a denial', async () => {
		await requestAccess('denied');

		expect(screen.getByText('You can connect them later in Settings.')).toBeOnTheScreen();
	});

	it('names a denial as a cause of an empty store on iOS only', async () => {
		await requestAccess('empty');

		const expectedText = Platform.select({
			ios: /^Either access is off, or Apple Health has nothing/,
			android: /^Health Connect has nothing/,
		});
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it.each([
		['empty', Platform.select({ ios: 'Open the Health app', android: 'Open Health Connect' })],
		['update_required', 'Open Google Play'],
	])('opens the system settings in health mode %s', async (healthMode, buttonName) => {
		const openSettings = jest.spyOn(context.healthSource, 'openSettings');
		await requestAccess(healthMode);

		await pressButton(buttonName);

		expect(openSettings).toHaveBeenCalledTimes(1);
	});

	it('reports that the system settings failed to open', async () => {
		rejectCalls(context.healthSource, 'openSettings');
		await requestAccess('update_required');

		await pressButton('Open Google Play');

		expect(screen.getByText('That app could not be opened from here')).toBeOnTheScreen();
	});

	it('offers no retry without a health store', async () => {
		await requestAccess('unavailable');

		expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
	});

	it('shows a rejected access request as an error', async () => {
		rejectCalls(context.healthSource, 'requestRead');

		await requestAccess();

		expect(screen.getByText('Health data could not be read')).toBeOnTheScreen();
	});
});
