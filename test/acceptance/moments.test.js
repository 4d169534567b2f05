import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { seedHealthData, seedMoments } from '@/dev/scenarios/seedData';
import { createServiceContext } from '@/services/serviceContext';
import { enterForeground } from '@/test/appState';
import { getCard, swipeCard } from '@/test/cardActions';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { openTab, pressButton, pressElement } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const TITLE = 'Started a new job';
// Ten closed weeks; the values change on Monday 2026-11-30, five weeks before the open week.
const HISTORY = createHealthHistory([
	...Array(5).fill({ sleep: 430, steps: 6000, workouts: [40, 40, 40, 40], mindful: 10 }),
	...Array(5).fill({ sleep: 435, steps: 8000, workouts: [40, 40], mindful: 10 }),
]);

/** With `weekOffset`, the database holds one moment on the Monday of that week. */
async function renderMoments({ weekOffset, url = '/moments' } = {}) {
	const dependencies = createTestDependencies({ history: HISTORY });
	const context = createServiceContext(dependencies);
	await seedHealthData(context, 12);
	if (weekOffset !== undefined) {
		await seedMoments(context, [{ title: TITLE, weekOffset, dayIndex: 0 }]);
	}
	await markOnboarded(dependencies);
	const storage = createFaultyStorage(dependencies);
	await renderApp({ ...dependencies, sqlite: storage.sqlite }, { url });
	return { clock: dependencies.clock, storage };
}

async function enterTitle(title) {
	fireEvent.changeText(screen.getByLabelText('Title'), title);
	await flushUpdates();
}

function selectOption(name) {
	return pressElement(screen.getByRole('radio', { name }));
}

async function addMomentInDecember(dateLabel) {
	await pressButton('Add a moment');
	await enterTitle(TITLE);
	await pressButton('Previous month');
	await selectOption(dateLabel);
	await pressButton('Save');
}

function getFinding(subject) {
	return within(screen.getByTestId(`moment-finding-${subject}`));
}

describe('moment detail', () => {
	it('lists before and after for each metric of a moment added five weeks ago', async () => {
		await renderMoments();

		await addMomentInDecember('Dec 4, 2026');
		await pressButton(TITLE);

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

	it('shows "Not enough data" for an unanswered area', async () => {
		await renderMoments({ weekOffset: -5 });

		await pressButton(TITLE);

		expect(getFinding('work').getByText('Not enough data')).toBeOnTheScreen();
	});

	it.each([
		['Nov 30, 2026 · v6', -5],
		['4 weeks before, against 2 of 4 weeks so far.', -2],
		[/The first comparison arrives on Jan 11, 2027/, -1],
		['Waiting for data', 0],
		['Waiting for data', 3],
	])('shows "%s" at week offset %d', async (text, weekOffset) => {
		await renderMoments({ weekOffset });

		await pressButton(TITLE);

		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	it('stops waiting when the week of the moment closes', async () => {
		const { clock } = await renderMoments({ weekOffset: 0 });
		await pressButton(TITLE);

		clock.advanceDays(7);
		await enterForeground();

		expect(screen.getByText(/1 of 4 weeks so far/)).toBeOnTheScreen();
	});

	it('links to the report of its week', async () => {
		await renderMoments({ weekOffset: -2 });
		await pressButton(TITLE);

		await pressButton('Version 9');

		expect(screen).toHavePathname('/report/2026-W52');
	});

	it('deletes the moment after confirmation', async () => {
		await renderMoments({ weekOffset: -5 });
		await pressButton(TITLE);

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

		expect(getCard(TITLE).getByLabelText('Workouts decreased, from 4 to 2')).toBeOnTheScreen();
	});

	it('opens the form from a swipe', async () => {
		await renderMoments({ weekOffset: -5 });

		await swipeCard(TITLE);
		await pressButton('Edit');

		expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
	});

	it('shows an error, not an empty list, after a failed load', async () => {
		const { storage } = await renderMoments({ weekOffset: -5, url: '/goals' });
		storage.setMode('failing');

		await openTab('Moments');

		expect(screen.getByText('Your moments could not be loaded')).toBeOnTheScreen();
	});
});

describe('moment form', () => {
	it('preselects the date of the injected clock', async () => {
		const { clock } = await renderMoments();
		clock.advanceDays(1);

		await pressButton('Add a moment');

		expect(screen.getByRole('radio', { name: 'Today, Jan 9, 2027' })).toBeChecked();
	});

	it('saves a date of another year', async () => {
		await renderMoments();
		await pressButton('Add a moment');
		await enterTitle(TITLE);

		await pressButton('January 2027, choose a year');
		await selectOption('2019');
		await selectOption('Jan 31, 2019');
		await pressButton('Save');

		expect(getCard(TITLE).getByText('Jan 31, 2019')).toBeOnTheScreen();
	});

	it.each([
		['Give this moment a title.', '   '],
		['Use 60 characters or fewer.', '🎉'.repeat(61)],
	])('shows the error "%s"', async (message, title) => {
		await renderMoments({ url: '/moment-form' });

		await enterTitle(title);
		await pressButton('Save');

		expect(screen.getByText(message)).toBeOnTheScreen();
	});

	it('updates the detail after an edit', async () => {
		await renderMoments({ weekOffset: -5 });
		await pressButton(TITLE);
		await pressButton('Edit');

		await enterTitle('転職 🎉');
		await selectOption('Nov 2, 2026');
		await pressButton('Save');

		expect(screen.getByRole('heading', { name: '転職 🎉' })).toBeOnTheScreen();
		expect(screen.getByText('Nov 2, 2026 · v2')).toBeOnTheScreen();
	});

	it('keeps the input after a failed save', async () => {
		const { storage } = await renderMoments({ weekOffset: -5 });
		await pressButton(TITLE);
		await pressButton('Edit');
		await enterTitle('Changed teams');
		storage.setMode('failing');

		await pressButton('Save');

		expect(screen.getByText('The moment could not be saved')).toBeOnTheScreen();
		expect(screen.getByLabelText('Title')).toHaveDisplayValue('Changed teams');
	});

	it('asks before discarding input', async () => {
		await renderMoments();
		await pressButton('Add a moment');
		await enterTitle(TITLE);

		await pressButton('Close');

		expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
	});
});

describe('a moment in its version', () => {
	it('appears on the Changelog row once it is added', async () => {
		await renderMoments({ url: '/' });
		await openTab('Moments');

		await addMomentInDecember('Dec 23, 2026');
		await openTab('Changelog');

		expect(getCard(TITLE).getByText('v9')).toBeOnTheScreen();
	});

	it('appears on the report', async () => {
		await renderMoments({ weekOffset: -2, url: '/report/2026-W52' });

		expect(screen.getByText(TITLE)).toBeOnTheScreen();
	});
});
