import { getLockedVersionCount, getProducts } from '@/services/billing';
import { api, createServiceQuery } from '@/store/api';

const billingApi = api.injectEndpoints({
	endpoints: (build) => ({
		getProducts: build.query({ queryFn: createServiceQuery(getProducts), keepUnusedDataFor: 0 }),
		getLockedVersionCount: build.query({
			queryFn: createServiceQuery(getLockedVersionCount),
			providesTags: ['History', 'Entitlement'],
		}),
	}),
});

export const { useGetProductsQuery, useGetLockedVersionCountQuery } = billingApi;
