import {
	headlessTaskProviders,
	notifeeNativeModule,
} from '@/adapters/__tests__/notifeeNativeModule';
import { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';
import { listenForTaps } from '@/adapters/notificationTaps';

const EVENT_NAME = 'app.notifee.notification-event';
const TAP = { target: 'check_in', weekId: '2027-W01' };
const REMINDER = {
	id: 'check-in-2027-W01',
	data: { ...TAP, timestamp: '1799604000000' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: REMINDER } };

function emitForegroundEvent(event) {
	DeviceEventEmitter.emit(EVENT_NAME, event);
}

const emitBackgroundEvent = Platform.select({
	ios: (event) => DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event),
	android: (event) => headlessTaskProviders.get(EVENT_NAME)()(event),
});

describe('listenForTaps', () => {
	let listener;
	let subscribeToTaps;

	beforeEach(() => {
		listener = jest.fn();
		subscribeToTaps = listenForTaps();
	});

	it('delivers a foreground tap', () => {
		subscribeToTaps(listener);

		emitForegroundEvent(PRESS_EVENT);

		expect(listener.mock.calls).toEqual([[TAP]]);
	});

	it('delivers a background tap', () => {
		subscribeToTaps(listener);

		emitBackgroundEvent(PRESS_EVENT);

		expect(listener.mock.calls).toEqual([[TAP]]);
	});

	it('delivers an earlier tap to the first subscription only', () => {
		emitBackgroundEvent(PRESS_EVENT);

		const unsubscribe = subscribeToTaps(listener);
		unsubscribe();
		subscribeToTaps(listener);

		expect(listener.mock.calls).toEqual([[TAP]]);
	});

	it('delivers the initial notification', async () => {
		notifeeNativeModule.getInitialNotification.mockResolvedValue({ notification: REMINDER });

		subscribeToTaps(listener);
		await flushPromises();

		expect(listener.mock.calls).toEqual([[TAP]]);
	});

	it('delivers a tap once when it is both an event and the initial notification', async () => {
		notifeeNativeModule.getInitialNotification.mockResolvedValue({ notification: REMINDER });
		emitBackgroundEvent(PRESS_EVENT);

		subscribeToTaps(listener);
		await flushPromises();

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it('delivers the tap on a rescheduled notification with the same id', () => {
		const rescheduledReminder = {
			...REMINDER,
			data: { ...REMINDER.data, timestamp: '1799611200000' },
		};
		subscribeToTaps(listener);

		emitForegroundEvent(PRESS_EVENT);
		emitForegroundEvent({ ...PRESS_EVENT, detail: { notification: rescheduledReminder } });

		expect(listener).toHaveBeenCalledTimes(2);
	});

	it('ignores a dismissal', () => {
		subscribeToTaps(listener);

		emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

		expect(listener).not.toHaveBeenCalled();
	});

	it('does not call a listener that has unsubscribed', () => {
		const unsubscribe = subscribeToTaps(listener);

		unsubscribe();
		emitForegroundEvent(PRESS_EVENT);

		expect(listener).not.toHaveBeenCalled();
	});
});
