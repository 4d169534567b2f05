import { router } from 'expo-router';
import { useEffect } from 'react';

import { useHealthSync } from '@/hooks/useHealthSync';
import { useDependencies } from '@/hooks/useDependencies';
import { getWeekId, getWeekOffset } from '@/lib/weeks';
import { useLazyGetLatestVersionQuery } from '@/store/reportsApi';

function isUpToDate(version, now) {
	return version?.status === 'closed' && getWeekOffset(version.weekId, getWeekId(now)) <= 1;
}

/** Opens the check-in or the latest report when a notification is tapped. */
export function useNotificationTaps() {
	const { notifications, clock } = useDependencies();
	const runSync = useHealthSync();
	const [fetchLatestVersion] = useLazyGetLatestVersionQuery();

	useEffect(() => {
		async function openLatestReport() {
			const { data: storedVersion } = await fetchLatestVersion();
			if (!isUpToDate(storedVersion, clock.getNow())) await runSync();

			const { data: version } = await fetchLatestVersion();
			if (version) {
				router.navigate(`/report/${version.weekId}`);
			} else {
				if (router.canDismiss()) router.dismissAll();
				router.navigate('/');
			}
		}

		return notifications.subscribeToTaps(({ target, weekId }) => {
			if (target === 'check_in') {
				const isLate = getWeekOffset(weekId, getWeekId(clock.getNow())) === 1;
				router.navigate(isLate ? `/check-in?weekId=${weekId}` : '/check-in');
			} else {
				openLatestReport();
			}
		});
	}, [notifications, clock, runSync, fetchLatestVersion]);
}
