import { AppRegistry, NativeModules } from 'react-native';

/** Import this module before Notifee, whose JavaScript layer then validates every call. */
export const notifeeNativeModule = {
	ANDROID_API_LEVEL: 34,
	addListener: jest.fn(),
	removeListeners: jest.fn(),
};
NativeModules.NotifeeApiModule = notifeeNativeModule;

export const headlessTaskProviders = new Map();
jest
	.spyOn(AppRegistry, 'registerHeadlessTask')
	.mockImplementation((taskName, provider) => headlessTaskProviders.set(taskName, provider));

const DEFAULT_REPLIES = {
	cancelAllNotifications: null,
	cancelAllNotificationsWithIds: null,
	cancelTriggerNotificationsWithIds: null,
	createChannel: null,
	createTriggerNotification: null,
	getInitialNotification: null,
	getNotificationSettings: { authorizationStatus: 1 },
	getTriggerNotificationIds: [],
	isChannelBlocked: false,
	openNotificationSettings: null,
	requestPermission: { authorizationStatus: 1 },
};

beforeEach(() => {
	for (const [methodName, reply] of Object.entries(DEFAULT_REPLIES)) {
		notifeeNativeModule[methodName] = jest.fn().mockResolvedValue(reply);
	}
});
