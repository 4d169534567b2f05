import { captureRef } from 'react-native-view-shot';

/** Creates the `viewCapture` dependency of the browser preview, which returns data URIs. */
export function createBrowserViewCapture() {
	return {
		captureImage: (viewRef, { width, height }) =>
			captureRef(viewRef, { format: 'png', result: 'data-uri', width, height }),
	};
}
