import { parseISO } from 'date-fns/parseISO';

import { isYearRequired, listCountBadges } from '@/lib/changelogRows';

const NOW = parseISO('2027-01-08T09:41');

describe('isYearRequired', () => {
	it('is false 26 weeks before the current week', () => {
		expect(isYearRequired('2026-W28', NOW)).toBe(false);
	});

	it('is true 27 weeks before the current week', () => {
		expect(isYearRequired('2026-W27', NOW)).toBe(true);
	});
});

describe('listCountBadges', () => {
	it('returns no badge without items', () => {
		expect(listCountBadges({})).toEqual([]);
	});

	it('follows the section order of a report', () => {
		const badges = listCountBadges({ missing: 1, decreased: 2, added: 3 });

		expect(badges.map(({ label }) => label)).toEqual(['3 added', '2 decreased', '1 missing']);
	});
});
