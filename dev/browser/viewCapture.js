import { captureRef } from 'react-native-view-shot';

/** Creates the `viewCapture` dependency of the browser preview, which returns data URIs. */
export function createBrowserViewCapture() {
	// html2canvas measures font baselines with an inline <img>, which Tailwind's reset makes a block.
	const style = document.createElement('style');
	style.textContent = 'body > div > img { display: inline-block; }';
	document.head.append(style);

	return {
		captureImage: (viewRef, { width, height }) =>
			captureRef(viewRef, { format: 'png', result: 'data-uri', width, height }),
	};
}
