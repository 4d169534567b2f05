import { Text } from 'react-native';

import { convertToPoints } from '@/components/share/canvas/pixelStyles';
import { FONT_FAMILIES } from '@/constants/theme';
import { computeFittingFontSize } from '@/lib/share/textFit';

const { sans, semibold, serif, mono } = FONT_FAMILIES;

/** Ratios and `tracking` are in em. A font needs `characterWidthRatio` to be used with `fit`. */
const FONTS = {
	sans: { family: sans, lineHeightRatio: 1.3 },
	semibold: { family: semibold, lineHeightRatio: 1.3 },
	overline: { family: semibold, lineHeightRatio: 1.3, tracking: 0.12, textTransform: 'uppercase' },
	figure: { family: semibold, lineHeightRatio: 1.22, characterWidthRatio: 0.7, tracking: -0.045 },
	serif: { family: serif, lineHeightRatio: 1.16, characterWidthRatio: 0.51 },
	mono: { family: mono, lineHeightRatio: 1.35, characterWidthRatio: 0.61 },
};

// Some locales group digits with U+202F, which the serif and mono fonts lack.
function replaceNarrowSpaces(text) {
	return text.replace(/\u202F/g, '\u00A0');
}

/**
 * Text of a share card, independent of the theme and the font scale. `size` is in image pixels.
 * With `fit` (`{ width, height, maxLineCount }`), it is the maximum size.
 */
export default function CanvasText({ text, font, size, color, fit, style }) {
	const { family, tracking = 0, textTransform, ...metrics } = FONTS[font];
	const fontSize = convertToPoints(
		fit ? computeFittingFontSize(text, { ...fit, ...metrics, maxFontSize: size }) : size,
	);
	const fontStyle = {
		color,
		fontFamily: family,
		fontSize,
		lineHeight: fontSize * metrics.lineHeightRatio,
		letterSpacing: fontSize * tracking,
		textTransform,
		includeFontPadding: false,
	};

	return (
		<Text allowFontScaling={false} textBreakStrategy="simple" style={[fontStyle, style]}>
			{replaceNarrowSpaces(text)}
		</Text>
	);
}
