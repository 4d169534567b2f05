import { seedHealthData, seedMoments, seedNotes } from '@/dev/scenarios/seedData';
import { createServiceContext } from '@/services/serviceContext';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestDependencies } from '@/test/createTestDependencies';
import { markOnboarded } from '@/test/markOnboarded';

export const OFFLINE_MESSAGE = "Can't reach the store, try again when online";

/** Creates an onboarded install with `weeks` of health data, whose store account holds `plan`. */
export async function createInstall({ weeks, plan = null, moments = [], notes = [] }) {
	const dependencies = createTestDependencies({ history: createHealthHistory(weeks) });
	const context = createServiceContext(dependencies);
	await seedHealthData(context, Math.max(12, weeks.length));
	await seedMoments(context, moments);
	await seedNotes(context, notes);
	await markOnboarded(dependencies);
	dependencies.billing.setPlan(plan);
	return dependencies;
}
