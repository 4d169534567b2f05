import { getComparison, listComparableVersions } from '@/services/comparison';
import { api, createServiceQuery } from '@/store/api';

const comparisonApi = api.injectEndpoints({
	endpoints: (build) => ({
		getComparison: build.query({
			queryFn: createServiceQuery(getComparison),
			providesTags: ['History', 'Entitlement'],
		}),
		listComparableVersions: build.query({
			queryFn: createServiceQuery(listComparableVersions),
			providesTags: ['History'],
		}),
	}),
});

export const { useGetComparisonQuery, useListComparableVersionsQuery } = comparisonApi;
