import { createNotificationSchedule } from '@/lib/notificationSchedule';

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
	{ notifications, clock, syncState, enqueueNotificationTask },
	{ isEnabled, settings, answeredWeekId },
) {
	const { cancellationCount } = syncState;
	return enqueueNotificationTask(async () => {
		if (!isEnabled) {
			await notifications.replaceSchedule([]);
		} else if (cancellationCount === syncState.cancellationCount) {
			const now = clock.getNow();
			await notifications.replaceSchedule(
				createNotificationSchedule({ now, settings, answeredWeekId }),
			);
		}
	});
}
