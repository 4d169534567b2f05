import { clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { BORDER_RADII, FONT_FAMILIES, FONT_SIZES } from '@/constants/theme';

const mergeClassNames = extendTailwindMerge({
	override: {
		classGroups: { 'font-weight': [], 'font-family': [{ font: Object.keys(FONT_FAMILIES) }] },
	},
	extend: {
		theme: { borderRadius: Object.keys(BORDER_RADII) },
		classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
	},
});

/**
 * Joins Tailwind classes. Of two classes that set the same property, the later one is kept.
 *
 * @param {...*} classNames - Any values that `clsx` accepts.
 * @returns {string}
 */
export function cn(...classNames) {
	return mergeClassNames(clsx(classNames));
}
