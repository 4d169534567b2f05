import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useIsPaid } from '@/hooks/useIsPaid';
import { getPaywallRoute } from '@/lib/paywallRoute';

/**
 * Returns `openPaywall(onPurchase)`. When the calling screen regains focus, `onPurchase` runs if
 * the paid tier is active, and is dropped otherwise.
 */
export function usePaywallContinuation(feature) {
	const isPaid = useIsPaid();
	const continuationRef = useRef(null);

	useFocusEffect(
		useCallback(() => {
			const continuation = continuationRef.current;
			continuationRef.current = null;
			if (isPaid) continuation?.();
		}, [isPaid]),
	);

	return function openPaywall(onPurchase) {
		continuationRef.current = onPurchase;
		router.push(getPaywallRoute(feature));
	};
}
