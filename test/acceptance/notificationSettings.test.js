import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { enterForeground } from '@/test/appState';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { rejectCalls } from '@/test/faultInjection';
import { pressButton, pressSwitch, selectOption } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';

let notifications;

async function openSettings(permission) {
	const context = await createOnboardedContext();
	notifications = context.notifications;
	notifications.setPermission(permission);
	await renderApp(context, { url: '/settings' });
}

function listScheduledTimes(target) {
	return notifications
		.getSchedule()
		.filter((notification) => notification.target === target)
		.map(({ timestamp }) => new Date(timestamp));
}

async function pickTime(time) {
	const date = parseISO(`2024-01-01T${time}Z`);
	const event = { nativeEvent: { timestamp: date.getTime() } };
	if (Platform.OS === 'ios') {
		fireEvent(screen.getByLabelText('Reminder time'), 'change', event);
		await flushUpdates();
	} else {
		jest
			.spyOn(DateTimePickerAndroid, 'open')
			.mockImplementationOnce(({ onValueChange }) => onValueChange(event, date));
		await pressButton(/^Time/);
	}
}

describe('the Monday report switch', () => {
	it('cancels only the report notifications when turned off', async () => {
		await openSettings('granted');

		await pressSwitch('Monday report');

		expect(listScheduledTimes('report')).toEqual([]);
		expect(listScheduledTimes('check_in')).toHaveLength(12);
	});

	it('asks for permission when turned on', async () => {
		await openSettings('not_asked');
		await pressSwitch('Monday report');

		await pressSwitch('Monday report');

		expect(listScheduledTimes('report')[0]).toEqual(parseISO('2027-01-11T08:00'));
	});
});

describe('the permission notice', () => {
	it('asks for a permission that was never requested', async () => {
		await openSettings('not_asked');

		await pressButton('Allow notifications');

		expect(await notifications.getPermission()).toBe('granted');
	});

	it('reports a request that fails', async () => {
		await openSettings('not_asked');
		rejectCalls(notifications, 'requestPermission');

		await pressButton('Allow notifications');

		expect(screen.getByText('Notifications could not be turned on')).toBeOnTheScreen();
	});

	it('opens the phone’s settings when notifications are blocked', async () => {
		await openSettings('denied');
		jest.spyOn(notifications, 'openSettings');

		await pressButton('Open phone settings');

		expect(notifications.openSettings).toHaveBeenCalledTimes(1);
	});

	it('appears after a block made in the phone’s settings', async () => {
		await openSettings('granted');

		notifications.setPermission('denied');
		await enterForeground();

		expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
	});

	it('is absent with permission', async () => {
		await openSettings('granted');

		expect(screen.queryByText(/^Nothing will arrive/)).toBeNull();
	});
});

describe('the reminder sheet', () => {
	beforeEach(async () => {
		await openSettings('granted');
		await pressButton(/^Check-in reminder/);
	});

	it('moves the reminder to the chosen day', async () => {
		await selectOption('Saturday');
		await pressButton('Save');

		expect(listScheduledTimes('check_in')[0]).toEqual(parseISO('2027-01-09T18:00'));
	});

	it('moves the reminder to the time from the platform’s picker', async () => {
		await pickTime('07:45');
		await pressButton('Save');

		expect(listScheduledTimes('check_in')[0]).toEqual(parseISO('2027-01-10T07:45'));
	});

	it('cancels only the reminders when turned off', async () => {
		await pressSwitch('Weekly reminder');
		await pressButton('Save');

		expect(listScheduledTimes('check_in')).toEqual([]);
		expect(listScheduledTimes('report')).toHaveLength(12);
	});

	it('keeps the stored reminder after a discard', async () => {
		await selectOption('Saturday');
		await pressButton('Close');
		await pressButton('Discard');

		expect(screen.getByText(/^Sun, 6:00\sPM$/)).toBeOnTheScreen();
	});
});
