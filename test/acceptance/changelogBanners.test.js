import { screen } from 'expo-router/testing-library';

import { updateSourceStatus } from '@/db/sourceStatus';
import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { NOT_APPLICABLE } from '@/lib/checkInChoices';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks } from '@/test/usualWeeks';

const TWELVE_WEEKS = listUsualWeeks(12);

describe('check-in banner', () => {
	let context;

	beforeEach(async () => {
		context = await createOnboardedContext();
	});

	it('counts "Not applicable" as an answer', async () => {
		await seedOpenAnswers(context, { work: 4, money: NOT_APPLICABLE });

		await renderApp(context);

		expect(screen.getByText('2 of 4 answered · closes Sunday')).toBeOnTheScreen();
	});

	it('opens the check-in', async () => {
		await renderApp(context);

		await pressButton(/^How is this week going\?/);

		expect(screen).toHavePathname('/check-in');
	});

	it('offers an edit once every area is answered', async () => {
		await seedOpenAnswers(context, { work: 4, family: 5, money: 3, learning: 2 });
		await renderApp(context);

		await pressButton(/^Edit this week’s check-in/);

		expect(screen).toHavePathname('/check-in');
	});
});

describe('check-in setup offer', () => {
	let context;

	beforeEach(async () => {
		context = await createOnboardedContext({ weeks: TWELVE_WEEKS });
		await renderApp(context);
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

		await renderApp(context);

		expect(screen.queryByText('Add a weekly check-in')).toBeNull();
		expect(screen.getByText('How is this week going?')).toBeOnTheScreen();
	});
});

describe('health banner', () => {
	it('is absent while the source is connected', async () => {
		const context = await createOnboardedContext({ weeks: TWELVE_WEEKS });

		await renderApp(context);

		expect(screen.queryByText(/connect health data/i)).toBeNull();
	});

	it('is absent for a user with check-ins only', async () => {
		const context = await createOnboardedContext();
		await seedOpenAnswers(context, { work: 4 });

		await renderApp(context);

		expect(screen.queryByText(/connect health data/i)).toBeNull();
	});

	it('offers to reconnect a lapsed source', async () => {
		const context = await createOnboardedContext({ weeks: TWELVE_WEEKS });
		context.healthSource.setMode('lapsed');
		await renderApp(context);

		await pressButton(/^Reconnect health data/);

		expect(screen).toHavePathname('/permission');
	});

	it('offers to connect when health values are stored but access was never requested', async () => {
		const context = await createOnboardedContext({ weeks: TWELVE_WEEKS });
		const status = { state: 'not_asked', lastSuccessAt: null, lastSuccessWeekId: null };
		await context.database.runTransaction((connection) => updateSourceStatus(connection, status));
		await renderApp(context);

		await pressButton(/^Connect health data/);

		expect(screen).toHavePathname('/permission');
	});
});
