import { getHealthSourceDetails, getHealthSourceStatus } from '@/services/sourceStatus';
import { connectHealthSource } from '@/services/sync/syncHealthData';
import { api, createServiceQuery } from '@/store/api';

const healthApi = api.injectEndpoints({
	endpoints: (build) => ({
		getHealthSourceStatus: build.query({
			queryFn: createServiceQuery(getHealthSourceStatus),
			providesTags: ['SourceStatus'],
		}),
		getHealthSourceDetails: build.query({
			queryFn: createServiceQuery(getHealthSourceDetails),
			providesTags: ['History', 'SourceStatus'],
		}),
		connectHealthSource: build.mutation({
			queryFn: createServiceQuery(connectHealthSource),
			invalidatesTags: ['History', 'SourceStatus'],
		}),
	}),
});

export const {
	useGetHealthSourceStatusQuery,
	useGetHealthSourceDetailsQuery,
	useConnectHealthSourceMutation,
} = healthApi;
