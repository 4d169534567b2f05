import PatternChart from '@/components/patterns/PatternChart';
import SubjectRow from '@/components/SubjectRow';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { describePattern } from '@/lib/patterns/patternText';

const DIRECTION_BADGES = {
	rising: { label: 'Rising', icon: 'trending-up' },
	falling: { label: 'Falling', icon: 'trending-down' },
	flat: { label: 'Flat', icon: 'remove' },
};

export default function PatternCard({ pattern, moments, dateLabels }) {
	const { subject, sleepBasis, trend } = pattern;

	return (
		<Card testID={`pattern-${subject}`}>
			<SubjectRow subject={subject} sleepBasis={sleepBasis}>
				<Badge {...DIRECTION_BADGES[trend.direction]} />
			</SubjectRow>
			<Text variant="cardTitle" className="mb-2.5 mt-1.5">
				{describePattern(pattern)}
			</Text>
			<PatternChart pattern={pattern} moments={moments} dateLabels={dateLabels} />
		</Card>
	);
}
