import { screen, within } from 'expo-router/testing-library';

import { MOMENT_TITLE, renderMoments } from '@/test/acceptance/momentFixtures';
import { enterForeground } from '@/test/appState';
import { getCard, swipeCard } from '@/test/cardActions';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { enterText, openTab, pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function addMomentInDecember(dateLabel) {
	await pressButton('Add a moment');
	await enterText('Title', MOMENT_TITLE);
	await pressButton('Previous month');
	await selectOption(dateLabel);
	await pressButton('Save');
}

function getFinding(subject) {
	return within(screen.getByTestId(`moment-finding-${subject}`));
}

describe('acceptance check 9: moment comparison', () => {
	it('lists before and after for each metric of a moment added five weeks ago', async () => {
		await renderMoments();

		await addMomentInDecember('Dec 4, 2026');
		await pressButton(MOMENT_TITLE);

		for (const [subject, before, after, outcome] of [
			['sleep_minutes', '7h 10m', '7h 15m', 'No notable change'],
			['steps', '6,000', '8,000', 'Increased'],
			['workout_count', '4', '2', 'Decreased'],
			['workout_minutes', '2h 40m', '1h 20m', 'Decreased'],
			['mindful_minutes', '1h 10m', '1h 10m', 'No notable change'],
		]) {
			const finding = getFinding(subject);
			expect(finding.getByLabelText(`Before: ${before}`)).toBeOnTheScreen();
			expect(finding.getByLabelText(`After: ${after}`)).toBeOnTheScreen();
			expect(finding.getByText(outcome)).toBeOnTheScreen();
		}
	});
});

describe('moment detail', () => {
	it('shows "Not enough data" for an unanswered area', async () => {
		await renderMoments({ weekOffset: -5 });

		await pressButton(MOMENT_TITLE);

		expect(getFinding('work').getByText('Not enough data')).toBeOnTheScreen();
	});

	it('promises no comparison without data before the moment', async () => {
		await renderApp(
			await createOnboardedContext({ moments: [{ title: 'Moved', weekOffset: 0, dayIndex: 0 }] }),
			{ url: '/moments' },
		);

		await pressButton(/Moved/);

		expect(screen.getByText(/too little data for a comparison/)).toBeOnTheScreen();
	});

	it.each([
		['Nov 30, 2026 · v6', -5],
		['4 weeks before, against 2 of 4 weeks so far.', -2],
		[/The first comparison arrives on Jan 11, 2027/, -1],
		['Waiting for data', 0],
		['Waiting for data', 3],
	])('shows "%s" at week offset %d', async (text, weekOffset) => {
		await renderMoments({ weekOffset });

		await pressButton(MOMENT_TITLE);

		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	it('stops waiting when the week of the moment closes', async () => {
		const { clock } = await renderMoments({ weekOffset: 0 });
		await pressButton(MOMENT_TITLE);

		clock.advanceDays(7);
		await enterForeground();

		expect(screen.getByText(/1 of 4 weeks so far/)).toBeOnTheScreen();
	});

	it('links to the report of its week', async () => {
		await renderMoments({ weekOffset: -2 });
		await pressButton(MOMENT_TITLE);

		await pressButton('Version 9');

		expect(screen).toHavePathname('/report/2026-W52');
	});

	it('deletes the moment after confirmation', async () => {
		await renderMoments({ weekOffset: -5 });
		await pressButton(MOMENT_TITLE);

		await pressButton('Delete moment');
		await pressButton('Delete');

		expect(screen.getByText('No moments yet')).toBeOnTheScreen();
		expect(screen.getByText('Moment deleted')).toBeOnTheScreen();
	});

	it('leads from an unknown id to the list', async () => {
		await renderMoments({ url: '/moment/unknown' });
		expect(screen.getByText('This moment does not exist')).toBeOnTheScreen();

		await pressButton('Go to Moments');

		expect(screen).toHavePathname('/moments');
	});
});

describe('moment list', () => {
	it('shows the largest change around a moment', async () => {
		await renderMoments({ weekOffset: -5 });

		expect(
			getCard(MOMENT_TITLE).getByLabelText('Workouts decreased, from 4 to 2'),
		).toBeOnTheScreen();
	});

	it('opens the form from a swipe', async () => {
		await renderMoments({ weekOffset: -5 });

		await swipeCard(MOMENT_TITLE);
		await pressButton('Edit');

		expect(screen.getByLabelText('Title')).toHaveDisplayValue(MOMENT_TITLE);
	});

	it('shows an error, not an empty list, after a failed load', async () => {
		const context = await renderMoments({ weekOffset: -5, url: '/goals' });
		context.setStorageMode('failing');

		await openTab('Moments');

		expect(screen.getByText('Your moments could not be loaded')).toBeOnTheScreen();
	});
});

describe('a moment in its version', () => {
	it('appears on the Changelog row once it is added', async () => {
		await renderMoments({ url: '/' });
		await openTab('Moments');

		await addMomentInDecember('Dec 23, 2026');
		await openTab('Changelog');

		expect(getCard(MOMENT_TITLE).getByText('v9')).toBeOnTheScreen();
	});

	it('appears on the report', async () => {
		await renderMoments({ weekOffset: -2, url: '/report/2026-W52' });

		expect(screen.getByText(MOMENT_TITLE)).toBeOnTheScreen();
	});
});
