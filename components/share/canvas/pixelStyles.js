import { PixelRatio } from 'react-native';

const PIXEL_RATIO = PixelRatio.get();
const UNITLESS_PROPERTIES = ['flex', 'flexGrow', 'flexShrink', 'opacity'];

/**
 * Converts image pixels to points. A card is laid out at one image pixel per device pixel, because
 * a capture rasterizes the view at its own size and any resize after that blurs it.
 */
export function convertToPoints(pixels) {
	return pixels / PIXEL_RATIO;
}

function convertStyle(style) {
	return Object.fromEntries(
		Object.entries(style).map(([property, value]) => {
			const isLength = typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property);
			return [property, isLength ? convertToPoints(value) : value];
		}),
	);
}

/** Like `StyleSheet.create`, with every length in image pixels. */
export function createPixelStyles(styles) {
	return Object.fromEntries(
		Object.entries(styles).map(([name, style]) => [name, convertStyle(style)]),
	);
}
