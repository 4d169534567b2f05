import { formatContextLine } from '@/lib/findings/contextLine';
import { findBySubject } from '@/lib/findings/sections';
import { createTestReport } from '@/test/createTestReport';
import { createPartialEntry } from '@/test/createWeeklyHistory';

/** The baseline is 100 minutes. */
function formatLine(previous, current, precedingKind) {
	const { findings } = createTestReport({ mindful_minutes: [100, 100, 100, previous, current] });
	return formatContextLine(findBySubject(findings, 'mindful_minutes'), precedingKind);
}

describe('formatContextLine', () => {
	it.each([
		[180, 130, 'Still above your baseline, though lower than the week before.'],
		[20, 70, 'Still below your baseline, though higher than the week before.'],
		[createPartialEntry(180), 130, 'Still above your baseline, though lower than the week before.'],
	])('describes %j to %j as running against the preceding week', (previous, current, expected) => {
		expect(formatLine(previous, current)).toBe(expected);
	});

	it.each([
		[130, 180, 'increased', 'Still above your baseline, and higher than the week before.'],
		[70, 20, 'decreased', 'Still below your baseline, and lower than the week before.'],
		[130.2, 130.4, 'increased', 'Still above your baseline, and the same as the week before.'],
		[0, 0, 'removed', 'Still below your baseline, and the same as the week before.'],
	])('describes %j to %j after an item %j as a repeat', (previous, current, kind, expected) => {
		expect(formatLine(previous, current, kind)).toBe(expected);
	});

	it.each([
		[180, createPartialEntry(130)],
		[createPartialEntry(130), 180],
		[createPartialEntry(130), 130],
	])('claims no order between %j and %j', (previous, current) => {
		expect(formatLine(previous, current)).toBe('Still above your baseline, like the week before.');
	});

	it('does not place a partly recorded preceding week below the baseline', () => {
		expect(formatLine(createPartialEntry(20), 70)).toBe(
			'The week before was only partly recorded, so its total may have been higher.',
		);
	});

	it('returns null for a change that starts this week', () => {
		expect(formatLine(105, 180)).toBeNull();
	});

	it('returns null when the preceding item was on the other side of the current baseline', () => {
		expect(formatLine(90, 180, 'increased')).toBeNull();
	});

	it('returns null for an added item', () => {
		expect(formatLine(null, 180)).toBeNull();
	});
});
