import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends a non-empty `message` to the screen reader on mount and when it changes. `aria-live` is no
 * substitute: iOS has no live regions, and `Text` ignores the prop on Android.
 */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
