import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '@/components/ui/toast';
import { requestHealthSync } from '@/store/healthThunks';

const READ_FAILURE_MESSAGES = {
	failed: 'Health data could not be read',
	unavailable: 'Health data is not available on this device',
	update_required: 'Health Connect needs an update',
};

/** Returns the state and the handler of pull to refresh. A failure shows a toast. */
export function useHealthRefresh() {
	const dispatch = useDispatch();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function refreshHealthData() {
		setIsRefreshing(true);
		const { data: readStatus, error } = await dispatch(requestHealthSync());
		setIsRefreshing(false);
		if (error) {
			showErrorToast('Your versions could not be refreshed');
		} else if (readStatus in READ_FAILURE_MESSAGES) {
			showErrorToast(READ_FAILURE_MESSAGES[readStatus]);
		}
	}

	return { isRefreshing, refreshHealthData };
}
