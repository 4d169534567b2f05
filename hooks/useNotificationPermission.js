import { showErrorToast } from '@/components/ui/toast';
import {
	useGetNotificationPermissionQuery,
	useRequestNotificationPermissionMutation,
} from '@/store/notificationsApi';

/**
 * Returns the system's `permission` (undefined while it loads, `unknown` after a failed read), and
 * `requestPermission`, which shows the system prompt unless the user has answered it before.
 */
export function useNotificationPermission() {
	const { data, isError } = useGetNotificationPermissionQuery();
	const [sendRequest] = useRequestNotificationPermissionMutation();
	const permission = isError ? 'unknown' : data;

	async function requestPermission() {
		if (permission === 'granted' || permission === 'denied') return;
		const { error } = await sendRequest();
		if (error) showErrorToast('Notifications could not be turned on');
	}

	return { permission, requestPermission };
}
