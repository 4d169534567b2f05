import { getGoalDraft, getGoals, removeGoal, saveGoal } from '@/services/goals';
import { api, createServiceQuery } from '@/store/api';

const goalsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getGoals: build.query({
			queryFn: createServiceQuery(getGoals),
			providesTags: ['Goals', 'History', 'Entitlement'],
		}),
		getGoalDraft: build.query({
			queryFn: createServiceQuery(getGoalDraft),
			providesTags: ['Goals', 'Entitlement'],
		}),
		saveGoal: build.mutation({
			queryFn: createServiceQuery(saveGoal),
			invalidatesTags: ['Goals'],
		}),
		removeGoal: build.mutation({
			queryFn: createServiceQuery(removeGoal),
			invalidatesTags: ['Goals'],
		}),
	}),
});

export const {
	useGetGoalsQuery,
	useGetGoalDraftQuery,
	useSaveGoalMutation,
	useRemoveGoalMutation,
} = goalsApi;
