import { reconcileNotifications } from '@/services/notifications';
import { syncHealthData } from '@/services/sync/syncHealthData';
import { api, createServiceQuery } from '@/store/api';

/**
 * Creates a thunk that resolves to `{ data }` or `{ error }`. Background work is not a mutation,
 * because RTK Query defers every tag invalidation while one is pending.
 */
function createServiceThunk(service, argument) {
	return (dispatch, getState, extra) => createServiceQuery(service)(argument, { extra, getState });
}

export function syncInBackground() {
	return async (dispatch) => {
		const result = await dispatch(createServiceThunk(syncHealthData));
		if (!result.error) dispatch(api.util.invalidateTags(['History', 'SourceStatus']));
		return result;
	};
}

export function reconcileInBackground(scheduleOptions) {
	return createServiceThunk(reconcileNotifications, scheduleOptions);
}
