import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '@/components/ui/toast';
import { requestHealthSync } from '@/store/healthThunks';

/** Returns a function that reads health data, closes elapsed weeks and reports a failed write. */
export function useHealthSync() {
	const dispatch = useDispatch();

	return useCallback(async () => {
		const { error } = await dispatch(requestHealthSync());
		if (error) showErrorToast('Your latest data could not be stored. Earlier weeks are unchanged.');
	}, [dispatch]);
}
