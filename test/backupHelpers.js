import { generateHistory } from '@/dev/fakes/generateHistory';
import { seedFullHistory } from '@/dev/scenarios/scenarios';
import { shareBackupFile } from '@/services/backup/exportFiles';
import { createTestContext } from '@/test/createTestContext';
import { TEST_NOW } from '@/test/createTestDependencies';

/** Creates a service context with `weekCount` versions, and with goals, moments and notes. */
export async function createSeededContext(weekCount = 12) {
	const history = generateHistory({
		anchorDate: TEST_NOW,
		pastWeekCount: weekCount,
		futureWeekCount: 2,
	});
	const context = createTestContext({ history });
	await seedFullHistory(context, weekCount);
	return context;
}

export async function createBackupText(context) {
	await shareBackupFile(context);
	return context.files.getGeneratedFiles()[0].text;
}
