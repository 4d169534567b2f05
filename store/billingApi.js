import { isEntitlementActive } from '@/lib/entitlement';
import {
	fetchEntitlement,
	getLockedVersionCount,
	getProducts,
	purchasePlan,
	restorePurchases,
} from '@/services/billing';
import { api, createServiceQuery, createServiceThunk } from '@/store/api';
import { cacheEntitlement, selectEntitlement } from '@/store/entitlementSlice';

function replaceEntitlement(dispatch, entitlement) {
	dispatch(cacheEntitlement(entitlement));
	dispatch(api.util.invalidateTags(['Entitlement']));
}

/** Creates a `queryFn` that caches the result of `service` before the mutation resolves. */
function createEntitlementQuery(service) {
	return async (argument, queryApi) => {
		const result = await createServiceQuery(service)(argument, queryApi);
		if (result.data) replaceEntitlement(queryApi.dispatch, result.data);
		return result;
	};
}

const billingApi = api.injectEndpoints({
	endpoints: (build) => ({
		getProducts: build.query({ queryFn: createServiceQuery(getProducts), keepUnusedDataFor: 0 }),
		getLockedVersionCount: build.query({
			queryFn: createServiceQuery(getLockedVersionCount),
			providesTags: ['History', 'Entitlement'],
		}),
		purchasePlan: build.mutation({ queryFn: createEntitlementQuery(purchasePlan) }),
		restorePurchases: build.mutation({ queryFn: createEntitlementQuery(restorePurchases) }),
	}),
});

export const {
	useGetProductsQuery,
	useGetLockedVersionCountQuery,
	usePurchasePlanMutation,
	useRestorePurchasesMutation,
} = billingApi;

/** Creates a thunk that replaces the cache with the store's answer, and keeps it on a failure. */
export function refreshEntitlement() {
	return async (dispatch, getState, extra) => {
		const initialEntitlement = selectEntitlement(getState());
		const hasGracePeriodEnded =
			initialEntitlement.isPaid && !isEntitlementActive(initialEntitlement, extra.clock.getNow());
		if (hasGracePeriodEnded) dispatch(api.util.invalidateTags(['Entitlement']));

		const { data } = await dispatch(createServiceThunk(fetchEntitlement));
		// A purchase or restore that finished in the meantime is newer than this answer.
		const isStale = selectEntitlement(getState()) !== initialEntitlement;
		if (data && !isStale) replaceEntitlement(dispatch, data);
	};
}
