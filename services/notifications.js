import { createNotificationSchedule } from '@/lib/notificationSchedule';

/** The latest reconciliation of each `notifications` dependency. */
const latestRuns = new WeakMap();

export function getNotificationPermission({ notifications }) {
	return notifications.getPermission();
}

export function requestNotificationPermission({ notifications }) {
	return notifications.requestPermission();
}

export function openNotificationSettings({ notifications }) {
	return notifications.openSettings();
}

/**
 * Replaces the pending notifications with the current schedule, or with none unless `isEnabled`.
 *
 * Runs execute in call order, so the last call determines the result. A run that is still queued
 * when `cancelSync` is called schedules nothing.
 */
export function reconcileNotifications(
	{ notifications, clock, syncState },
	{ isEnabled, settings, answeredWeekId },
) {
	const { cancellationCount } = syncState;
	const run = Promise.allSettled([latestRuns.get(notifications)]).then(async () => {
		if (!isEnabled) {
			await notifications.replaceSchedule([]);
		} else if (cancellationCount === syncState.cancellationCount) {
			const now = clock.getNow();
			await notifications.replaceSchedule(
				createNotificationSchedule({ now, settings, answeredWeekId }),
			);
		}
	});
	latestRuns.set(notifications, run);
	return run;
}
