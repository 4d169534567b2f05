import { parseISO } from 'date-fns/parseISO';
import { linearRegression, mean } from 'simple-statistics';

import { listSamples } from '@/db/metricSamples';
import { listReports } from '@/db/reports';
import { generateHistory } from '@/dev/fakes/generateHistory';
import { getWeekId, getWeekOffset } from '@/lib/weeks';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createTestContext } from '@/test/createTestContext';
import { TEST_NOW } from '@/test/createTestDependencies';

/** Connects twelve weeks into the history, and synchronizes at its end. */
async function synchronizeHistory({
	anchorDate = TEST_NOW,
	pastWeekCount = 12,
	futureWeekCount = 0,
}) {
	const history = generateHistory({ anchorDate, pastWeekCount, futureWeekCount });
	const context = createTestContext({ now: anchorDate, history, isPaid: true });
	context.clock.advanceDays(7 * (12 - pastWeekCount));
	await connectHealthSource(context);
	context.clock.advanceDays(7 * (pastWeekCount - 12 + futureWeekCount));
	await syncHealthData(context);
	return context;
}

function listAllRows(context, listRows) {
	return context.database.runQueries((connection) => listRows(connection, '2000-W01', '2100-W01'));
}

/** Returns the reports, newest first. */
async function generateReports(options = {}) {
	return (await listAllRows(await synchronizeHistory(options), listReports)).reverse();
}

function listKinds(reports) {
	return [...new Set(reports.flatMap(({ items }) => items.map(({ kind }) => kind)))].sort();
}

const METRIC_KINDS = ['added', 'decreased', 'increased', 'missing', 'removed'];

describe('generateHistory', () => {
	it('gives the latest week more steps that stand out, and less sleep', async () => {
		const [{ items }] = await generateReports();

		expect(items.map((item) => ({ ...item, deltaPct: Math.round(item.deltaPct) }))).toMatchObject([
			{ subject: 'sleep_minutes', deltaPct: -17 },
			{ subject: 'steps', deltaPct: 30, isSignificant: true },
		]);
	});

	it('leaves one day of the latest week without steps', async () => {
		const samples = await listAllRows(await synchronizeHistory({}), listSamples);

		expect(samples).toContainEqual(
			expect.objectContaining({ weekId: '2026-W53', metric: 'steps', daysCovered: 6 }),
		);
	});

	it('precedes the latest week with a quiet week, an addition and a removal', async () => {
		const reports = await generateReports();

		expect(reports.slice(1, 4)).toMatchObject([
			{ isQuiet: true, items: [] },
			{ items: [{ kind: 'added', previous: 0 }] },
			{ items: [{ kind: 'removed' }] },
		]);
	});

	it('has every kind of metric change in twelve weeks', async () => {
		expect(listKinds(await generateReports())).toEqual(METRIC_KINDS);
	});

	it('has one week without data', async () => {
		const reports = await generateReports();

		expect(reports.filter(({ hasData }) => !hasData)).toHaveLength(1);
	});

	it('mixes quiet weeks and every kind of change in the next eight weeks', async () => {
		const futureReports = (await generateReports({ futureWeekCount: 8 })).slice(0, 8);

		expect(listKinds(futureReports)).toEqual(METRIC_KINDS);
		expect(futureReports.filter(({ isQuiet }) => isQuiet).length).toBeGreaterThanOrEqual(2);
	});

	it.each(['2026-04-13T00:05', '2026-11-08T23:55'])(
		'gives the same reports on %s',
		async (time) => {
			const listContents = (reports) => reports.map(({ summary, items }) => ({ summary, items }));

			const reports = await generateReports({ anchorDate: parseISO(time) });

			expect(listContents(reports)).toEqual(listContents(await generateReports()));
		},
	);

	it('gives other values for another seed', () => {
		const options = { anchorDate: TEST_NOW, pastWeekCount: 1 };

		expect(generateHistory({ ...options, seed: 2 })).not.toEqual(generateHistory(options));
	});

	describe('over 104 weeks', () => {
		let samples;

		beforeAll(async () => {
			samples = await listAllRows(await synchronizeHistory({ pastWeekCount: 104 }), listSamples);
		});

		/** Returns `[weekOffset, value]` for each week of the inclusive range that has a value. */
		function listPoints(metric, firstOffset, lastOffset) {
			return samples
				.filter((sample) => sample.metric === metric && sample.value !== null)
				.map(({ weekId, value }) => [getWeekOffset(getWeekId(TEST_NOW), weekId), value])
				.filter(([weekOffset]) => weekOffset >= firstOffset && weekOffset <= lastOffset);
		}

		function computeMeanValue(points) {
			return mean(points.map(([, value]) => value));
		}

		function computeFittedChange(metric) {
			const points = listPoints(metric, -104, -1);
			return (linearRegression(points).m * 103) / computeMeanValue(points);
		}

		it('has rising steps', () => {
			expect(computeFittedChange('steps')).toBeGreaterThan(0.2);
		});

		it('has flat sleep', () => {
			expect(Math.abs(computeFittedChange('sleep_minutes'))).toBeLessThan(0.05);
		});

		it('has falling workouts', () => {
			expect(computeFittedChange('workout_count')).toBeLessThan(-0.2);
		});

		it('has at least 15% more steps from nine weeks ago', () => {
			const meanBefore = computeMeanValue(listPoints('steps', -13, -10));
			const meanAfter = computeMeanValue(listPoints('steps', -9, -6));

			expect(meanAfter / meanBefore).toBeGreaterThan(1.15);
		});
	});

	it('gives 520 versions for 520 weeks', async () => {
		expect(await generateReports({ pastWeekCount: 520 })).toHaveLength(520);
	});
});
