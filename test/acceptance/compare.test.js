import { screen } from 'expo-router/testing-library';

import { seedClosedAnswers } from '@/dev/scenarios/seedData';
import { offsetWeekId } from '@/lib/weeks';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { getSection } from '@/test/getSection';
import { enterText, pressButton, pressElement, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks, USUAL_WEEK } from '@/test/usualWeeks';

/** Version 1 is 2026-W44, and version 10 is 2026-W53. */
const TEN_WEEKS = [...listUsualWeeks(8), { steps: 9000, sleep: 330, mindful: 10 }, USUAL_WEEK];

async function renderRoute(url, options) {
	const context = await createOnboardedContext({ weeks: TEN_WEEKS, plan: 'yearly', ...options });
	await renderApp(context, { url });
}

async function selectVersion(fieldLabel, versionNumber) {
	await pressButton(new RegExp(`^${fieldLabel}: version`));
	await selectOption(new RegExp(`^Version ${versionNumber},`));
}

describe('acceptance check 10: compare two versions', () => {
	beforeEach(async () => {
		await renderRoute('/report/2026-W53');
		await pressButton('Compare');
		await selectVersion('Compare', 2);
		await selectVersion('With', 9);
	});

	it('lists the differences with the kinds of a weekly report', () => {
		for (const name of [
			/^Mindfulness, added/,
			/^Workouts, removed/,
			/^Steps, increased/,
			/^Sleep, decreased/,
		]) {
			expect(screen.getByLabelText(name)).toBeOnTheScreen();
		}
	});

	it('shows both values and no baseline', () => {
		expect(screen.getByLabelText('In v2: 6,000')).toBeOnTheScreen();
		expect(screen.getByLabelText('In v9: 9,000')).toBeOnTheScreen();
		expect(screen.queryByText(/baseline/i)).toBeNull();
	});
});

describe('comparing from a report', () => {
	it.each([
		['2026-W50', 'From v6 to v7 · 1 week apart'],
		['2026-W44', 'From v1 to v10 · 9 weeks apart'],
	])('presets the versions from the report of %s', async (weekId, expectedInterval) => {
		await renderRoute(`/report/${weekId}`);

		await pressButton('Compare');

		expect(screen.getByText(expectedInterval)).toBeOnTheScreen();
	});

	it('continues through the Paywall on the free tier', async () => {
		await renderRoute('/report/2026-W52', { plan: null });

		await pressButton('Compare');
		await pressButton('Purchase');

		expect(screen.getByText('From v8 to v9 · 1 week apart')).toBeOnTheScreen();
	});
});

describe('deep links to Compare', () => {
	it('takes the older version as previous, whichever picker holds it', async () => {
		await renderRoute('/compare?from=2026-W52&to=2026-W45');

		expect(screen.getByText('50% above v2')).toBeOnTheScreen();
	});

	it('asks for two different versions', async () => {
		await renderRoute('/compare?from=2026-W50&to=2026-W50');

		expect(screen.getByText('Choose two different versions')).toBeOnTheScreen();
	});

	it('does not compare different sleep bases', async () => {
		await renderRoute('/compare', { weeks: [{ sleep: 400 }, { inBed: 520 }] });

		expect(
			getSection('No notable change').getByText(
				'Not compared: v1 measured time asleep, and v2 measured time in bed.',
			),
		).toBeOnTheScreen();
	});

	it('needs two versions', async () => {
		await renderRoute('/compare?from=2026-W53', { weeks: [USUAL_WEEK] });

		expect(screen.getByText('Comparing takes two versions')).toBeOnTheScreen();
	});

	it('stays locked on the free tier', async () => {
		await renderRoute('/compare?from=2026-W52&to=2026-W53', { plan: null });

		expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
		expect(screen.queryByText('Steps')).toBeNull();
	});

	it('shows the linked versions after a purchase', async () => {
		await renderRoute('/compare?from=2026-W45&to=2026-W52', { plan: null });

		await pressButton('See plans');
		await pressButton('Purchase');

		expect(screen.getByText('From v2 to v9 · 7 weeks apart')).toBeOnTheScreen();
	});

	it.each(['from=invalid', 'to=2027-W01'])('leads from %s to the latest two', async (query) => {
		await renderRoute(`/compare?${query}`);

		await pressButton('Compare the latest two');

		expect(screen.getByText('From v9 to v10 · 1 week apart')).toBeOnTheScreen();
	});
});

describe('version picker with 500 versions', () => {
	beforeEach(async () => {
		const context = await createOnboardedContext({ plan: 'yearly' });
		await seedClosedAnswers(context, 500);
		await renderApp(context, { url: `/compare?from=${offsetWeekId('2026-W53', -300)}` });
		await pressButton(/^Compare: version 200/);
	});

	it('renders only the rows around the selection', () => {
		expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Version 200,/);
		expect(screen.getAllByRole('radio').length).toBeLessThan(50);
	});

	it('finds a version by its number', async () => {
		await enterText('Search versions', 'v7');

		await pressElement(screen.getByRole('radio'));

		expect(screen.getByText('From v7 to v500 · 493 weeks apart')).toBeOnTheScreen();
	});
});
