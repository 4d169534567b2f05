import { getChangelogPage, getHealthConnection } from '@/services/changelog';
import { api, createServiceQuery } from '@/store/api';

export const changelogApi = api.injectEndpoints({
	endpoints: (build) => ({
		getChangelog: build.infiniteQuery({
			infiniteQueryOptions: {
				initialPageParam: 0,
				getNextPageParam: (lastPage, pages) => (lastPage.hasNextPage ? pages.length : undefined),
			},
			queryFn: createServiceQuery((context, { pageParam }) => getChangelogPage(context, pageParam)),
			providesTags: ['History', 'Notes', 'Moments', 'Entitlement'],
		}),
		getHealthConnection: build.query({
			queryFn: createServiceQuery(getHealthConnection),
			providesTags: ['History', 'SourceStatus'],
		}),
	}),
});

export const { useGetChangelogInfiniteQuery, useGetHealthConnectionQuery } = changelogApi;
