import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { ListGroup, ListRow } from '@/components/ui/list';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SectionFootnote } from '@/components/ui/section';
import { useDateFormats } from '@/hooks/useDateFormats';
import { countBackupVersions } from '@/lib/backup/backupCounts';
import { formatInteger } from '@/lib/textFormats';
import { getLocalDate } from '@/lib/weeks';

export default function BackupPreview({ fileName, backup }) {
	const { formatDate, formatTime } = useDateFormats();
	const createdAt = parseISO(backup.createdAt);
	const dateText = formatDate(getLocalDate(createdAt));
	const timeText = formatTime(lightFormat(createdAt, 'HH:mm'));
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
			<ScreenIntro title={`Backup from ${dateText}, ${timeText}`} message={fileName} />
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
