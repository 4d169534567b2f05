import SubjectLabel from '@/components/SubjectLabel';
import { ListGroup, ListRow } from '@/components/ui/list';

const READ_TYPES = [
	{ subject: 'sleep_minutes', description: 'Time each night' },
	{ subject: 'steps', description: 'Total each day' },
	{ subject: 'workout_count', description: 'Count and time' },
	{ subject: 'mindful_minutes', description: 'Mindful minutes' },
];

export default function ReadTypeList() {
	return (
		<ListGroup>
			{READ_TYPES.map(({ subject, description }) => (
				<ListRow key={subject} label={<SubjectLabel subject={subject} />} value={description} />
			))}
		</ListGroup>
	);
}
