import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useRestoreBackupMutation } from '@/store/backupApi';
import { completeOnboarding } from '@/store/onboardingSlice';
import { updateSettings } from '@/store/settingsSlice';

/** Restores the database, then the settings once it has committed, then opens the Changelog. */
export function useRestoreBackup() {
	const router = useRouter();
	const dispatch = useDispatch();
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
		showSuccessToast('Backup restored');
		router.dismissTo('/');
	}

	return { restoreBackup, isRestoring: isLoading || isSuccess, progress };
}
