import { formatSubjectValue, getSubjectLabel } from '@/lib/subjectFormats';

describe('formatSubjectValue', () => {
	it.each([
		['sleep_minutes', 435, '7h 15m'],
		['sleep_minutes', 419.6, '7h 0m'],
		['mindful_minutes', 45, '45m'],
		['mindful_minutes', 0.2, '<1m'],
		['mindful_minutes', 0, '0m'],
		['steps', 9239.6, '9,240'],
		['workout_count', 3.5, '3.5'],
		['work', 3.75, 'Good'],
		['work', 3.5, 'Okay–Good'],
	])('formats %s of %d as %p', (subject, value, expectedText) => {
		expect(formatSubjectValue(subject, value)).toBe(expectedText);
	});

	it('rejects null', () => {
		expect(() => formatSubjectValue('steps', null)).toThrow(
			'value of steps must be a finite number',
		);
	});
});

describe('getSubjectLabel', () => {
	it('names the in-bed basis', () => {
		expect(getSubjectLabel('sleep_minutes', 'in_bed')).toBe('Time in bed');
	});
});
