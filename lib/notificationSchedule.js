import { parseISO } from 'date-fns/parseISO';

import { getWeekId, listWeekDates, listWeekIds, offsetWeekId } from '@/lib/weeks';

/** Two notifications a week stay below the 64 that iOS keeps pending. */
const SCHEDULED_WEEK_COUNT = 12;
const REPORT_DAY = 1;
const REPORT_TIME = '08:00';

/**
 * @typedef {object} ScheduledNotification
 * @property {string} id - Derived from `target` and `weekId`.
 * @property {number} timestamp - Epoch milliseconds.
 * @property {string} title
 * @property {string} body
 * @property {'report'|'check_in'} target
 * @property {string} weekId - The week that the notification is about.
 */

function getLocalTimestamp(weekId, isoDay, time) {
	return parseISO(`${listWeekDates(weekId)[isoDay - 1]}T${time}`).getTime();
}

/** The text is generic, because the report does not exist yet when it is scheduled. */
function createReportNotification(weekId) {
	return {
		id: `report-${weekId}`,
		timestamp: getLocalTimestamp(offsetWeekId(weekId, 1), REPORT_DAY, REPORT_TIME),
		title: 'Your Monday report',
		body: 'Last week has closed. See what changed.',
		target: 'report',
		weekId,
	};
}

function createReminderNotification(weekId, { reminderDay, reminderTime }) {
	return {
		id: `check-in-${weekId}`,
		timestamp: getLocalTimestamp(weekId, reminderDay, reminderTime),
		title: 'How is this week going?',
		body: 'Four questions, under a minute.',
		target: 'check_in',
		weekId,
	};
}

/**
 * Returns the next `SCHEDULED_WEEK_COUNT` notifications of each enabled kind. Each timestamp comes
 * from its own calendar date, so the local time holds across a daylight saving change.
 *
 * @param {object} options
 * @param {Date} options.now
 * @param {object} options.settings - In the shape of `DEFAULT_SETTINGS`.
 * @param {string|null} options.answeredWeekId - A fully answered week, which gets no reminder.
 * @returns {ScheduledNotification[]} Later than `now`, earliest first.
 */
export function createNotificationSchedule({ now, settings, answeredWeekId }) {
	// The range starts a week early for Monday's report, and ends a week late for a skipped reminder.
	const weekIds = listWeekIds(
		offsetWeekId(getWeekId(now), -1),
		offsetWeekId(getWeekId(now), SCHEDULED_WEEK_COUNT),
	);
	const reportWeekIds = settings.reportNotify ? weekIds : [];
	const reminderWeekIds = settings.reminderNotify
		? weekIds.filter((weekId) => weekId !== answeredWeekId)
		: [];

	function selectUpcoming(notifications) {
		return notifications
			.filter(({ timestamp }) => timestamp > now.getTime())
			.slice(0, SCHEDULED_WEEK_COUNT);
	}

	return [
		...selectUpcoming(reportWeekIds.map(createReportNotification)),
		...selectUpcoming(
			reminderWeekIds.map((weekId) => createReminderNotification(weekId, settings)),
		),
	].sort((first, second) => first.timestamp - second.timestamp);
}
