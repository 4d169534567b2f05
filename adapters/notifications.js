import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { listenForTaps } from '@/adapters/notificationTaps';

const ANDROID_CHANNEL = { id: 'weekly', name: 'Weekly report and check-in', sound: 'default' };
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

function scheduleNotification({ id, timestamp, title, body, target, weekId }) {
	return notifee.createTriggerNotification(
		{
			id,
			title,
			body,
			data: { target, weekId, timestamp: String(timestamp) },
			android: {
				channelId: ANDROID_CHANNEL.id,
				smallIcon: 'ic_notification',
				// Without `pressAction`, a tap does not open the app.
				pressAction: { id: 'default' },
			},
			ios: { sound: 'default' },
		},
		// Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
		{ type: TriggerType.TIMESTAMP, timestamp },
	);
}

/** Notifee throws on a trigger whose `timestamp` is not in the future. */
function isUpcoming({ timestamp }) {
	return timestamp > Date.now();
}

async function replaceSchedule(notifications) {
	await notifee.createChannel(ANDROID_CHANNEL);

	const upcomingIds = notifications.filter(isUpcoming).map(({ id }) => id);
	const pendingIds = await notifee.getTriggerNotificationIds();
	await notifee.cancelTriggerNotifications(pendingIds.filter((id) => !upcomingIds.includes(id)));

	// A trigger replaces the pending one with the same `id`.
	await Promise.all(notifications.filter(isUpcoming).map(scheduleNotification));
}

/** `openNotificationSettings` does nothing on iOS. */
function openSettings() {
	return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}

export function createNotifications({ keyValueStorage }) {
	async function getPermission() {
		const { authorizationStatus } = await notifee.getNotificationSettings();
		if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
			return 'not_asked';
		}
		if (authorizationStatus === AuthorizationStatus.DENIED) {
			// Android also reports DENIED before the first request.
			const wasRequested = (await keyValueStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
			return Platform.OS === 'android' && !wasRequested ? 'not_asked' : 'denied';
		}
		return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
	}

	async function requestPermission() {
		await notifee.requestPermission();
		await keyValueStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
		return getPermission();
	}

	return {
		getPermission,
		requestPermission,
		replaceSchedule,
		cancelAll: () => notifee.cancelAllNotifications(),
		subscribeToTaps: listenForTaps(),
		openSettings,
	};
}
