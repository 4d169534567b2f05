import { screen } from 'expo-router/testing-library';

import { setSourceStatus } from '@/db/sourceStatus';
import { seedHealthData, seedOpenAnswers } from '@/dev/scenarios/seedData';
import { NOT_APPLICABLE } from '@/lib/checkInChoices';
import { createServiceContext } from '@/services/serviceContext';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { pressButton } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { renderApp } from '@/test/renderApp';

const HISTORY = createHealthHistory(Array(12).fill({ steps: 6000 }));

let dependencies;
let context;

beforeEach(async () => {
	dependencies = createTestDependencies({ history: HISTORY });
	context = createServiceContext(dependencies);
	await markOnboarded(dependencies);
});

describe('check-in banner', () => {
	it('counts "Not applicable" as an answer', async () => {
		await seedOpenAnswers(context, { work: 4, money: NOT_APPLICABLE });

		await renderApp(dependencies);

		expect(screen.getByText('2 of 4 answered · closes Sunday')).toBeOnTheScreen();
	});

	it('opens the check-in', async () => {
		await renderApp(dependencies);

		await pressButton(/^How is this week going\?/);

		expect(screen).toHavePathname('/check-in');
	});

	it('offers an edit once every area is answered', async () => {
		await seedOpenAnswers(context, { work: 4, family: 5, money: 3, learning: 2 });
		await renderApp(dependencies);

		await pressButton(/^Edit this week’s check-in/);

		expect(screen).toHavePathname('/check-in');
	});
});

describe('check-in setup offer', () => {
	beforeEach(async () => {
		await seedHealthData(context, 12);
		await renderApp(dependencies);
	});

	it('replaces the check-in banner for a user who connected health data', () => {
		expect(screen.getByText('Add a weekly check-in')).toBeOnTheScreen();
		expect(screen.queryByText('How is this week going?')).toBeNull();
	});

	it('opens check-in setup', async () => {
		await pressButton('Set up check-in');

		expect(screen).toHavePathname('/check-in-setup');
	});

	it('stays dismissed on the next launch', async () => {
		await pressButton('Not now');
		screen.unmount();

		await renderApp(dependencies);

		expect(screen.queryByText('Add a weekly check-in')).toBeNull();
		expect(screen.getByText('How is this week going?')).toBeOnTheScreen();
	});
});

describe('health banner', () => {
	it('is absent while the source is connected', async () => {
		await seedHealthData(context, 12);

		await renderApp(dependencies);

		expect(screen.queryByText(/connect health data/i)).toBeNull();
	});

	it('is absent for a user with check-ins only', async () => {
		await seedOpenAnswers(context, { work: 4 });

		await renderApp(dependencies);

		expect(screen.queryByText(/connect health data/i)).toBeNull();
	});

	it('offers to reconnect a lapsed source', async () => {
		await seedHealthData(context, 12);
		dependencies.healthSource.setMode('lapsed');
		await renderApp(dependencies);

		await pressButton(/^Reconnect health data/);

		expect(screen).toHavePathname('/permission');
	});

	it('offers to connect when health values are stored but access was never requested', async () => {
		await seedHealthData(context, 12);
		const status = { state: 'not_asked', lastSuccessAt: null, lastSuccessWeekId: null };
		await context.database.runTransaction((connection) => setSourceStatus(connection, status));
		await renderApp(dependencies);

		await pressButton(/^Connect health data/);

		expect(screen).toHavePathname('/permission');
	});
});
