import FileScreenIntro from '@/components/backup/FileScreenIntro';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionFootnote } from '@/components/ui/section';
import { useDateFormats } from '@/hooks/useDateFormats';
import { countBackupVersions } from '@/lib/backup/backupCounts';
import { formatInteger } from '@/lib/textFormats';

export default function BackupPreview({ fileName, backup }) {
	const { formatDateTime } = useDateFormats();
	const rows = [
		{ icon: 'layers-outline', label: 'Versions', count: countBackupVersions(backup) },
		{
			icon: 'chatbubble-ellipses-outline',
			label: 'Check-in answers',
			count: backup.answers.length,
		},
		{ icon: 'create-outline', label: 'Notes', count: backup.notes.length },
		{ icon: 'compass-outline', label: 'Goals', count: backup.goals.length },
		{ icon: 'flag-outline', label: 'Moments', count: backup.moments.length },
	];

	return (
		<>
			<FileScreenIntro
				title={`Backup from ${formatDateTime(backup.createdAt)}`}
				message={fileName}
			/>
			<ListGroup>
				{rows.map(({ icon, label, count }) => (
					<ListRow
						key={label}
						icon={icon}
						label={label}
						value={formatInteger(count)}
						aria-label={`${label}: ${count}`}
					/>
				))}
			</ListGroup>
			<SectionFootnote>
				Restoring replaces the history and settings that Weekdiff has on this phone.
			</SectionFootnote>
		</>
	);
}
