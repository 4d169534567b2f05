import { screen, within } from 'expo-router/testing-library';

import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { createServiceContext } from '@/services/serviceContext';
import { connectHealthSource } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { markOnboarded } from '@/test/markOnboarded';

export const USUAL_WEEK = { steps: 6000, sleep: 420, workouts: [30, null, 45] };

export function listUsualWeeks(weekCount) {
	return Array(weekCount).fill(USUAL_WEEK);
}

/**
 * Creates an onboarded install. With `weeks` (see `createHealthHistory`), health data is connected.
 * `context` is for seeding through services, and `storage.setMode` injects database faults.
 */
export async function createInstall({ weeks = [], isPaid = false, now } = {}) {
	const testDependencies = createTestDependencies({ now, history: createHealthHistory(weeks) });
	const storage = createFaultyStorage(testDependencies);
	const dependencies = { ...testDependencies, sqlite: storage.sqlite };
	const context = createServiceContext(dependencies);
	if (weeks.length > 0) await connectHealthSource(context);
	if (isPaid) dependencies.billing.setPlan('yearly');
	await markOnboarded(dependencies);
	return { dependencies, context, storage };
}

/** Returns the queries of one list of a report, such as "Missing". */
export function getSection(title) {
	return within(screen.getByTestId(`section-${title}`));
}
