import { fireEvent, screen } from 'expo-router/testing-library';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { INJECTED_ERROR, interceptStatements } from '@/test/faultInjection';
import { pressButton, pressElement } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';
import { listUsualWeeks, USUAL_WEEK } from '@/test/usualWeeks';

const CHANGED_WEEK = { ...USUAL_WEEK, steps: 8000, sleep: 340 };

/** `options` are those of `createOnboardedContext`, by default with twelve quiet weeks. */
async function renderChangelog(options) {
	const context = await createOnboardedContext({ weeks: listUsualWeeks(12), ...options });
	await renderApp(context);
	return context;
}

/** Renders 14 versions, and then awaits `onPageQuery()` in each further load of a page. */
async function renderWithPageInterceptor(onPageQuery) {
	const context = await createOnboardedContext({ weeks: listUsualWeeks(14) });
	const connection = await context.sqlite.openConnection();
	jest.spyOn(context.sqlite, 'openConnection').mockResolvedValue(connection);
	await renderApp(context);
	// A page reads `notes`, and a sync does not.
	interceptStatements(connection, async (sql) => {
		if (sql.includes('FROM notes')) await onPageQuery();
	});
}

function getRow(versionNumber) {
	return screen.getByLabelText(new RegExp(`^Version ${versionNumber},`));
}

/** Without layout events the list mounts only its first page, so this reads its `data`. */
function countLoadedVersions() {
	return screen.getByTestId('changelog-list').props.data.length;
}

async function fireListEvent(eventName) {
	fireEvent(screen.getByTestId('changelog-list'), eventName);
	await flushUpdates();
}

describe('Changelog rows', () => {
	it('explains when the first version appears', async () => {
		await renderChangelog({ weeks: [] });

		expect(
			screen.getByText('Your first version appears after health data or one check-in.'),
		).toBeOnTheScreen();
	});

	it('marks the first version as in progress until its week closes', async () => {
		const context = await createOnboardedContext();
		await seedOpenAnswers(context, { work: 4 });

		await renderApp(context);

		expect(getRow(1)).toHaveTextContent(/In progress/);
	});

	it('has the version, dates, summary and change counts in its accessible name', async () => {
		await renderChangelog({ weeks: [...listUsualWeeks(11), CHANGED_WEEK] });

		expect(getRow(12)).toHaveAccessibleName(
			'Version 12, Dec 28 – Jan 3. You walked 2,000 more steps a day on average, and 1 other thing changed. 1 increased. 1 decreased.',
		);
	});

	it('shows the fixed summary of a quiet week', async () => {
		await renderChangelog();

		expect(getRow(12)).toHaveTextContent(/Nothing notable changed this week\./);
	});

	it('says that a week has no data', async () => {
		await renderChangelog({ weeks: [...listUsualWeeks(11), {}] });

		expect(getRow(12)).toHaveTextContent(/No data was recorded\./);
	});

	it('shows a note on its row', async () => {
		await renderChangelog({ notes: [{ text: 'A week by the sea', weekOffset: -2 }] });

		expect(getRow(11)).toContainElement(screen.getByText('A week by the sea'));
	});

	it('shows a moment on its row', async () => {
		await renderChangelog({ moments: [{ title: 'New job', weekOffset: -3, dayIndex: 6 }] });

		expect(getRow(10)).toContainElement(screen.getByText('New job'));
	});

	it('opens the report of a row', async () => {
		await renderChangelog();

		await pressElement(getRow(9));

		expect(screen).toHavePathname('/report/2026-W50');
	});

	it('shows no text after the dates of a locked row', async () => {
		await renderChangelog();

		expect(getRow(8)).toHaveTextContent(/^v8Nov 30 – Dec 6\W*$/);
	});

	it('opens the Paywall from a locked row, with its report as the next route', async () => {
		await renderChangelog();

		await pressElement(getRow(8));

		expect(screen).toHavePathname('/paywall');
		expect(screen).toHaveSearchParams({ feature: 'history', next: '/report/2026-W49' });
	});
});

describe('Changelog loading', () => {
	it('loads one page at a time', async () => {
		await renderChangelog({ weeks: listUsualWeeks(30) });

		await fireListEvent('endReached');

		expect(countLoadedVersions()).toBe(24);
	});

	it('loads a page that was requested during a refetch', async () => {
		let resumeQueries;
		const resumption = new Promise((resolve) => (resumeQueries = resolve));
		await renderWithPageInterceptor(() => resumption);
		await fireListEvent('refresh');
		await fireListEvent('endReached');
		expect(countLoadedVersions()).toBe(12);

		resumeQueries();
		await flushUpdates();

		expect(countLoadedVersions()).toBe(14);
	});

	it('offers no older versions after the last page', async () => {
		await renderChangelog({ weeks: listUsualWeeks(14) });

		await pressButton('Show older versions');

		expect(screen.queryByText('Show older versions')).toBeNull();
	});

	it('recovers from a failed first page', async () => {
		const context = await createOnboardedContext({ weeks: listUsualWeeks(12) });
		context.setStorageMode('failing');
		await renderApp(context);
		context.setStorageMode('working');

		await pressButton('Try again');

		expect(getRow(12)).toBeOnTheScreen();
	});

	it('recovers from a failed later page', async () => {
		const context = await renderChangelog({ weeks: listUsualWeeks(14) });
		context.setStorageMode('failing');
		await fireListEvent('endReached');
		context.setStorageMode('working');

		await pressButton(/Older versions did not load/);

		expect(countLoadedVersions()).toBe(14);
	});
});

describe('pull to refresh', () => {
	it('shows revised health data', async () => {
		const { healthSource } = await renderChangelog();
		healthSource.setHistory(createHealthHistory([...listUsualWeeks(11), CHANGED_WEEK]));

		await fireListEvent('refresh');

		expect(getRow(12)).toHaveTextContent(/1 increased/);
	});

	it('reports a failed health read', async () => {
		const { healthSource } = await renderChangelog();
		healthSource.setMode('failing');

		await fireListEvent('refresh');

		expect(screen.getByText('Health data could not be read')).toBeOnTheScreen();
	});

	it('reports a failed sync of the database', async () => {
		const context = await renderChangelog();
		context.setStorageMode('failing');

		await fireListEvent('refresh');

		expect(screen.getByText('Your versions could not be refreshed')).toBeOnTheScreen();
	});

	it('keeps the rows under a warning when their refetch fails', async () => {
		await renderWithPageInterceptor(() => Promise.reject(INJECTED_ERROR));

		await fireListEvent('refresh');

		expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
		expect(getRow(12)).toBeOnTheScreen();
	});
});
