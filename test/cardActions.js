import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { flushUpdates } from '@/test/renderApp';

const SWIPE_POSITIONS = [300, 280, 200, 120];

/** Creates the event of one touch that moved from `previousX` to `currentX`. */
function createTouchEvent(previousX, currentX, timestamp) {
	const touch = {
		touchActive: true,
		currentTimeStamp: timestamp,
		previousPageX: previousX,
		currentPageX: currentX,
		previousPageY: 0,
		currentPageY: 0,
	};
	return {
		nativeEvent: { touches: [touch] },
		touchHistory: {
			touchBank: [touch],
			numberActiveTouches: 1,
			indexOfSingleActiveTouch: 0,
			mostRecentTimeStamp: timestamp,
		},
	};
}

/** Returns queries bound to the pressable card that contains `title`. */
export function getCard(title) {
	return within(screen.getByRole('button', { name: title }));
}

/** Drives the pan responder that encloses a card through a leftward swipe. */
export async function swipeCard(title) {
	let row = screen.getByRole('button', { name: title });
	while (!row.props.onMoveShouldSetResponder) row = row.parent;
	for (let index = 1; index < SWIPE_POSITIONS.length; index += 1) {
		const event = createTouchEvent(SWIPE_POSITIONS[index - 1], SWIPE_POSITIONS[index], index);
		act(() => row.props.onResponderMove(event));
	}
	act(() => row.props.onResponderRelease({}));
	await flushUpdates();
}

/** Performs a card's custom accessibility action, as a screen reader does. */
export async function performCardAction(title, label) {
	const card = screen.getByRole('button', { name: title });
	const { name } = card.props.accessibilityActions.find((action) => action.label === label);
	fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: name } });
	await flushUpdates();
}
