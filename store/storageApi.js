import { deleteAllData, eraseUnopenedDatabase } from '@/services/deleteAllData';
import { openDatabase } from '@/services/openDatabase';
import { api, createServiceQuery, DATABASE_TAGS } from '@/store/api';
import { markReturningUser, selectIsOnboarded } from '@/store/onboardingSlice';
import { resetUserState } from '@/store/resetUserState';

async function resetStateOnSuccess(argument, { dispatch, queryFulfilled }) {
	try {
		await queryFulfilled;
	} catch {
		// The caller reports the error. The tables may already be empty.
		dispatch(api.util.invalidateTags(DATABASE_TAGS));
		return;
	}
	dispatch(resetUserState());
	dispatch(api.util.resetApiState());
}

const storageApi = api.injectEndpoints({
	endpoints: (build) => ({
		openDatabase: build.mutation({ queryFn: createServiceQuery(openDatabase) }),
		deleteAllData: build.mutation({
			queryFn: createServiceQuery(deleteAllData),
			onQueryStarted: resetStateOnSuccess,
		}),
		eraseUnopenedDatabase: build.mutation({
			queryFn: createServiceQuery(eraseUnopenedDatabase),
			onQueryStarted: resetStateOnSuccess,
		}),
	}),
});

/** Opens the database and keeps a user with stored data out of onboarding. Gives `{ error }`. */
export function prepareDatabase() {
	return async (dispatch, getState) => {
		const isOnboarded = selectIsOnboarded(getState());
		const { data, error } = await dispatch(
			storageApi.endpoints.openDatabase.initiate({ isOnboarded }, { track: false }),
		);
		if (data?.isReturningUser) dispatch(markReturningUser());
		return { error };
	};
}

export const { useDeleteAllDataMutation, useEraseUnopenedDatabaseMutation } = storageApi;
