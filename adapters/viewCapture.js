import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The iOS module takes points, renders at the screen scale and returns a path with no scheme. */
async function captureIosImage(viewRef, { width, height }) {
	const scale = PixelRatio.get();
	const path = await captureRef(viewRef, {
		format: 'png',
		width: width / scale,
		height: height / scale,
	});
	return `file://${path}`;
}

/** The Android module takes pixels and returns a file URI. */
async function captureAndroidImage(viewRef, { width, height }) {
	return captureRef(viewRef, { format: 'png', width, height });
}

export function createViewCapture() {
	return {
		captureImage: Platform.select({ ios: captureIosImage, android: captureAndroidImage }),
	};
}
