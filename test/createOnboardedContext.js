import { seedGoals, seedHealthData, seedMoments, seedNotes } from '@/dev/scenarios/seedData';
import { BACKFILL_WEEK_COUNT } from '@/services/sync/planHealthRead';
import { createFaultyContext } from '@/test/createFaultyContext';
import { createHealthHistory } from '@/test/createHealthHistory';
import { markOnboarded } from '@/test/markOnboarded';

/**
 * Creates the context of an onboarded install, for `renderApp` and for services.
 *
 * With `weeks` (see `createHealthHistory`), health data is connected and synchronized. `goals`,
 * `moments` and `notes` go to their seed functions. `plan` is the store account's subscription.
 */
export async function createOnboardedContext({
	now,
	weeks = [],
	lastWeekId,
	goals = [],
	moments = [],
	notes = [],
	plan = null,
} = {}) {
	const context = createFaultyContext({ now, history: createHealthHistory(weeks, lastWeekId) });
	if (weeks.length > 0) {
		await seedHealthData(context, Math.max(BACKFILL_WEEK_COUNT, weeks.length));
	}
	await seedGoals(context, goals);
	await seedMoments(context, moments);
	await seedNotes(context, notes);
	context.billing.setPlan(plan);
	await markOnboarded(context);
	return context;
}
