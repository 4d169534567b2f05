import { DEFAULT_SETTINGS } from '@/constants/settings';
import { reconcileNotifications } from '@/services/notifications';
import { cancelSync } from '@/services/sync/syncHealthData';
import { createTestContext } from '@/test/createTestContext';

const OPTIONS = { isEnabled: true, settings: DEFAULT_SETTINGS, answeredWeekId: null };

describe('reconcileNotifications', () => {
	let context;

	beforeEach(() => {
		context = createTestContext();
	});

	it('clears the schedule when it is not enabled', async () => {
		await reconcileNotifications(context, OPTIONS);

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
		jest
			.spyOn(context.notifications, 'replaceSchedule')
			.mockRejectedValueOnce(new Error('Injected failure'));

		await Promise.allSettled([
			reconcileNotifications(context, OPTIONS),
			reconcileNotifications(context, OPTIONS),
		]);

		expect(context.notifications.getSchedule()).toHaveLength(24);
	});
});
