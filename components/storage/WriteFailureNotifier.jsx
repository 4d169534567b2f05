import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { showErrorToast } from '@/components/ui/toast';
import { selectLatestWriteFailure } from '@/store/persistenceSlice';

const MESSAGES_BY_SLICE_NAME = {
	settings: 'Your settings could not be saved',
	onboarding: 'Your setup progress could not be saved',
	entitlement: 'Your subscription status could not be saved for offline use',
};

/** Shows a toast for each failed write of persisted state. */
export default function WriteFailureNotifier() {
	const writeFailure = useSelector(selectLatestWriteFailure);

	useEffect(() => {
		if (writeFailure !== null) {
			showErrorToast(MESSAGES_BY_SLICE_NAME[writeFailure.sliceName]);
		}
	}, [writeFailure]);

	return null;
}
