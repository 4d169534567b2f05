import FileExportScreen from '@/components/backup/FileExportScreen';
import { useShareCsvFileMutation } from '@/store/backupApi';

const INTRO = {
	title: 'One row for every version.',
	message: 'A CSV file that opens in any spreadsheet app.',
};

const CONTENTS = [
	{ icon: 'layers-outline', label: 'Version numbers and dates' },
	{ icon: 'pulse-outline', label: 'Health values and days recorded' },
	{ icon: 'chatbubble-ellipses-outline', label: 'Check-in answers' },
	{ icon: 'flag-outline', label: 'Notes and moments' },
];

export default function ExportScreen() {
	const [shareFile, { isLoading }] = useShareCsvFileMutation();

	return (
		<FileExportScreen
			title="Export"
			intro={INTRO}
			contents={CONTENTS}
			footnote="Missing values are empty cells, never zero. A spreadsheet cannot be restored: use a backup for that."
			action={{
				label: 'Save spreadsheet',
				errorMessage: 'The spreadsheet could not be created',
				shareFile,
				isLoading,
			}}
		/>
	);
}
