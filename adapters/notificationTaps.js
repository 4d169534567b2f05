import notifee, { EventType } from '@notifee/react-native';

/**
 * Starts listening for taps and returns `subscribeToTaps`. It must run while the entry module is
 * evaluated, because Android delivers a background event to a headless task that mounts no view.
 */
export function listenForTaps() {
	const listeners = new Set();
	const handledTapKeys = new Set();
	let pendingTap = null;

	function deliverPendingTap() {
		if (pendingTap !== null && listeners.size > 0) {
			const tap = pendingTap;
			pendingTap = null;
			listeners.forEach((listener) => listener(tap));
		}
	}

	function handleTap({ id, data }) {
		// A cold-start tap can arrive both as an event and as the initial notification. The key
		// includes the timestamp, because a rescheduled reminder keeps its `id`.
		const tapKey = `${id}:${data.timestamp}`;
		if (!handledTapKeys.has(tapKey)) {
			handledTapKeys.add(tapKey);
			pendingTap = { target: data.target, weekId: data.weekId };
			deliverPendingTap();
		}
	}

	async function handleEvent({ type, detail }) {
		if (type === EventType.PRESS) {
			handleTap(detail.notification);
		}
	}

	async function handleInitialNotification() {
		const initialNotification = await notifee.getInitialNotification();
		if (initialNotification) {
			handleTap(initialNotification.notification);
		}
	}

	notifee.onForegroundEvent(handleEvent);
	notifee.onBackgroundEvent(handleEvent);

	return function subscribeToTaps(listener) {
		listeners.add(listener);
		deliverPendingTap();
		// Android reads the initial notification from the activity, which exists once a view mounts.
		handleInitialNotification();
		return () => {
			listeners.delete(listener);
		};
	};
}
