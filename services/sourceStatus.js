import { getSourceStatus } from '@/db/sourceStatus';

export function getHealthSourceStatus({ database }) {
	return database.runQueries(getSourceStatus);
}
