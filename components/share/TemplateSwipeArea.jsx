import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SHARE_TEMPLATES } from '@/constants/shareTemplates';

const TEMPLATE_IDS = Object.keys(SHARE_TEMPLATES);
const MIN_SWIPE_DISTANCE = 24;

/** Selects the adjacent template on a horizontal swipe. The picker is the accessible equivalent. */
export default function TemplateSwipeArea({ selectedId, disabled, onSelect, children }) {
	function handleSwipeEnd({ translationX }, isCompleted) {
		const adjacentId = TEMPLATE_IDS[TEMPLATE_IDS.indexOf(selectedId) - Math.sign(translationX)];
		if (isCompleted && adjacentId) onSelect(adjacentId);
	}

	const swipe = Gesture.Pan()
		.withTestId('template-swipe')
		.enabled(!disabled)
		.activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
		.runOnJS(true)
		.onEnd(handleSwipeEnd);

	return (
		<GestureDetector gesture={swipe} touchAction="pan-y">
			<View collapsable={false}>{children}</View>
		</GestureDetector>
	);
}
