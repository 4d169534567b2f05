import { filterVersions } from '@/lib/comparison/versionSearch';

const MONTH_NAMES =
	'January February March April May June July August September October November December'.split(
		' ',
	);
const VERSIONS = [
	{ versionNumber: 57, startDate: '2026-12-28', endDate: '2027-01-03' },
	{ versionNumber: 14, startDate: '2026-03-02', endDate: '2026-03-08' },
	{ versionNumber: 1, startDate: '2025-12-01', endDate: '2025-12-07' },
];

describe('filterVersions', () => {
	it.each([
		[' ', [57, 14, 1]],
		['v', [57, 14, 1]],
		['1', [1]],
		['V14', [14]],
		['version 14', [14]],
		['2026', [57, 14]],
		['dec', [57, 1]],
		['January', [57]],
		['Dec, 2025', [1]],
		['(', []],
	])('matches %p to the versions %j', (searchText, expectedNumbers) => {
		const matches = filterVersions(VERSIONS, searchText, MONTH_NAMES);

		expect(matches.map(({ versionNumber }) => versionNumber)).toEqual(expectedNumbers);
	});
});
