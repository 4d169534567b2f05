import { createDatabase } from '@/db/database';

/**
 * Creates the first argument of every service: the dependencies, the database, and
 * `syncState`, through which overlapping synchronizations share one run.
 */
export function createServiceContext(dependencies) {
	return {
		...dependencies,
		database: createDatabase(dependencies.sqlite),
		syncState: { activeRun: null, cancellationCount: 0 },
	};
}
