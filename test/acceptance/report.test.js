import { screen } from 'expo-router/testing-library';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { saveCheckIn } from '@/services/checkIn';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { getSection } from '@/test/getSection';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks, USUAL_WEEK } from '@/test/usualWeeks';

const LATEST_URL = '/report/2026-W53';
const LOCKED_URL = '/report/2026-W49';
const KIND_HEADING = { name: /^(Added|Removed|Increased|Decreased|Changed)$/ };
const CHECK_IN_OFFER = /^Finish this version’s check-in/;

const createStepWeeks = (...stepCounts) => stepCounts.map((steps) => ({ ...USUAL_WEEK, steps }));

async function renderReport(weeks, url = LATEST_URL) {
	const context = await createOnboardedContext({ weeks });
	await renderApp(context, { url });
}

async function renderAnsweredReport(choices) {
	const context = await createOnboardedContext({ weeks: listUsualWeeks(2) });
	await saveCheckIn(context, { weekId: '2026-W53', choices });
	await renderApp(context, { url: LATEST_URL });
}

/** Connects during the last of `weeks`, then launches the app after that week has ended. */
async function closeLastWeek(weeks) {
	const context = await createOnboardedContext({ weeks, now: new Date(2027, 0, 1, 12) });
	context.clock.advanceDays(3);
	await renderApp(context, { url: LATEST_URL });
}

describe('acceptance check 4: quiet week', () => {
	beforeEach(() =>
		closeLastWeek([...listUsualWeeks(8), { ...USUAL_WEEK, steps: 6290, sleep: 400 }]),
	);

	it('reads "Nothing notable changed this week."', () => {
		expect(
			screen.getByRole('heading', { name: 'Nothing notable changed this week.' }),
		).toBeOnTheScreen();
	});

	it('has no change items', () => {
		expect(screen.queryAllByRole('heading', KIND_HEADING)).toHaveLength(0);
		expect(getSection('No notable change').getAllByRole('button')).toHaveLength(3);
	});
});

describe('acceptance check 5: increase detection', () => {
	beforeEach(() => closeLastWeek(createStepWeeks(6000, 5900, 6000, 6100, 8000)));

	it('lists one increased item', () => {
		expect(screen.getByRole('heading', KIND_HEADING)).toHaveTextContent('Increased');
		expect(
			screen.getByRole('button', { name: /^Steps, increased\. 2,000 more a day/ }),
		).toBeOnTheScreen();
	});

	it('shows the previous, current and baseline values', () => {
		expect(screen.getByLabelText('Previous: 6,100')).toBeOnTheScreen();
		expect(screen.getByLabelText('This version: 8,000')).toBeOnTheScreen();
		expect(screen.getByLabelText('Baseline: 6,000')).toBeOnTheScreen();
	});

	it('labels the item "Stands out"', () => {
		expect(screen.getByText('Stands out')).toBeOnTheScreen();
	});
});

