import { View } from 'react-native';

import BeforeAfterRow from '@/components/BeforeAfterRow';
import SubjectRow from '@/components/SubjectRow';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CHANGE_KINDS } from '@/constants/changeKinds';
import { cn } from '@/lib/classNames';
import { formatSubjectValue } from '@/lib/subjectFormats';

function PeriodMean({ label, value, valueClassName }) {
	return (
		<View accessible aria-label={`${label}: ${value}`} className="shrink">
			<Text variant="caption">{label}</Text>
			<Text variant="title" className={cn('max-[359px]:text-secondary', valueClassName)}>
				{value}
			</Text>
		</View>
	);
}

export default function MomentFindingCard({ finding }) {
	const { subject, sleepBasis, kind, before, after } = finding;

	return (
		<Card testID={`moment-finding-${subject}`} className="gap-2">
			<SubjectRow subject={subject} sleepBasis={sleepBasis}>
				{kind ? (
					<Badge {...CHANGE_KINDS[kind]} />
				) : (
					<Text variant="secondary">No notable change</Text>
				)}
			</SubjectRow>
			<BeforeAfterRow beforeAfter={finding}>
				<View className="flex-row flex-wrap gap-2 max-[359px]:gap-1">
					<PeriodMean
						label="Before"
						value={formatSubjectValue(subject, before.mean)}
						valueClassName="text-muted-foreground"
					/>
					<View className="justify-center pt-4">
						<Icon name="arrow-forward" size={14} color="mutedForeground" />
					</View>
					<PeriodMean label="After" value={formatSubjectValue(subject, after.mean)} />
				</View>
			</BeforeAfterRow>
		</Card>
	);
}
