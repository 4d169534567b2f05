import { SUBJECTS } from '@/constants/subjects';
import { THEME_COLORS } from '@/constants/theme';
import { parseHexColor } from '@/lib/colors';

const SUBJECT_COLORS = [...new Set(Object.values(SUBJECTS).map(({ color }) => color))];
const TEXT_COLORS = ['foreground', 'mutedForeground', 'tint', 'destructive'];

const TEXT_COLORS_BY_SURFACE = {
	background: [...TEXT_COLORS, ...SUBJECT_COLORS],
	card: [...TEXT_COLORS, ...SUBJECT_COLORS],
	tintSurface: TEXT_COLORS,
	destructiveSurface: TEXT_COLORS,
	border: ['foreground'],
	primary: ['primaryForeground'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_SURFACE).flatMap(([surface, textColors]) =>
	textColors.map((textColor) => [textColor, surface]),
);

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
	const [red, green, blue] = parseHexColor(hexColor)
		.map((channel) => channel / 255)
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
	const luminances = hexColors.map(computeLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('THEME_COLORS', () => {
	it('defines the same colours in both schemes', () => {
		expect(Object.keys(THEME_COLORS.dark)).toEqual(Object.keys(THEME_COLORS.light));
	});

	describe.each(Object.entries(THEME_COLORS))('%s', (_scheme, colors) => {
		it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (textColor, surface) => {
			expect(computeContrast(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
		});

		it.each(SUBJECT_COLORS)('gives the %s chart on a card a contrast of at least 3', (color) => {
			expect(computeContrast(colors[`${color}Chart`], colors.card)).toBeGreaterThanOrEqual(3);
		});
	});
});