describe('report content', () => {
	it('names its dates and the compared version', async () => {
		await renderReport(listUsualWeeks(4));

		expect(screen.getByText('Dec 28 – Jan 3 · compared with v3')).toBeOnTheScreen();
	});

	it('qualifies an increase that runs against the preceding week', async () => {
		await renderReport(createStepWeeks(6000, 6000, 6000, 11066, 8374));

		expect(
			screen.getByText('Still above your baseline, though lower than the week before.'),
		).toBeOnTheScreen();
	});

	it('qualifies an increase that repeats the preceding report', async () => {
		await renderReport(createStepWeeks(6000, 6000, 6000, 8000, 9000));

		expect(
			screen.getByText('Still above your baseline, and higher than the week before.'),
		).toBeOnTheScreen();
	});

	it('says that a week without data recorded none', async () => {
		await renderReport([USUAL_WEEK, {}, USUAL_WEEK], '/report/2026-W52');

		expect(screen.getByText('No data was recorded.')).toBeOnTheScreen();
		expect(getSection('Missing').getAllByRole('button')).toHaveLength(8);
	});

	it('presents the first version as a starting point', async () => {
		await renderReport([USUAL_WEEK]);

		expect(screen.getByText(/This is your starting point/)).toBeOnTheScreen();
	});

	it('marks an open first version "In progress"', async () => {
		const context = await createOnboardedContext();
		await seedOpenAnswers(context, { work: 4 });

		await renderApp(context, { url: '/report/2027-W01' });

		expect(screen.getByText('In progress')).toBeOnTheScreen();
	});

	it('lists a not applicable area apart from Missing', async () => {
		await renderAnsweredReport({ work: 'not_applicable' });

		expect(getSection('Not applicable').getByText('Work')).toBeOnTheScreen();
		expect(getSection('Missing').queryByText('Work')).toBeNull();
	});

	it('links to a moment of its week', async () => {
		const context = await createOnboardedContext({
			weeks: listUsualWeeks(2),
			moments: [{ title: 'Moved house', weekOffset: -1, dayIndex: 6 }],
		});
		await renderApp(context, { url: LATEST_URL });

		await pressButton(/Moved house/);

		expect(screen).toHaveSegments(['moment', '[momentId]']);
	});

	it('opens the share sheet', async () => {
		await renderReport(listUsualWeeks(2));

		await pressButton('Share');

		expect(screen).toHavePathname('/share/2026-W53');
	});
});

describe('late check-in offer', () => {
	it('names the unanswered areas', async () => {
		await renderAnsweredReport({ work: 4, family: 'not_applicable' });

		expect(screen.getByText('Money and Learning can still be answered.')).toBeOnTheScreen();
	});

	it('opens the check-in of that week', async () => {
		await renderAnsweredReport({ work: 4 });

		await pressButton(CHECK_IN_OFFER);

		expect(screen).toHavePathnameWithParams('/check-in?weekId=2026-W53');
	});

	it('is absent once every area is answered', async () => {
		await renderAnsweredReport({ work: 4, family: 4, money: 4, learning: 4 });

		expect(screen.queryByText(CHECK_IN_OFFER)).toBeNull();
	});

	it('is absent from an earlier version', async () => {
		await renderReport(listUsualWeeks(3), '/report/2026-W52');

		expect(getSection('Missing').getAllByText('Not answered')).toHaveLength(4);
		expect(screen.queryByText(CHECK_IN_OFFER)).toBeNull();
	});
});

describe('report states', () => {
	it('shows a skeleton while the database is slow', async () => {
		const context = await createOnboardedContext({ weeks: [USUAL_WEEK] });
		context.setStorageMode('slow');

		await renderApp(context, { url: LATEST_URL });

		expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
	});

	it('loads on a retry after a failed read', async () => {
		const context = await createOnboardedContext({ weeks: [USUAL_WEEK] });
		context.setStorageMode('failing');
		await renderApp(context, { url: LATEST_URL });
		context.setStorageMode('working');

		await pressButton('Try again');

		expect(screen.getByText(/^Your first version records/)).toBeOnTheScreen();
	});

	it('shows neither content nor actions for a locked version', async () => {
		await renderReport(listUsualWeeks(8), LOCKED_URL);

		expect(screen.getByText('This version is locked')).toBeOnTheScreen();
		expect(screen.queryByText('Steps')).toBeNull();
		expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
	});

	it('shows a locked version after a purchase', async () => {
		await renderReport(listUsualWeeks(8), LOCKED_URL);

		await pressButton('See plans');
		await pressButton('Purchase');

		expect(screen.getByText('Nov 30 – Dec 6 · compared with v3')).toBeOnTheScreen();
	});

	it.each(['2020-W01', '2027-W01', 'invalid'])('reports %s as unknown', async (weekId) => {
		await renderReport([USUAL_WEEK], `/report/${weekId}`);

		expect(screen.getByText('This version does not exist')).toBeOnTheScreen();
	});
});
