import { View } from 'react-native';

import BeforeAfterRow from '@/components/BeforeAfterRow';
import StatRow from '@/components/StatRow';
import SubjectRow from '@/components/SubjectRow';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { explainGoalStatus, formatPeriodMean, getGoalTitle } from '@/lib/goalFormats';

const STATUS_BADGES = {
	closer: { label: 'Moving closer', icon: 'navigate' },
	away: { label: 'Moving away', icon: 'return-down-back' },
	steady: { label: 'Steady', icon: 'reorder-two' },
	unknown: { label: 'Not known yet', icon: 'hourglass-outline' },
};

export default function GoalSummary({ goal }) {
	const { subject, sleepBasis, status, before, after } = goal.progress;
	const explanation = explainGoalStatus(goal.progress);

	return (
		<View className="gap-2">
			<SubjectRow subject={subject} sleepBasis={sleepBasis}>
				<Badge {...STATUS_BADGES[status]} />
			</SubjectRow>
			<BeforeAfterRow beforeAfter={goal.progress}>
				<Text variant="headline">{getGoalTitle(goal)}</Text>
			</BeforeAfterRow>
			<StatRow
				className="mt-1"
				stats={[
					{ label: '4 weeks before', value: formatPeriodMean(subject, before) },
					{ label: 'Last 4 weeks', value: formatPeriodMean(subject, after) },
				]}
			/>
			{explanation && <Text variant="secondary">{explanation}</Text>}
			{goal.isReadOnly && (
				<View className="flex-row items-center gap-1.5">
					<Icon name="lock-closed" size={13} color="mutedForeground" />
					<Text variant="caption">Read-only</Text>
				</View>
			)}
		</View>
	);
}
