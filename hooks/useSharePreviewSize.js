import { useWindowDimensions } from 'react-native';

import { DEFAULT_TEMPLATE_ID, SHARE_TEMPLATES } from '@/constants/shareTemplates';

const MAX_WINDOW_WIDTH_RATIO = 0.85;
const MAX_WINDOW_HEIGHT_RATIO = 0.45;

/** Returns a size in points. Every template has the same height, so the picker never moves. */
export function useSharePreviewSize(templateId) {
	const windowSize = useWindowDimensions();
	const height = Math.min(
		windowSize.height * MAX_WINDOW_HEIGHT_RATIO,
		(windowSize.width * MAX_WINDOW_WIDTH_RATIO) / getAspectRatio(DEFAULT_TEMPLATE_ID),
	);
	return { width: height * getAspectRatio(templateId), height };
}

function getAspectRatio(templateId) {
	const { width, height } = SHARE_TEMPLATES[templateId].imageSize;
	return width / height;
}
