import fc from 'fast-check';

import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';

import { createConnectedContext, syncAfterWeeks } from './syncFixtures';

const RUN_OPTIONS = { numRuns: 30 };

function createDaysArbitrary(max) {
	const valueArbitrary = fc.integer({ min: 1, max });
	return fc.oneof(
		fc.constant(null),
		valueArbitrary,
		fc.array(fc.option(valueArbitrary), { maxLength: 7 }),
	);
}

const weekArbitrary = fc.record({
	steps: createDaysArbitrary(20000),
	sleep: createDaysArbitrary(600),
	inBed: createDaysArbitrary(700),
	workouts: createDaysArbitrary(120),
	mindful: createDaysArbitrary(30),
});
const weeksArbitrary = fc.array(fc.option(weekArbitrary, { nil: {} }), {
	minLength: 1,
	maxLength: 10,
});

describe('syncHealthData', () => {
	it('is independent of sample order and duplicates', async () => {
		const property = fc.asyncProperty(
			weeksArbitrary,
			fc.infiniteStream(fc.nat()),
			async (weeks, sortKeys) => {
				const context = createTestContext({ history: createHealthHistory(weeks) });
				const { readSamples } = context.healthSource;
				context.healthSource.readSamples = async (...parameters) => {
					const samples = await readSamples(...parameters);
					return [...samples, ...samples]
						.map((sample) => ({ sample, sortKey: sortKeys.next().value }))
						.sort((first, second) => first.sortKey - second.sortKey)
						.map(({ sample }) => sample);
				};
				await connectHealthSource(context);
				const expectedVersions = await listStoredVersions(await createConnectedContext(weeks));
				expect(await listStoredVersions(context)).toEqual(expectedVersions);
			},
		);
		await fc.assert(property, RUN_OPTIONS);
	});

	it('is idempotent', async () => {
		const property = fc.asyncProperty(weeksArbitrary, async (weeks) => {
			const context = await createConnectedContext(weeks);
			const expectedVersions = await listStoredVersions(context);
			await syncHealthData(context);
			expect(await listStoredVersions(context)).toEqual(expectedVersions);
		});
		await fc.assert(property, RUN_OPTIONS);
	});

	it('gives the same versions weekly as in one catch-up run', async () => {
		const property = fc.asyncProperty(weeksArbitrary, async (weeks) => {
			const weeklyContext = await createConnectedContext(weeks, 0);
			for (let index = 0; index < weeks.length; index++) await syncAfterWeeks(weeklyContext, 1);
			const catchUpContext = await createConnectedContext(weeks, 0);
			await syncAfterWeeks(catchUpContext, weeks.length);
			expect(await listStoredVersions(weeklyContext)).toEqual(
				await listStoredVersions(catchUpContext),
			);
		});
		await fc.assert(property, RUN_OPTIONS);
	});
});
