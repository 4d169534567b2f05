import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useGetCheckInQuery } from '@/store/checkInApi';
import { useGetNotificationPermissionQuery } from '@/store/notificationsApi';
import { requestReconciliation } from '@/store/notificationThunks';
import { selectIsOnboarded } from '@/store/onboardingSlice';
import { selectSettingsFault } from '@/store/persistenceSlice';
import { selectSettings } from '@/store/settingsSlice';

function getAnsweredWeekId(checkIn) {
	return checkIn && !Object.values(checkIn.choices).includes(null) ? checkIn.weekId : null;
}

/**
 * Reconciles the pending notifications on launch, on foreground and when an input changes.
 *
 * It stays mounted when Delete all data resets onboarding, so that an empty schedule follows any
 * reconciliation that overlapped the deletion.
 */
export default function NotificationScheduler() {
	const dispatch = useDispatch();
	const isOnboarded = useSelector(selectIsOnboarded);
	const settings = useSelector(selectSettings);
	const areSettingsUnreadable = useSelector(selectSettingsFault) === 'unreadable';
	const { data: permission, refetch: refetchPermission } = useGetNotificationPermissionQuery();
	const checkInQuery = useGetCheckInQuery(undefined, { skip: !isOnboarded });

	const isInputUnknown =
		isOnboarded && (permission === undefined || checkInQuery.isLoading || areSettingsUnreadable);
	const isEnabled = isOnboarded && permission === 'granted';
	const answeredWeekId = getAnsweredWeekId(checkInQuery.data);

	const reconcileSchedule = useCallback(() => {
		if (!isInputUnknown) dispatch(requestReconciliation({ isEnabled, settings, answeredWeekId }));
	}, [dispatch, isInputUnknown, isEnabled, settings, answeredWeekId]);

	useForegroundEffect(refetchPermission);
	useForegroundEffect(reconcileSchedule);

	return null;
}
