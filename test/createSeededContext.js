import { generateHistory } from '@/dev/fakes/generateHistory';
import { seedFullHistory } from '@/dev/scenarios/scenarios';
import { createFaultyContext } from '@/test/createFaultyContext';
import { TEST_NOW } from '@/test/createTestDependencies';

/** Creates a context with `weekCount` generated versions, and with rows in every table. */
export async function createSeededContext(weekCount = 12) {
	const history = generateHistory({
		anchorDate: TEST_NOW,
		pastWeekCount: weekCount,
		futureWeekCount: 2,
	});
	const context = createFaultyContext({ history });
	await seedFullHistory(context, weekCount);
	return context;
}
