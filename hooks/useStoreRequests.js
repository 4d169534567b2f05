import { useRef, useState } from 'react';

import { showSuccessToast } from '@/components/ui/toast';
import { useIsPaid } from '@/hooks/useIsPaid';
import { usePurchasePlanMutation, useRestorePurchasesMutation } from '@/store/billingApi';

/**
 * Runs one purchase or restore at a time. `noticeCode` is the error code of the latest request,
 * `no_subscription` when the store answered without one, or null.
 */
export function useStoreRequests() {
	// Fixed cache keys keep a request pending for a screen that is closed and opened again.
	const [triggerPurchase, purchase] = usePurchasePlanMutation({ fixedCacheKey: 'purchase' });
	const [triggerRestore, restore] = useRestorePurchasesMutation({ fixedCacheKey: 'restore' });
	const [noticeCode, setNoticeCode] = useState(null);
	// A purchase on another screen makes this notice untrue.
	const isNoticeStale = useIsPaid() && noticeCode === 'no_subscription';
	// A second tap can arrive before the render that disables the button.
	const isPendingRef = useRef(false);

	async function runRequest(triggerRequest, successMessage) {
		if (isPendingRef.current) return;
		isPendingRef.current = true;
		setNoticeCode(null);
		const { data: entitlement, error } = await triggerRequest();
		isPendingRef.current = false;

		if (error) {
			setNoticeCode(error.code);
		} else if (entitlement.isPaid) {
			showSuccessToast(successMessage);
		} else {
			setNoticeCode('no_subscription');
		}
	}

	return {
		purchasePlan: (plan) => runRequest(() => triggerPurchase(plan), 'Weekdiff Plus is active'),
		restorePurchases: () => runRequest(triggerRestore, 'Weekdiff Plus is restored'),
		isPurchasing: purchase.isLoading,
		isRestoring: restore.isLoading,
		noticeCode: isNoticeStale ? null : noticeCode,
		clearNotice: () => setNoticeCode(null),
	};
}
