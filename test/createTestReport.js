import { createComparison } from '@/lib/comparison/comparison';
import { createReport } from '@/lib/report';
import { offsetWeekId } from '@/lib/weeks';
import { createWeeklyHistory, LAST_WEEK_ID } from '@/test/createWeeklyHistory';

/** Creates the report of the last entries, in the shape that the `getReport` service returns. */
export function createTestReport(entriesBySubject, { versionNumber = 12, ...overrides } = {}) {
	const history = createWeeklyHistory(entriesBySubject);
	return {
		...createReport(history, { weekId: LAST_WEEK_ID, versionNumber }),
		versionNumber,
		precedingItems: [],
		isSourceDisconnected: false,
		...overrides,
	};
}

/** Compares the last two entries of each subject, as versions 2 and 9. */
export function createTestComparison(entriesBySubject) {
	const versions = [
		{ weekId: offsetWeekId(LAST_WEEK_ID, -1), versionNumber: 2 },
		{ weekId: LAST_WEEK_ID, versionNumber: 9 },
	];
	const records = Object.values(createWeeklyHistory(entriesBySubject))
		.flat()
		.filter(({ weekId }) => weekId >= versions[0].weekId);
	return createComparison(records, versions);
}
