import { getMoment, getMoments, removeMoment, saveMoment } from '@/services/moments';
import { api, createServiceQuery } from '@/store/api';

const momentsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getMoments: build.query({
			queryFn: createServiceQuery(getMoments),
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
	useGetMomentsQuery,
	useGetMomentQuery,
	useSaveMomentMutation,
	useRemoveMomentMutation,
} = momentsApi;
