import { fireEvent, screen } from 'expo-router/testing-library';

import { seedMoments, seedNotes, seedOpenAnswers, seedHealthData } from '@/dev/scenarios/seedData';
import { createServiceContext } from '@/services/serviceContext';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { pressButton, pressElement } from '@/test/interactions';
import { markOnboarded } from '@/test/markOnboarded';
import { flushUpdates, renderApp } from '@/test/renderApp';

const USUAL_WEEK = { steps: 6000, sleep: 420 };
const CHANGED_WEEK = { steps: 8000, sleep: 340 };

let dependencies;
let context;

beforeEach(async () => {
	dependencies = createTestDependencies();
	context = createServiceContext(dependencies);
	await markOnboarded(dependencies);
});

function setHealthHistory(weekCount, latestWeek) {
	const weeks = [...Array(weekCount - 1).fill(USUAL_WEEK), latestWeek];
	dependencies.healthSource.setHistory(createHealthHistory(weeks));
}

function seedVersions(weekCount, latestWeek = USUAL_WEEK) {
	setHealthHistory(weekCount, latestWeek);
	return seedHealthData(context, weekCount);
}

/** Returns a spy on the multi-row queries of the app's connection. Call it before `renderApp`. */
async function spyOnRowQueries() {
	const connection = await dependencies.sqlite.openConnection();
	jest.spyOn(dependencies.sqlite, 'openConnection').mockResolvedValue(connection);
	return jest.spyOn(connection, 'getAllAsync');
}

/** Keeps a page pending at its `notes` query until the returned function is called. */
async function suspendPageQuery(rowQueries) {
	let resumeQuery;
	const resumption = new Promise((resolve) => {
		resumeQuery = resolve;
	});
	const { getAllAsync } = await context.database.runQueries((connection) => connection);
	rowQueries.mockImplementation(async (sql, parameters) => {
		if (sql.includes('FROM notes')) await resumption;
		return getAllAsync(sql, parameters);
	});
	return resumeQuery;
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
		await renderApp(dependencies);

		expect(
			screen.getByText('Your first version appears after health data or one check-in.'),
		).toBeOnTheScreen();
	});

	it('marks the first version as in progress until its week closes', async () => {
		await seedOpenAnswers(context, { work: 4 });

		await renderApp(dependencies);

		expect(getRow(1)).toHaveTextContent(/In progress/);
	});

	it('speaks the version, dates, summary and change counts', async () => {
		await seedVersions(12, CHANGED_WEEK);

		await renderApp(dependencies);

		expect(getRow(12)).toHaveAccessibleName(
			'Version 12, Dec 28 – Jan 3. You walked 2,000 more steps a day on average, and 1 other thing changed. 1 increased. 1 decreased.',
		);
	});

	it('shows the fixed summary of a quiet week', async () => {
		await seedVersions(12);

		await renderApp(dependencies);

		expect(getRow(12)).toHaveTextContent(/Nothing notable changed this week\./);
	});

	it('says that a week has no data', async () => {
		await seedVersions(12, {});

		await renderApp(dependencies);

		expect(getRow(12)).toHaveTextContent(/No data was recorded\./);
	});

	it('shows a note on its row', async () => {
		await seedVersions(12);
		await seedNotes(context, [{ text: 'A week by the sea', weekOffset: -2 }]);

		await renderApp(dependencies);

		expect(getRow(11)).toContainElement(screen.getByText('A week by the sea'));
	});

	it('shows a moment on its row', async () => {
		await seedVersions(12);
		await seedMoments(context, [{ title: 'New job', weekOffset: -3, dayIndex: 6 }]);

		await renderApp(dependencies);

		expect(getRow(10)).toContainElement(screen.getByText('New job'));
	});

	it('opens the report of a row', async () => {
		await seedVersions(12);
		await renderApp(dependencies);

		await pressElement(getRow(9));

		expect(screen).toHavePathname('/report/2026-W50');
	});

	it('shows no words after the dates of a locked row', async () => {
		await seedVersions(12);

		await renderApp(dependencies);

		expect(getRow(8)).toHaveTextContent(/^v8Nov 30 – Dec 6\W*$/);
	});

	it('opens the Paywall from a locked row, with its report as the next route', async () => {
		await seedVersions(12);
		await renderApp(dependencies);

		await pressElement(getRow(8));

		expect(screen).toHavePathname('/paywall');
		expect(screen).toHaveSearchParams({ feature: 'history', next: '/report/2026-W49' });
	});
});

describe('Changelog loading', () => {
	it('loads one page at a time', async () => {
		await seedVersions(30);
		await renderApp(dependencies);

		await fireListEvent('endReached');

		expect(countLoadedVersions()).toBe(24);
	});

	it('loads a page that was requested during a refetch', async () => {
		await seedVersions(14);
		const rowQueries = await spyOnRowQueries();
		await renderApp(dependencies);
		const resumeQuery = await suspendPageQuery(rowQueries);
		await fireListEvent('refresh');
		await fireListEvent('endReached');

		resumeQuery();
		await flushUpdates();

		expect(countLoadedVersions()).toBe(14);
	});

	it('offers no older versions after the last page', async () => {
		await seedVersions(14);
		await renderApp(dependencies);

		await pressButton('Show older versions');

		expect(screen.queryByText('Show older versions')).toBeNull();
	});

	it('recovers from a failed first page', async () => {
		await seedVersions(12);
		const rowQueries = await spyOnRowQueries();
		rowQueries.mockRejectedValue(new Error('Disk I/O error'));
		await renderApp(dependencies);
		rowQueries.mockRestore();

		await pressButton('Try again');

		expect(getRow(12)).toBeOnTheScreen();
	});

	it('recovers from a failed later page', async () => {
		await seedVersions(14);
		const rowQueries = await spyOnRowQueries();
		await renderApp(dependencies);
		rowQueries.mockRejectedValueOnce(new Error('Disk I/O error'));
		await fireListEvent('endReached');

		await pressButton(/Older versions did not load/);

		expect(countLoadedVersions()).toBe(14);
	});
});

describe('pull to refresh', () => {
	beforeEach(() => seedVersions(12));

	it('shows revised health data', async () => {
		await renderApp(dependencies);
		setHealthHistory(12, CHANGED_WEEK);

		await fireListEvent('refresh');

		expect(getRow(12)).toHaveTextContent(/1 increased/);
	});

	it('reports a failed health read', async () => {
		await renderApp(dependencies);
		dependencies.healthSource.setMode('failing');

		await fireListEvent('refresh');

		expect(screen.getByText('Health data could not be read')).toBeOnTheScreen();
	});

	it('keeps the rows under a warning when the database fails', async () => {
		const rowQueries = await spyOnRowQueries();
		await renderApp(dependencies);
		rowQueries.mockRejectedValue(new Error('Disk I/O error'));

		await fireListEvent('refresh');

		expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
		expect(getRow(12)).toBeOnTheScreen();
	});
});
