import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useIsPaid } from '@/hooks/useIsPaid';
import { isInAppPath } from '@/lib/inAppPaths';

/**
 * Leaves the Paywall once the paid tier is active, whether by a purchase, a restore or a refresh.
 * It waits for focus, so that `next` never replaces a screen that was opened above the Paywall.
 */
export function usePaywallExit(next) {
	const isPaid = useIsPaid();
	const closeScreen = useCloseScreen();

	useFocusEffect(
		useCallback(() => {
			if (!isPaid) return;
			if (isInAppPath(next)) {
				router.replace(next);
			} else {
				closeScreen();
			}
		}, [isPaid, next, closeScreen]),
	);
}
