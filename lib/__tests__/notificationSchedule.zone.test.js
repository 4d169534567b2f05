import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createNotificationSchedule } from '@/lib/notificationSchedule';

const FRIDAY = '2027-01-08T09:41';

function listNotifications(target, nowText, { answeredWeekId = null, ...settings } = {}) {
	return createNotificationSchedule({
		now: parseISO(nowText),
		settings: { ...DEFAULT_SETTINGS, ...settings },
		answeredWeekId,
	}).filter((notification) => notification.target === target);
}

describe('createNotificationSchedule', () => {
	it('schedules the report of a week for 08:00 on the next Monday', () => {
		expect(listNotifications('report', FRIDAY)[0]).toMatchObject({
			id: 'report-2027-W01',
			timestamp: parseISO('2027-01-11T08:00').getTime(),
		});
	});

	it('includes the report of today on Monday before 08:00', () => {
		expect(listNotifications('report', '2027-01-04T07:59')[0].id).toBe('report-2026-W53');
	});

	it('omits the report of today from 08:00', () => {
		expect(listNotifications('report', '2027-01-04T08:00')[0].id).toBe('report-2027-W01');
	});

	it('schedules the reminder of the open week', () => {
		expect(listNotifications('check_in', FRIDAY)[0]).toMatchObject({
			id: 'check-in-2027-W01',
			timestamp: parseISO('2027-01-10T18:00').getTime(),
		});
	});

	it('omits a reminder whose time has passed', () => {
		expect(listNotifications('check_in', FRIDAY, { reminderDay: 4 })[0].id).toBe(
			'check-in-2027-W02',
		);
	});

	it('omits the reminder of the answered week', () => {
		const [reminder] = listNotifications('check_in', FRIDAY, { answeredWeekId: '2027-W01' });

		expect(reminder.id).toBe('check-in-2027-W02');
	});

	it.each([
		['report', 'reportNotify'],
		['check_in', 'reminderNotify'],
	])('omits every %s when %s is false', (target, settingName) => {
		expect(listNotifications(target, FRIDAY, { [settingName]: false })).toEqual([]);
	});

	it.each([
		['report', '1 08:00'],
		['check_in', '7 18:00'],
	])('keeps twelve of %s at one local day and time all year', (target, expectedTime) => {
		const range = { min: parseISO('2026-01-01'), max: parseISO('2029-01-01'), noInvalidDate: true };
		fc.assert(
			fc.property(fc.date(range), (now) => {
				const localTimes = listNotifications(target, now.toISOString()).map(
					({ timestamp }) => `${getISODay(timestamp)} ${lightFormat(timestamp, 'HH:mm')}`,
				);
				expect(localTimes).toEqual(Array(12).fill(expectedTime));
			}),
		);
	});
});
