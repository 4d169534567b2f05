import { reconcileNotifications } from '@/services/notifications';
import { syncHealthData } from '@/services/sync/syncHealthData';
import { api, createServiceThunk } from '@/store/api';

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
