import { useState } from 'react';

import BackupPreview from '@/components/backup/BackupPreview';
import RestoreIntro from '@/components/backup/RestoreIntro';
import RestoreProgress from '@/components/backup/RestoreProgress';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { StackScreen } from '@/components/ui/stack-screen';
import { useRestoreBackup } from '@/hooks/useRestoreBackup';
import { usePickBackupFileMutation } from '@/store/backupApi';

const TITLE = 'Restore';

export default function RestoreScreen() {
	const [pickFile, { data: pickedFile, error, isLoading }] = usePickBackupFileMutation();
	const { restoreBackup, isRestoring, progress } = useRestoreBackup();
	const [isDialogOpen, setIsDialogOpen] = useState(false);

	function handleConfirm() {
		setIsDialogOpen(false);
		restoreBackup(pickedFile.backup);
	}

	if (isRestoring) {
		return (
			<StackScreen title={TITLE}>
				<RestoreProgress progress={progress} />
			</StackScreen>
		);
	}

	if (!pickedFile) {
		return (
			<StackScreen
				title={TITLE}
				footer={<Button label="Choose a file" isLoading={isLoading} onPress={() => pickFile()} />}
			>
				<RestoreIntro error={error} />
			</StackScreen>
		);
	}

	const footer = (
		<>
			<Button label="Restore this backup" onPress={() => setIsDialogOpen(true)} />
			<Button variant="text" label="Choose another file" onPress={() => pickFile()} />
		</>
	);
	return (
		<StackScreen title={TITLE} footer={footer}>
			<BackupPreview {...pickedFile} />
			<AlertDialog
				isOpen={isDialogOpen}
				isDestructive
				title="Replace with this backup?"
				message="Any versions, answers, notes, goals and moments on this phone will be replaced. This cannot be undone."
				confirmLabel="Replace and restore"
				onConfirm={handleConfirm}
				onCancel={() => setIsDialogOpen(false)}
			/>
		</StackScreen>
	);
}
