import { parseISO } from 'date-fns/parseISO';
import { screen } from 'expo-router/testing-library';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { getCheckIn } from '@/services/checkIn';
import { advanceTime, enterForeground, enterForegroundAfterDays } from '@/test/appState';
import { ALL_AREA_CHOICES, getChoice, pressChoices, saveChoices } from '@/test/checkInActions';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { createTestContext } from '@/test/createTestContext';
import { getSection } from '@/test/getSection';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

let context;

async function getStoredChoices() {
	return (await getCheckIn(context, '2027-W01')).choices;
}

function openCheckIn() {
	return renderApp(context, { url: '/check-in' });
}

describe('acceptance check 2: denied permission', () => {
	beforeEach(async () => {
		context = createTestContext();
		context.healthSource.setMode('denied');
		await renderApp(context);
		await pressButton('Connect health data');
		await pressButton('Continue');
		await pressButton('Continue with check-ins');
		await pressButton('Set reminder');
		await saveChoices(ALL_AREA_CHOICES);
	});

	describe.each([
		['in progress', 0],
		['closed', 3],
	])('with the first week %s', (_, dayCount) => {
		beforeEach(async () => {
			await enterForegroundAfterDays(context.clock, dayCount);
			await pressButton(/^Version 1,/);
		});

		it('lists area changes only', () => {
			const cards = screen.getAllByLabelText(
				/^[\w ]+, (added|removed|increased|decreased|changed)\./,
			);

			expect(cards.map(({ props }) => props.accessibilityLabel.split('.')[0])).toEqual([
				'Work, added',
				'Family, added',
				'Money, added',
				'Learning, added',
			]);
		});

		it('names the health metrics as missing', () => {
			for (const label of ['Sleep', 'Steps', 'Workouts', 'Mindfulness']) {
				expect(getSection('Missing').getByText(label)).toBeOnTheScreen();
			}
		});

		it('shows no number for a metric', () => {
			expect(screen.getByTestId('section-Missing')).not.toHaveTextContent(/\d/);
			expect(screen.queryByTestId('section-No notable change')).toBeNull();
		});
	});
});

describe('the check-in sheet', () => {
	beforeEach(async () => {
		context = await createOnboardedContext();
	});

	it('saves partial answers', async () => {
		await openCheckIn();

		await saveChoices(['Work: Good', 'Money: Not applicable']);

		expect(await getStoredChoices()).toEqual({
			work: 4,
			family: null,
			money: 'not_applicable',
			learning: null,
		});
	});

	it('returns to the previous screen after a save', async () => {
		await openCheckIn();

		await saveChoices(ALL_AREA_CHOICES);

		expect(screen.getByRole('button', { name: /^Edit this week’s check-in/ })).toBeOnTheScreen();
	});

	it('plays a light impact after a save', async () => {
		jest.spyOn(context.haptics, 'playLightImpact');
		await openCheckIn();

		await saveChoices(['Work: Good']);

		expect(context.haptics.playLightImpact).toHaveBeenCalledTimes(1);
	});

	it('disables Save until a choice changes', async () => {
		await openCheckIn();

		expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
	});

	it('edits an answer of the open week', async () => {
		await seedOpenAnswers(context, { work: 4 });
		await openCheckIn();

		await saveChoices(['Work: Hard']);

		expect((await getStoredChoices()).work).toBe(2);
	});

	it('removes an answer that is pressed again', async () => {
		await seedOpenAnswers(context, { work: 4 });
		await openCheckIn();

		await saveChoices(['Work: Good']);

		expect((await getStoredChoices()).work).toBeNull();
	});

	it('keeps the choices when a discard is cancelled', async () => {
		await openCheckIn();
		await pressChoices(['Work: Good']);

		await pressButton('Close');
		await pressButton('Keep editing');

		expect(getChoice('Work: Good')).toBeChecked();
	});

	it('closes when a discard is confirmed', async () => {
		await openCheckIn();
		await pressChoices(['Work: Good']);

		await pressButton('Close');
		await pressButton('Discard');

		expect(screen.getByText(/^0 of 4 answered/)).toBeOnTheScreen();
	});

	it('loads on retry after a failed read', async () => {
		context.setStorageMode('failing');
		await openCheckIn();

		context.setStorageMode('working');
		await pressButton('Try again');

		expect(screen.getByText('How was work this week?')).toBeOnTheScreen();
	});
});

describe('a failed save', () => {
	beforeEach(async () => {
		context = await createOnboardedContext();
		await openCheckIn();
		context.setStorageMode('failing_writes');
		await saveChoices(['Work: Good']);
	});

	it('shows an error', () => {
		expect(screen.getByText(/^The check-in could not be saved/)).toBeOnTheScreen();
	});

	it('keeps the choices', () => {
		expect(getChoice('Work: Good')).toBeChecked();
	});

	it('keeps the choices when reads fail too', async () => {
		context.setStorageMode('failing');

		await pressButton('Save');

		expect(getChoice('Work: Good')).toBeChecked();
	});

	it('succeeds on retry', async () => {
		context.setStorageMode('working');

		await pressButton('Save');

		expect((await getStoredChoices()).work).toBe(4);
	});
});

describe('a check-in that is open when its week closes', () => {
	const MONDAY = parseISO('2027-01-11T00:01');

	beforeEach(async () => {
		context = await createOnboardedContext({ now: parseISO('2027-01-10T23:59') });
		await seedOpenAnswers(context, { work: 4 });
		await openCheckIn();
		await pressChoices(['Work: Rough', 'Family: Close']);
	});

	it('stays on its week with its choices', async () => {
		context.clock.setNow(MONDAY);
		await enterForeground();

		expect(screen.getByRole('heading', { name: 'Jan 4 – 10' })).toBeOnTheScreen();
		expect(getChoice('Family: Close')).toBeChecked();
	});

	it('says at midnight that earlier answers are locked', async () => {
		await advanceTime(context.clock, 60_000);

		expect(screen.getByText(/^Earlier answers are locked/)).toBeOnTheScreen();
	});

	it('saves only first answers to the week that it shows', async () => {
		context.clock.setNow(MONDAY);

		await pressButton('Save');

		expect(await getStoredChoices()).toMatchObject({ work: 4, family: 4 });
	});

	it('says that a refused edit is locked', async () => {
		context.clock.setNow(MONDAY);

		await pressButton('Save');

		expect(screen.getByText(/earlier ones are locked/)).toBeOnTheScreen();
	});
});
