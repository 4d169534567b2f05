import { DEFAULT_SETTINGS } from '@/constants/settings';
import { reconcileNotifications } from '@/services/notifications';
import { cancelSync } from '@/services/sync/syncHealthData';
import { createTestContext } from '@/test/createTestContext';
import { rejectNextCall } from '@/test/faultInjection';

const OPTIONS = { isEnabled: true, settings: DEFAULT_SETTINGS, answeredWeekId: null };

describe('reconcileNotifications', () => {
	let context;

	beforeEach(() => {
		context = createTestContext();
	});

	it('clears the schedule when it is not enabled', async () => {
		await reconcileNotifications(context, OPTIONS);
		expect(context.notifications.getSchedule()).toHaveLength(24);

		await reconcileNotifications(context, { ...OPTIONS, isEnabled: false });

		expect(context.notifications.getSchedule()).toEqual([]);
	});

	it('schedules nothing when it is cancelled while queued', async () => {
		const run = reconcileNotifications(context, OPTIONS);

		cancelSync(context);
		await run;

		expect(context.notifications.getSchedule()).toEqual([]);
	});

	it('runs after an earlier run has failed', async () => {
		rejectNextCall(context.notifications, 'replaceSchedule');

		await Promise.allSettled([
			reconcileNotifications(context, OPTIONS),
			reconcileNotifications(context, OPTIONS),
		]);

		expect(context.notifications.getSchedule()).toHaveLength(24);
	});
});
