import { View } from 'react-native';

import SubjectLabel from '@/components/SubjectLabel';
import { ListGroup } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { AREAS, SUBJECTS } from '@/constants/subjects';

export default function QuestionList() {
	return (
		<ListGroup>
			{AREAS.map((area) => (
				<View key={area} accessible className="gap-0.5 px-4 py-2.5">
					<SubjectLabel subject={area} />
					<Text variant="cardTitle">{SUBJECTS[area].question}</Text>
				</View>
			))}
		</ListGroup>
	);
}
