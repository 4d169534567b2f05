import { screen } from 'expo-router/testing-library';

import { seedClosedAnswers } from '@/dev/scenarios/seedData';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks, USUAL_WEEK } from '@/test/usualWeeks';

const ACTIVE_WEEK = {
	sleep: 420,
	steps: [8000, 8000, null, 8000, 8000, 8000, 8000],
	workouts: [30, 30, 45, 45],
};
const WEEKS = [...listUsualWeeks(7), ACTIVE_WEEK];

async function renderRoute(url, weeks = WEEKS) {
	const context = await createOnboardedContext({ weeks });
	await renderApp(context, { url });
}

describe('opening a subject from a report', () => {
	it.each([
		['changed', /^Steps/, 'Why this is listed'],
		['unchanged', /^Sleep/, 'Why this is not listed as a change'],
		['missing', /^Mindfulness/, 'Why this is missing'],
	])('explains a subject that is %s', async (state, rowName, expectedTitle) => {
		await renderRoute('/report/2026-W53');

		await pressButton(rowName);

		expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
	});

	it('reaches workout time through Workouts', async () => {
		await renderRoute('/report/2026-W53');

		await pressButton(/^Workouts/);
		await selectOption('Workout time');

		expect(screen.getByText('2h 30m in total')).toBeOnTheScreen();
	});
});

describe('detail of a metric', () => {
	beforeEach(() => renderRoute('/report/2026-W53/steps'));

	it('shows the value and the days recorded', () => {
		expect(screen.getByText('8,000 a day')).toBeOnTheScreen();
		expect(screen.getByText('Dec 28 – Jan 3 · 6 of 7 days recorded')).toBeOnTheScreen();
	});

	it('marks a missing day in the daily chart', () => {
		expect(
			screen.getByRole('img', { name: /Tuesday: 8,000\. Wednesday: no data\./ }),
		).toBeOnTheScreen();
	});

	it('charts the baseline weeks against the usual range', () => {
		expect(screen.getByRole('img', { name: /Usual range: 5,100 to 6,900/ })).toBeOnTheScreen();
	});
});

describe('detail of a missing metric', () => {
	async function renderAfterLapse(url) {
		const context = await createOnboardedContext({ weeks: [USUAL_WEEK, {}, USUAL_WEEK] });
		context.healthSource.setMode('lapsed');
		context.clock.advanceDays(7);
		await renderApp(context, { url });
	}

	it('names a lapsed source', async () => {
		await renderAfterLapse('/report/2027-W01/steps');

		expect(screen.getByText(/^Health data is not connected/)).toBeOnTheScreen();
	});

	it('offers to reconnect a lapsed source', async () => {
		await renderAfterLapse('/report/2027-W01/steps');

		await pressButton('Connect health data');

		expect(screen).toHavePathname('/permission');
	});

	it('does not attribute an earlier gap to the lapse', async () => {
		await renderAfterLapse('/report/2026-W52/steps');

		expect(screen.getByText(/^No record of steps was found/)).toBeOnTheScreen();
	});

	it('charts the recorded days of a week with too few', async () => {
		await renderRoute('/report/2026-W53/steps', [USUAL_WEEK, { steps: [5000, 7000] }]);

		expect(screen.getByText('Too few days')).toBeOnTheScreen();
		expect(screen.getByRole('img', { name: /^Monday: 5,000/ })).toBeOnTheScreen();
	});
});

describe('detail of an area', () => {
	it('lists the recent answers, newest first', async () => {
		const context = await createOnboardedContext();
		await seedClosedAnswers(context, 3);

		await renderApp(context, { url: '/report/2026-W53/learning' });

		const labels = screen.getAllByLabelText(/^Version/).map(({ props }) => props['aria-label']);
		expect(labels).toEqual([
			'Version 3, Dec 28 – Jan 3: Plenty',
			'Version 2, Dec 21 – 27: Some',
			'Version 1, Dec 14 – 20: A little',
		]);
	});
});

describe('deep links to a subject', () => {
	it.each(['weight', 'constructor'])(
		'leads from the unknown subject %s to the report',
		async (subject) => {
			await renderRoute(`/report/2026-W53/${subject}`);

			await pressButton('Open the report');

			expect(screen).toHavePathname('/report/2026-W53');
		},
	);

	it('shows no value of a locked version', async () => {
		await renderRoute('/report/2026-W49/steps');

		expect(screen.getByText('This version is locked')).toBeOnTheScreen();
		expect(screen.queryByText(/6,000/)).toBeNull();
	});
});
