import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';

export default function ReportMoments({ moments }) {
	const { formatMonthDay } = useDateFormats();

	return (
		<ListGroup className="mt-1.5">
			{moments.map(({ id, title, date }) => (
				<ListRow
					key={id}
					icon="flag"
					label={
						<Text variant="strong" className="shrink">
							{title}
						</Text>
					}
					description={`Moment on ${formatMonthDay(date)}`}
					onPress={() => router.push(`/moment/${id}`)}
				/>
			))}
		</ListGroup>
	);
}
