import { addDays } from 'date-fns/addDays';

import SubjectLabel from '@/components/SubjectLabel';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SUBJECTS } from '@/constants/subjects';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { getLocalDate } from '@/lib/weeks';

export default function HealthTypeList({ types }) {
	const { clock } = useDependencies();
	const { formatDate } = useDateFormats();

	function formatLatestDate(latestDate) {
		const now = clock.getNow();
		if (latestDate === null) return 'None yet';
		if (latestDate === getLocalDate(now)) return 'Today';
		if (latestDate === getLocalDate(addDays(now, -1))) return 'Yesterday';
		return formatDate(latestDate);
	}

	return (
		<ListGroup>
			{types.map(({ metric, latestDate }) => (
				<ListRow
					key={metric}
					aria-label={`${SUBJECTS[metric].label}, ${formatLatestDate(latestDate)}`}
					label={<SubjectLabel subject={metric} />}
					value={formatLatestDate(latestDate)}
				/>
			))}
		</ListGroup>
	);
}
