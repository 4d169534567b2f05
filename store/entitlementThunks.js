import { isEntitlementActive } from '@/lib/entitlement';
import { fetchEntitlement, purchasePlan, restorePurchases } from '@/services/billing';
import { api, createServiceThunk } from '@/store/api';
import { selectPendingRequest, setPendingRequest } from '@/store/billingRequestSlice';
import { cacheEntitlement, selectEntitlement } from '@/store/entitlementSlice';

function replaceEntitlement(dispatch, entitlement) {
	dispatch(cacheEntitlement(entitlement));
	dispatch(api.util.invalidateTags(['Entitlement']));
}

/** The thunk resolves to `{ data }` or `{ error }`, or to null while another request is pending. */
function createRequestThunk(requestName, service, argument) {
	return async (dispatch, getState) => {
		if (selectPendingRequest(getState()) !== null) return null;
		dispatch(setPendingRequest(requestName));
		const result = await dispatch(createServiceThunk(service, argument));
		if (result.data) replaceEntitlement(dispatch, result.data);
		dispatch(setPendingRequest(null));
		return result;
	};
}

export function requestPurchase(plan) {
	return createRequestThunk('purchase', purchasePlan, plan);
}

export function requestPurchaseRestore() {
	return createRequestThunk('restore', restorePurchases);
}

/** Creates a thunk that replaces the cache with the store's response, and keeps it on a failure. */
export function refreshEntitlement() {
	return async (dispatch, getState, extra) => {
		const initialEntitlement = selectEntitlement(getState());
		const hasGracePeriodEnded =
			initialEntitlement.isPaid && !isEntitlementActive(initialEntitlement, extra.clock.getNow());
		if (hasGracePeriodEnded) dispatch(api.util.invalidateTags(['Entitlement']));

		const { data } = await dispatch(createServiceThunk(fetchEntitlement));
		// A purchase or restore that finished in the meantime is newer than this response.
		const isStale = selectEntitlement(getState()) !== initialEntitlement;
		if (data && !isStale) replaceEntitlement(dispatch, data);
	};
}
