import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const RANGE_SEPARATOR = ' – ';

// Its day shares no digit with its month, so the order of the two is unambiguous.
const ORDER_PROBE_DATE = '2024-11-22';

// 1 January 2024 is a Monday, so each day of that week equals its ISO weekday.
const WEEKDAY_DATE_PREFIX = '2024-01-0';

/**
 * Returns a function that formats a wall-clock date and time.
 *
 * Both parsing and formatting use UTC: Hermes caches the device time zone and `Intl` does not, so
 * local times would shift after the zone changes.
 *
 * @param {string} languageTag
 * @param {Intl.DateTimeFormatOptions} options
 * @returns {(date: string, time?: string) => string}
 */
function createFormatter(languageTag, options) {
	const formatter = new Intl.DateTimeFormat(languageTag, {
		...options,
		calendar: 'gregory',
		timeZone: 'UTC',
	});
	return (date, time = '00:00') => formatter.format(new Date(`${date}T${time}:00Z`));
}

/**
 * Returns the date and time formatters of a locale. Every `date` is a `yyyy-MM-dd` string.
 *
 * @param {string} languageTag - BCP 47 tag, such as `en-US`.
 * @param {boolean|null} uses24HourClock - Null selects the default of the locale.
 */
export function createDateFormats(languageTag, uses24HourClock) {
	const dayOptions = { month: 'short', day: 'numeric' };
	const timeOptions = { hour: uses24HourClock ? '2-digit' : 'numeric', minute: '2-digit' };
	if (uses24HourClock !== null) {
		timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';
	}
	const formatters = {
		day: createFormatter(languageTag, { day: 'numeric' }),
		month: createFormatter(languageTag, { month: 'short' }),
		monthDay: createFormatter(languageTag, dayOptions),
		monthYear: createFormatter(languageTag, { month: 'long', year: 'numeric' }),
		date: createFormatter(languageTag, { ...dayOptions, year: 'numeric' }),
		time: createFormatter(languageTag, timeOptions),
		dateTime: createFormatter(languageTag, { ...dayOptions, ...timeOptions }),
	};
	const weekdayFormatters = {
		long: createFormatter(languageTag, { weekday: 'long' }),
		short: createFormatter(languageTag, { weekday: 'short' }),
		narrow: createFormatter(languageTag, { weekday: 'narrow' }),
	};

	return {
		/** "Dec 28 – Jan 3", "Dec 21 – 27", or "Dec 21 – 27, 2026" with `withYear`. */
		formatWeekRange: (startDate, endDate, { withYear = false } = {}) =>
			withYear
				? formatRangeWithYear(formatters, startDate, endDate)
				: formatRangeWithoutYear(formatters, startDate, endDate),
		/** "Nov 2, 2026" */
		formatDate: (date) => formatters.date(date),
		/** "Nov 2" */
		formatMonthDay: (date) => formatters.monthDay(date),
		/** "Nov" */
		formatMonth: (date) => formatters.month(date),
		/** "November 2026" */
		formatMonthYear: (date) => formatters.monthYear(date),
		/** `isoDay` is 1 (Monday) to 7, and `width` is `long`, `short` or `narrow`. */
		formatWeekday: (isoDay, width = 'long') =>
			weekdayFormatters[width](`${WEEKDAY_DATE_PREFIX}${isoDay}`),
		/** "6:00 PM" from `HH:mm`. */
		formatTime: (time) => formatters.time('1970-01-01', time),
		/** "Nov 2, 6:00 PM" in local time, from an ISO 8601 timestamp. */
		formatDateTime: (timestamp) => {
			const instant = parseISO(timestamp);
			return formatters.dateTime(lightFormat(instant, 'yyyy-MM-dd'), lightFormat(instant, 'HH:mm'));
		},
	};
}

/** Names a shared month once, on the side where the locale puts it. */
function formatRangeWithoutYear({ day, monthDay, monthYear }, startDate, endDate) {
	if (monthYear(startDate) !== monthYear(endDate)) {
		return monthDay(startDate) + RANGE_SEPARATOR + monthDay(endDate);
	}
	const isDayFirst = monthDay(ORDER_PROBE_DATE)[0] === day(ORDER_PROBE_DATE)[0];
	return isDayFirst
		? day(startDate) + RANGE_SEPARATOR + monthDay(endDate)
		: monthDay(startDate) + RANGE_SEPARATOR + day(endDate);
}

/** Names a shared year once, if the full date of the locale contains its month and day form. */
function formatRangeWithYear(formatters, startDate, endDate) {
	const { date, monthDay } = formatters;
	const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
	if (!isSameYear || !date(endDate).includes(monthDay(endDate))) {
		// No-break spaces make this long form wrap at the separator.
		return date(startDate) + RANGE_SEPARATOR + date(endDate).replace(/ /g, '\u00A0');
	}
	const range = formatRangeWithoutYear(formatters, startDate, endDate);
	return date(endDate).replace(monthDay(endDate), range);
}
