import {
	getNotificationPermission,
	openNotificationSettings,
	requestNotificationPermission,
} from '@/services/notifications';
import { api, createServiceQuery } from '@/store/api';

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
