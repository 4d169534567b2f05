import { notifeeNativeModule } from '@/adapters/__tests__/notifeeNativeModule';
import { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifications } from '@/adapters/notifications';
import { createFakeKeyValueStorage } from '@/dev/fakes/keyValueStorage';

const REPORT_NOTIFICATION = {
	id: 'report-2027-W01',
	timestamp: Date.now() + 86_400_000,
	title: 'A new version is ready',
	body: 'See what changed last week.',
	target: 'report',
	weekId: '2027-W01',
};

function createAdapter(keyValueStorage = createFakeKeyValueStorage()) {
	return createNotifications({ keyValueStorage });
}

function setAuthorizationStatus(authorizationStatus) {
	notifeeNativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
	notifeeNativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

describe('getPermission', () => {
	it('returns granted when the app is authorized', async () => {
		setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

		expect(await createAdapter().getPermission()).toBe('granted');
	});

	it('returns not_asked before the first request', async () => {
		setAuthorizationStatus(
			Platform.select({
				ios: AuthorizationStatus.NOT_DETERMINED,
				android: AuthorizationStatus.DENIED,
			}),
		);

		expect(await createAdapter().getPermission()).toBe('not_asked');
	});

	it('returns denied on the launch after a refused request', async () => {
		const keyValueStorage = createFakeKeyValueStorage();
		setAuthorizationStatus(AuthorizationStatus.DENIED);
		await createAdapter(keyValueStorage).requestPermission();

		expect(await createAdapter(keyValueStorage).getPermission()).toBe('denied');
	});

	it('treats a blocked channel as a denial only on Android', async () => {
		notifeeNativeModule.isChannelBlocked.mockResolvedValue(true);

		expect(await createAdapter().getPermission()).toBe(
			Platform.select({ ios: 'granted', android: 'denied' }),
		);
	});
});

describe('requestPermission', () => {
	it('returns the answer to the system prompt', async () => {
		setAuthorizationStatus(AuthorizationStatus.DENIED);
		notifeeNativeModule.requestPermission.mockImplementation(async () => {
			setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
			return { authorizationStatus: AuthorizationStatus.AUTHORIZED };
		});

		expect(await createAdapter().requestPermission()).toBe('granted');
	});
});

describe('replaceSchedule', () => {
	it('creates a one-shot trigger without an alarm', async () => {
		await createAdapter().replaceSchedule([REPORT_NOTIFICATION]);

		const [, trigger] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
		expect(trigger).toEqual({
			type: 0,
			timestamp: REPORT_NOTIFICATION.timestamp,
			repeatFrequency: -1,
		});
	});

	it('passes the content and the tap target', async () => {
		await createAdapter().replaceSchedule([REPORT_NOTIFICATION]);

		const { id, title, body, target, weekId } = REPORT_NOTIFICATION;
		const [notification] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
		expect(notification).toMatchObject({ id, title, body, data: { target, weekId } });
	});

	it('skips a notification with a past timestamp', async () => {
		const pastNotification = {
			...REPORT_NOTIFICATION,
			id: 'report-2026-W53',
			timestamp: Date.now(),
		};

		await createAdapter().replaceSchedule([pastNotification, REPORT_NOTIFICATION]);

		const { calls } = notifeeNativeModule.createTriggerNotification.mock;
		expect(calls.map(([{ id }]) => id)).toEqual([REPORT_NOTIFICATION.id]);
	});

	it('cancels the pending notifications that are not in the list', async () => {
		notifeeNativeModule.getTriggerNotificationIds.mockResolvedValue([
			REPORT_NOTIFICATION.id,
			'check-in-2027-W01',
		]);

		await createAdapter().replaceSchedule([REPORT_NOTIFICATION]);

		const cancelMethod = Platform.select({
			ios: notifeeNativeModule.cancelTriggerNotificationsWithIds,
			android: notifeeNativeModule.cancelAllNotificationsWithIds,
		});
		expect(cancelMethod.mock.lastCall[0]).toEqual(['check-in-2027-W01']);
	});

	if (Platform.OS === 'android') {
		it('uses the created channel, the app icon and a press action', async () => {
			await createAdapter().replaceSchedule([REPORT_NOTIFICATION]);

			const [channel] = notifeeNativeModule.createChannel.mock.lastCall;
			const [notification] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
			expect(notification.android).toMatchObject({
				channelId: channel.id,
				smallIcon: 'ic_notification',
				pressAction: { id: 'default', launchActivity: 'default' },
			});
		});
	}
});

describe('cancelAll', () => {
	it('cancels pending and displayed notifications', async () => {
		await createAdapter().cancelAll();

		expect(notifeeNativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
	});
});

describe('openSettings', () => {
	it("opens the app's page in the system settings", async () => {
		await createAdapter().openSettings();

		const openMethod = Platform.select({
			ios: Linking.openSettings,
			android: notifeeNativeModule.openNotificationSettings,
		});
		expect(openMethod).toHaveBeenCalledTimes(1);
	});
});
