import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createNotificationSchedule } from '@/lib/notificationSchedule';

describe('createNotificationSchedule in Europe/Berlin', () => {
	it('moves Monday 08:00 from 06:00Z to 07:00Z when daylight saving time ends', () => {
		const [report] = createNotificationSchedule({
			now: new Date('2026-10-19T06:00:00Z'),
			settings: { ...DEFAULT_SETTINGS, reminderNotify: false },
			answeredWeekId: null,
		});

		expect(new Date(report.timestamp)).toEqual(new Date('2026-10-26T07:00:00Z'));
	});
});
