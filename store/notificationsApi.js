import {
	getNotificationPermission,
	openNotificationSettings,
	reconcileNotifications,
	requestNotificationPermission,
} from '@/services/notifications';
import { api, createServiceQuery, createServiceThunk } from '@/store/api';

const notificationsApi = api.injectEndpoints({
	endpoints: (build) => ({
		getNotificationPermission: build.query({
			queryFn: createServiceQuery(getNotificationPermission),
			providesTags: ['NotificationPermission'],
		}),
		requestNotificationPermission: build.mutation({
			queryFn: createServiceQuery(requestNotificationPermission),
			invalidatesTags: ['NotificationPermission'],
		}),
		openNotificationSettings: build.mutation({
			queryFn: createServiceQuery(openNotificationSettings),
		}),
	}),
});

export const {
	useGetNotificationPermissionQuery,
	useRequestNotificationPermissionMutation,
	useOpenNotificationSettingsMutation,
} = notificationsApi;

export function requestReconciliation(scheduleOptions) {
	return createServiceThunk(reconcileNotifications, scheduleOptions);
}
