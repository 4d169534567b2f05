import { getChangelogPage, getHealthConnection } from '@/services/changelog';
import { api, createPagedQuery, createServiceQuery } from '@/store/api';

const changelogApi = api.injectEndpoints({
	endpoints: (build) => ({
		getChangelog: build.infiniteQuery({
			...createPagedQuery(getChangelogPage),
			providesTags: ['History', 'Notes', 'Moments', 'Entitlement'],
		}),
		getHealthConnection: build.query({
			queryFn: createServiceQuery(getHealthConnection),
			providesTags: ['History', 'SourceStatus'],
		}),
	}),
});

export const { useGetChangelogInfiniteQuery, useGetHealthConnectionQuery } = changelogApi;
