import { cn } from '@/lib/classNames';

describe('cn', () => {
	it('keeps a custom text size beside a text colour', () => {
		expect(cn('text-card-title', 'text-tint')).toBe('text-card-title text-tint');
	});

	it.each([
		['text-body', 'text-caption'],
		['text-foreground', 'text-tint'],
		['font-sans', 'font-semibold'],
		['rounded-card', 'rounded-full'],
	])('replaces %s with %s', (earlierClass, laterClass) => {
		expect(cn(earlierClass, laterClass)).toBe(laterClass);
	});
});
