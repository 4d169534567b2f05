import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { showSuccessToast } from '@/components/ui/toast';
import { useIsPaid } from '@/hooks/useIsPaid';
import { selectPendingRequest } from '@/store/billingRequestSlice';
import { requestPurchase, requestPurchaseRestore } from '@/store/entitlementThunks';

/**
 * Runs one purchase or restore at a time. `noticeCode` is the error code of the latest request,
 * `no_subscription` when the store responded without one, or null.
 */
export function useBillingRequests() {
	const dispatch = useDispatch();
	const pendingRequest = useSelector(selectPendingRequest);
	const [noticeCode, setNoticeCode] = useState(null);
	// A purchase on another screen makes this notice untrue.
	const isNoticeStale = useIsPaid() && noticeCode === 'no_subscription';

	async function runRequest(thunk, successMessage) {
		setNoticeCode(null);
		const result = await dispatch(thunk);
		if (result === null) return;

		if (result.error) {
			setNoticeCode(result.error.code);
		} else if (result.data.isPaid) {
			showSuccessToast(successMessage);
		} else {
			setNoticeCode('no_subscription');
		}
	}

	return {
		purchasePlan: (plan) => runRequest(requestPurchase(plan), 'Weekdiff Plus is active'),
		restorePurchases: () => runRequest(requestPurchaseRestore(), 'Weekdiff Plus is restored'),
		isPurchasing: pendingRequest === 'purchase',
		isRestoring: pendingRequest === 'restore',
		noticeCode: isNoticeStale ? null : noticeCode,
		clearNotice: () => setNoticeCode(null),
	};
}
