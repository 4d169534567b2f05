import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { requestHealthConnection } from '@/store/healthThunks';
import { completeOnboarding } from '@/store/onboardingSlice';
import { useLazyGetLatestVersionQuery } from '@/store/reportsApi';

/**
 * `startBackfill` requests health access and reads the history. With data, it completes onboarding
 * and opens the latest report above the Changelog.
 *
 * `status` is `idle`, `reading`, `denied`, `empty`, `unavailable`, `update_required` or `failed`.
 * `progress` is from 0 to 1.
 */
export function useHealthBackfill() {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const [getLatestVersion] = useLazyGetLatestVersionQuery();
	const [status, setStatus] = useState('idle');
	const [progress, setProgress] = useState(0);

	async function openLatestReport() {
		const { data: latestVersion } = await getLatestVersion();
		// The user may have left the screen during the backfill.
		if (!navigation.isFocused()) {
			setStatus('idle');
			return;
		}
		dispatch(completeOnboarding());
		router.dismissTo('/');
		if (latestVersion) {
			router.push(`/report/${latestVersion.weekId}`);
		}
	}

	async function startBackfill() {
		setProgress(0);
		setStatus('reading');
		const { data: readStatus, error } = await dispatch(requestHealthConnection(setProgress));
		if (readStatus === 'has_data') {
			await openLatestReport();
		} else {
			setStatus(error || readStatus === 'skipped' ? 'failed' : readStatus);
		}
	}

	return { status, progress, startBackfill };
}
