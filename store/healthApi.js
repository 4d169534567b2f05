import { getHealthSourceDetails, getHealthSourceStatus } from '@/services/sourceStatus';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { api, createServiceQuery } from '@/store/api';

export const healthApi = api.injectEndpoints({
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
		syncHealthData: build.mutation({
			queryFn: createServiceQuery(syncHealthData),
			invalidatesTags: ['History', 'SourceStatus'],
		}),
	}),
});

export const {
	useGetHealthSourceStatusQuery,
	useGetHealthSourceDetailsQuery,
	useConnectHealthSourceMutation,
	useSyncHealthDataMutation,
} = healthApi;
