import { getLatestVersion, getReport } from '@/services/reports';
import { api, createServiceQuery } from '@/store/api';

const reportsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getLatestVersion: build.query({
			queryFn: createServiceQuery(getLatestVersion),
			providesTags: ['History'],
		}),
		getReport: build.query({
			queryFn: createServiceQuery(getReport),
			providesTags: ['History', 'Notes', 'Moments', 'Entitlement'],
		}),
	}),
});

export const { useLazyGetLatestVersionQuery, useGetReportQuery } = reportsApi;
