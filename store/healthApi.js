import { getHealthSourceDetails, getHealthSourceStatus } from '@/services/sourceStatus';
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
	}),
});

export const { useGetHealthSourceStatusQuery, useGetHealthSourceDetailsQuery } = healthApi;
