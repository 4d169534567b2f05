import FileExportScreen from '@/components/backup/FileExportScreen';
import { useShareBackupFileMutation } from '@/store/backupApi';

const INTRO = {
	title: 'Keep a copy of your history.',
	message: 'This phone holds the only copy. A backup file brings it back, here or on a new phone.',
};

const CONTENTS = [
	{ icon: 'pulse-outline', label: 'Health data for every week' },
	{ icon: 'chatbubble-ellipses-outline', label: 'Check-in answers and notes' },
	{ icon: 'flag-outline', label: 'Goals and moments' },
	{ icon: 'settings-outline', label: 'Settings' },
];

export default function BackupScreen() {
	const [shareFile, { isLoading }] = useShareBackupFileMutation();

	return (
		<FileExportScreen
			title="Back up"
			intro={INTRO}
			contents={CONTENTS}
			footnote="Reports are rebuilt when you restore. A subscription stays with your store account."
			action={{
				label: 'Save backup file',
				errorMessage: 'The backup could not be created',
				shareFile,
				isLoading,
			}}
		/>
	);
}
