import { screen } from 'expo-router/testing-library';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { getCheckIn } from '@/services/checkIn';
import { ALL_AREA_CHOICES, getChoice, saveChoices } from '@/test/checkInActions';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const OFFER_NAME = /^Finish this version’s check-in/;

let context;

beforeEach(async () => {
	context = await createOnboardedContext();
	await seedOpenAnswers(context, { work: 4 });
	context.clock.advanceDays(3);
});

describe('a late check-in from the latest report', () => {
	beforeEach(async () => {
		await renderApp(context);
		await pressButton(/^Version 1,/);
		await pressButton(OFFER_NAME);
	});

	it('opens on the week of the report', () => {
		expect(screen.getByRole('heading', { name: 'Jan 4 – 10' })).toBeOnTheScreen();
	});

	it('shows the given answer', () => {
		expect(getChoice('Work: Good')).toBeChecked();
	});

	it('locks the answered area', () => {
		for (const choice of screen.getAllByRole('radio', { name: /^Work:/ })) {
			expect(choice).toBeDisabled();
		}
	});

	it('regenerates the report', async () => {
		await saveChoices(['Family: Close']);

		expect(
			screen.getByRole('heading', { name: 'Your first version records work and family.' }),
		).toBeOnTheScreen();
	});

	it('locks a late answer once it is saved', async () => {
		await saveChoices(['Family: Close']);

		await pressButton(OFFER_NAME);

		expect(getChoice('Family: Distant')).toBeDisabled();
	});

	it('removes the offer once every area is answered', async () => {
		await saveChoices(ALL_AREA_CHOICES.slice(1));

		expect(screen).toHavePathname('/report/2027-W01');
		expect(screen.queryByText(OFFER_NAME)).toBeNull();
	});

	it('leaves the open week unanswered', async () => {
		await saveChoices(['Family: Close']);

		expect((await getCheckIn(context)).choices.family).toBeNull();
	});
});

describe('a link to a week that takes no answers', () => {
	it('says that an older week is locked', async () => {
		await renderApp(context, { url: '/check-in?weekId=2026-W53' });

		expect(screen.getByText('That week is locked')).toBeOnTheScreen();
	});

	it.each(['2027-W03', '2026-W99', 'unknown'])('says that %s is not found', async (weekId) => {
		await renderApp(context, { url: `/check-in?weekId=${weekId}` });

		expect(screen.getByText('Week not found')).toBeOnTheScreen();
	});

	it('offers the open week', async () => {
		await renderApp(context, { url: '/check-in?weekId=2026-W53' });

		await pressButton('Check in for this week');

		expect(screen.getByRole('heading', { name: 'Jan 11 – 17' })).toBeOnTheScreen();
	});
});
