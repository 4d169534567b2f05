import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { cn } from '@/lib/classNames';

const getTextClasses = cva('text-foreground', {
	variants: {
		variant: {
			display: 'font-serif text-display',
			summary: 'font-serif text-summary',
			headline: 'font-serif text-headline',
			cardTitle: 'font-serif text-card-title',
			tabTitle: 'font-semibold text-tab-title tracking-[-0.6px]',
			heroNumber: 'font-semibold text-hero-number tracking-[-1px]',
			number: 'font-semibold text-number tracking-[-0.5px]',
			// Inherits its line height: Android applies that of a nested text to the whole line.
			unit: 'font-semibold text-[15px] tracking-[0px] text-muted-foreground',
			title: 'font-semibold text-title',
			header: 'font-semibold text-header',
			body: 'font-sans text-body',
			strong: 'font-semibold text-body',
			label: 'font-semibold text-label',
			secondary: 'font-sans text-secondary text-muted-foreground',
			caption: 'font-sans text-caption text-muted-foreground',
			version: 'font-mono text-secondary',
		},
	},
});

// Above this scale, one word of large type is wider than a 320-point screen.
const MAX_LARGE_TYPE_SCALE = 1.5;
const LARGE_VARIANTS = ['display', 'summary', 'tabTitle', 'heroNumber', 'number'];

export function Text({ variant = 'body', className, ...textProps }) {
	return (
		<NativeText
			className={cn(getTextClasses({ variant }), className)}
			maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_LARGE_TYPE_SCALE : undefined}
			{...textProps}
		/>
	);
}
