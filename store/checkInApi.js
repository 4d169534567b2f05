import { getCheckIn, saveCheckIn } from '@/services/checkIn';
import { api, createServiceQuery } from '@/store/api';

const checkInApi = api.injectEndpoints({
	endpoints: (build) => ({
		getCheckIn: build.query({
			queryFn: createServiceQuery(getCheckIn),
			providesTags: ['History'],
		}),
		saveCheckIn: build.mutation({
			queryFn: createServiceQuery(saveCheckIn),
			invalidatesTags: ['History'],
		}),
	}),
});

export const { useGetCheckInQuery, useSaveCheckInMutation } = checkInApi;
