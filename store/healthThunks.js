import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { api, createServiceThunk } from '@/store/api';

function createHealthThunk(service, argument) {
	return async (dispatch) => {
		const result = await dispatch(createServiceThunk(service, argument));
		// A connection records its state before the transaction that can fail.
		dispatch(
			api.util.invalidateTags(result.error ? ['SourceStatus'] : ['History', 'SourceStatus']),
		);
		return result;
	};
}

export function requestHealthSync() {
	return createHealthThunk(syncHealthData);
}

export function requestHealthConnection(onProgress) {
	return createHealthThunk(connectHealthSource, { onProgress });
}
