import { reconcileNotifications } from '@/services/notifications';
import { createServiceThunk } from '@/store/api';

export function requestReconciliation(scheduleOptions) {
	return createServiceThunk(reconcileNotifications, scheduleOptions);
}
