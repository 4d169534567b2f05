import { parseISO } from 'date-fns/parseISO';

import { listSamples } from '@/db/metricSamples';
import { listReports } from '@/db/reports';
import { listWeekDates, listWeekIds } from '@/lib/weeks';
import { getHealthSourceStatus } from '@/services/sourceStatus';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createTestContext } from '@/test/createTestContext';
import { ADAPTER_FIXTURES, createAndroidSource, createInterval } from './testSources';

let context;

function setTime(timestamp) {
	context.clock.setNow(parseISO(timestamp));
	jest.setSystemTime(parseISO(timestamp));
}

function connectAt(timestamp, healthSource) {
	context = { ...createTestContext(), healthSource };
	setTime(timestamp);
	return connectHealthSource(context);
}

function syncAt(timestamp) {
	setTime(timestamp);
	return syncHealthData(context);
}

/** Lists the stored samples of `metric` that cover at least one day. */
async function listCoveredSamples(metric) {
	const samples = await context.database.runQueries((connection) =>
		listSamples(connection, '2025-W01', '2027-W52'),
	);
	return samples.filter((sample) => sample.metric === metric && sample.daysCovered > 0);
}

async function listChangeItems(weekId) {
	const [report] = await context.database.runQueries((connection) =>
		listReports(connection, weekId, weekId),
	);
	return report.items;
}

function createSteps(date, count, startTime = '09:00', endTime = '10:00') {
	return { ...createInterval(date, startTime, endTime), count };
}

beforeEach(() => {
	jest.useFakeTimers();
});

describe.each(ADAPTER_FIXTURES)('synchronization with %s', (_name, createFixture) => {
	it('does not prorate a record that spans the current day', async () => {
		const steps = [{ start: '2026-06-10T00:00', end: '2026-06-11T00:00', count: 8000 }];

		await connectAt('2026-06-10T12:00', createFixture({ steps }).source);

		expect(await listCoveredSamples('steps')).toMatchObject([
			{ dailyValues: [null, null, 8000, null, null, null, null] },
		]);
	});

	// Daylight saving time ends in these weeks in Berlin, Los Angeles and Auckland.
	it.each([
		['2026-W43', '2026-10-27T12:00'],
		['2026-W44', '2026-11-03T12:00'],
		['2026-W14', '2026-04-07T12:00'],
	])('keeps seven days in %s, which has a 25-hour day', async (weekId, connectTime) => {
		const steps = listWeekDates(weekId).map((date) => createSteps(date, 1000, '23:30', '23:40'));

		await connectAt(connectTime, createFixture({ steps }).source);

		expect(await listCoveredSamples('steps')).toMatchObject([
			{ weekId, daysCovered: 7, value: 1000 },
		]);
	});

	// A Jest process has one time zone, so the sample moves instead: 2026-06-10T01:00Z is 03:00 in
	// Berlin, and 21:00 on the day before in New York.
	it('counts a day once after travel moves it to another date', async () => {
		const fixture = createFixture({ steps: [createSteps('2026-06-10', 1000, '03:00', '03:10')] });
		await connectAt('2026-06-10T12:00', fixture.source);

		fixture.setRecords({ steps: [createSteps('2026-06-09', 1000, '21:00', '21:10')] });
		await syncAt('2026-06-11T12:00');

		expect(await listCoveredSamples('steps')).toMatchObject([
			{ daysCovered: 1, dailyValues: [null, 1000, null, null, null, null, null] },
		]);
	});

	it('assigns a night with stages on both sides of midnight to its last date', async () => {
		const sleep = [
			createInterval('2026-06-07', '22:30', '23:45'),
			{ start: '2026-06-07T23:45', end: '2026-06-08T06:30' },
		];

		await connectAt('2026-06-08T12:00', createFixture({ sleep }).source);

		expect(await listCoveredSamples('sleep_minutes')).toMatchObject([
			{ weekId: '2026-W24', dailyValues: [480, null, null, null, null, null, null] },
		]);
	});

	describe('after a late correction of Sunday', () => {
		const earlierNights = [...listWeekDates('2026-W22'), '2026-06-05', '2026-06-06'].map((date) =>
			createInterval(date, '00:00', '08:00'),
		);
		let itemsBeforeCorrection;

		function createRecords(wakeTime) {
			return { sleep: [...earlierNights, createInterval('2026-06-07', '00:00', wakeTime)] };
		}

		beforeEach(async () => {
			const fixture = createFixture(createRecords('04:00'));
			await connectAt('2026-06-08T08:00', fixture.source);
			itemsBeforeCorrection = await listChangeItems('2026-W23');
			fixture.setRecords(createRecords('07:00'));
			await syncAt('2026-06-08T11:00');
		});

		it('stores the corrected night', async () => {
			const sample = (await listCoveredSamples('sleep_minutes')).at(-1);

			expect(sample.dailyValues.at(-1)).toBe(420);
		});

		it('regenerates the report', async () => {
			expect(itemsBeforeCorrection).toMatchObject([{ kind: 'decreased' }]);
			expect(await listChangeItems('2026-W23')).toEqual([]);
		});
	});

	it('keeps the stored value and the connection when the store rejects a read', async () => {
		const steps = listWeekDates('2026-W23').map((date) => createSteps(date, 6000));
		const fixture = createFixture({ steps });
		await connectAt('2026-06-07T20:00', fixture.source);

		fixture.failReads();
		await syncAt('2026-06-08T08:00');

		expect(await listCoveredSamples('steps')).toMatchObject([{ value: 6000 }]);
		expect(await getHealthSourceStatus(context)).toMatchObject({ state: 'connected' });
	});

	it.each([
		['2025-12-29', '2026-W01'],
		['2027-01-03', '2026-W53'],
		['2027-01-04', '2027-W01'],
	])('stores %s in ISO week %s', async (date, weekId) => {
		await connectAt(`${date}T12:00`, createFixture({ steps: [createSteps(date, 1000)] }).source);

		expect(await listCoveredSamples('steps')).toMatchObject([{ weekId }]);
	});
});

describe.each([
	['are empty', false],
	['are rejected', true],
])('backfill when reads before the history limit %s', (_description, rejectsBeforeHistoryLimit) => {
	function runBackfill() {
		const dates = listWeekIds('2026-W10', '2026-W23').flatMap(listWeekDates);
		const source = createAndroidSource({
			records: {
				steps: dates.map((date) => createSteps(date, 6000, '07:00', '13:00')),
				workouts: dates.map((date) => createInterval(date, '18:00', '18:30')),
			},
			historyLimit: parseISO('2026-05-14T12:00'),
			rejectsBeforeHistoryLimit,
		});
		return connectAt('2026-06-13T12:00', source);
	}

	it('stores the days after the limit', async () => {
		expect(await runBackfill()).toBe('has_data');

		const [firstSample] = await listCoveredSamples('steps');
		expect(firstSample).toMatchObject({ weekId: '2026-W20', daysCovered: 3, value: 6000 });
	});

	it('reports no increase against the partial first week', async () => {
		await runBackfill();

		expect(await listChangeItems('2026-W21')).toEqual([]);
	});
});
