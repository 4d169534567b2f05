import { createDateFormats } from '@/lib/dateFormats';

const usFormats = createDateFormats('en-US', false);

describe('formatWeekRange', () => {
	it.each([
		['en-US', '2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
		['en-US', '2026-12-21', '2026-12-27', 'Dec 21 – 27'],
		['en-GB', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
		['en-GB', '2026-12-21', '2026-12-27', '21 – 27 Dec'],
		['fr-FR', '2026-12-21', '2026-12-27', '21 – 27 déc.'],
		['ja-JP', '2026-12-21', '2026-12-27', '12月21日 – 27日'],
	])('formats %s %s to %s as "%s"', (languageTag, startDate, endDate, expected) => {
		expect(createDateFormats(languageTag, null).formatWeekRange(startDate, endDate)).toBe(expected);
	});

	it.each([
		['en-US', '2026-12-21', '2026-12-27', 'Dec 21 – 27, 2026'],
		['en-US', '2026-11-30', '2026-12-06', 'Nov 30 – Dec 6, 2026'],
		['en-US', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan\u00A03,\u00A02027'],
		['en-GB', '2026-12-21', '2026-12-27', '21 – 27 Dec 2026'],
		['ja-JP', '2026-12-21', '2026-12-27', '2026年12月21日 – 27日'],
	])('formats %s %s to %s with the year as "%s"', (languageTag, startDate, endDate, expected) => {
		const { formatWeekRange } = createDateFormats(languageTag, null);

		expect(formatWeekRange(startDate, endDate, { withYear: true })).toBe(expected);
	});
});

describe.each([
	['formatDate', 'Nov 1, 2026'],
	['formatMonthDay', 'Nov 1'],
	['formatMonth', 'Nov'],
	['formatMonthYear', 'November 2026'],
])('%s', (functionName, expected) => {
	it(`formats 2026-11-01 as "${expected}"`, () => {
		expect(usFormats[functionName]('2026-11-01')).toBe(expected);
	});
});

describe('formatWeekday', () => {
	it.each([
		[1, 'long', 'Monday'],
		[7, 'short', 'Sun'],
		[3, 'narrow', 'W'],
	])('formats ISO day %i in %s width as "%s"', (isoDay, width, expected) => {
		expect(usFormats.formatWeekday(isoDay, width)).toBe(expected);
	});
});

describe('formatTime', () => {
	it('follows a 12-hour clock', () => {
		expect(usFormats.formatTime('18:00')).toMatch(/^6:00\sPM$/);
	});

	it('starts a 24-hour clock at 00', () => {
		expect(createDateFormats('en-US', true).formatTime('00:05')).toBe('00:05');
	});

	it('follows the locale when the clock setting is null', () => {
		expect(createDateFormats('de-DE', null).formatTime('18:00')).toBe('18:00');
	});
});

describe('formatDateTime', () => {
	it('formats a timestamp in local time', () => {
		const timestamp = new Date(2026, 10, 2, 23, 30).toISOString();

		expect(usFormats.formatDateTime(timestamp)).toMatch(/^Nov 2, 11:30\sPM$/);
	});
});
