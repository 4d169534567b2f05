import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { describeBackupError } from '@/lib/backup/backupErrorText';

const STEPS = [
	{
		icon: 'document-outline',
		label: 'Choose your backup',
		description: 'Its name starts with “weekdiff-backup”.',
	},
	{
		icon: 'eye-outline',
		label: 'Check what is in it',
		description: 'Nothing changes until you confirm.',
	},
	{
		icon: 'layers-outline',
		label: 'Get every version back',
		description: 'With your answers, notes, goals and moments.',
	},
];

export default function RestoreIntro({ error }) {
	return (
		<>
			<ScreenIntro
				title="Bring your history back."
				message="Use a backup file that you saved from Weekdiff."
			/>
			{error && (
				<Banner variant="error" title="Nothing was changed" message={describeBackupError(error)} />
			)}
			<ListGroup>
				{STEPS.map((step) => (
					<ListRow key={step.label} {...step} />
				))}
			</ListGroup>
		</>
	);
}
