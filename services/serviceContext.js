import { createDatabase } from '@/db/database';
import { createTaskQueue } from '@/lib/taskQueue';

/**
 * Creates the first argument of every service: the dependencies, the database, and the state that
 * orders overlapping synchronizations and notification updates.
 */
export function createServiceContext(dependencies) {
	return {
		...dependencies,
		database: createDatabase(dependencies.sqlite),
		syncState: { activeRun: null, cancellationCount: 0 },
		enqueueNotificationTask: createTaskQueue(),
	};
}
