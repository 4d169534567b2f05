import { getMoment, getMomentsPage, removeMoment, saveMoment } from '@/services/moments';
import { api, createPagedQuery, createServiceQuery } from '@/store/api';

const momentsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getMoments: build.infiniteQuery({
			...createPagedQuery(getMomentsPage),
			providesTags: ['Moments', 'History'],
		}),
		getMoment: build.query({
			queryFn: createServiceQuery(getMoment),
			providesTags: ['Moments', 'History'],
		}),
		saveMoment: build.mutation({
			queryFn: createServiceQuery(saveMoment),
			invalidatesTags: ['Moments'],
		}),
		removeMoment: build.mutation({
			queryFn: createServiceQuery(removeMoment),
			invalidatesTags: ['Moments'],
		}),
	}),
});

export const {
	useGetMomentsInfiniteQuery,
	useGetMomentQuery,
	useSaveMomentMutation,
	useRemoveMomentMutation,
} = momentsApi;
