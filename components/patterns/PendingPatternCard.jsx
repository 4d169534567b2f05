import { View } from 'react-native';

import SubjectRow from '@/components/SubjectRow';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/useTheme';
import { PATTERN_RANGES } from '@/lib/patterns/ranges';
import { MIN_PATTERN_WEEK_COUNT } from '@/lib/patterns/trend';
import { formatRequiredWeeks } from '@/lib/requiredWeeks';

function WeekSegments({ subject, valueCount }) {
	const { colors, getSubjectColors } = useTheme();
	const filledColor = getSubjectColors(subject).chart;

	return (
		<View aria-hidden className="flex-row gap-1">
			{Array.from({ length: MIN_PATTERN_WEEK_COUNT }, (_, index) => (
				<View
					key={index}
					className="h-1.5 flex-1 rounded-full"
					style={{ backgroundColor: index < valueCount ? filledColor : colors.border }}
				/>
			))}
		</View>
	);
}

export default function PendingPatternCard({ pattern, onSelectRange }) {
	const { subject, sleepBasis, valueCount, sufficientRangeId, requiredWeekCount } = pattern;
	const isDelayedByGap = requiredWeekCount > MIN_PATTERN_WEEK_COUNT - valueCount;

	return (
		<Card variant="missing" testID={`pattern-${subject}`} className="gap-2.5">
			<SubjectRow subject={subject} sleepBasis={sleepBasis}>
				{valueCount > 0 && (
					<Text variant="secondary">
						{valueCount} of {MIN_PATTERN_WEEK_COUNT} weeks
					</Text>
				)}
			</SubjectRow>
			<WeekSegments subject={subject} valueCount={valueCount} />
			<Text variant="secondary">
				{isDelayedByGap && 'This range has a gap. '}
				{sufficientRangeId
					? 'A longer range has enough weeks.'
					: formatRequiredWeeks(subject, requiredWeekCount)}
			</Text>
			{sufficientRangeId && (
				<Button
					variant="text"
					label={`Show ${PATTERN_RANGES[sufficientRangeId].label.toLowerCase()}`}
					className="-my-3 self-start px-0"
					onPress={() => onSelectRange(sufficientRangeId)}
				/>
			)}
		</Card>
	);
}
