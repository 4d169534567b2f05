import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useHealthSync } from '@/hooks/useHealthSync';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRestoreBackupMutation } from '@/store/backupApi';
import { completeOnboarding, markCheckInSetupOffered } from '@/store/onboardingSlice';
import { updateSettings } from '@/store/settingsSlice';

/** Restores the database, then the settings once it has committed, then opens the Changelog. */
export function useRestoreBackup() {
	const router = useRouter();
	const dispatch = useDispatch();
	const runSync = useHealthSync();
	const { requestPermission } = useNotificationPermission();
	const [restoreDatabase, { isLoading, isSuccess }] = useRestoreBackupMutation();
	const [progress, setProgress] = useState(0);

	async function restoreBackup(backup) {
		setProgress(0);
		const { error } = await restoreDatabase({ backup, onProgress: setProgress });
		if (error) {
			showErrorToast('The backup could not be restored. Nothing was changed.');
			return;
		}
		dispatch(updateSettings(backup.settings));
		dispatch(completeOnboarding());
		if (backup.answers.length > 0) dispatch(markCheckInSetupOffered());
		showSuccessToast('Backup restored');
		router.dismissTo('/');

		runSync();
		// The system permission does not move to a new phone with the settings.
		if (backup.settings.reminderNotify || backup.settings.reportNotify) requestPermission();
	}

	return { restoreBackup, isRestoring: isLoading || isSuccess, progress };
}
