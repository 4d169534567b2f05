import { getPatterns } from '@/services/patterns';
import { api, createServiceQuery } from '@/store/api';

const patternsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getPatterns: build.query({
			queryFn: createServiceQuery(getPatterns),
			providesTags: ['History', 'Moments', 'Entitlement'],
		}),
	}),
});

export const { useGetPatternsQuery } = patternsApi;
