import { View } from 'react-native';

import BeforeAfterRow from '@/components/BeforeAfterRow';
import MomentDateLabel from '@/components/moments/MomentDateLabel';
import SubjectLabel from '@/components/SubjectLabel';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { CHANGE_KINDS } from '@/constants/changeKinds';
import { rankChanges } from '@/lib/changeItems';
import { formatElapsedWeeks } from '@/lib/momentComparison';
import { formatSubjectValue, getSubjectLabel } from '@/lib/subjectFormats';

function describeChange({ subject, sleepBasis, kind }) {
	return `${getSubjectLabel(subject, sleepBasis)} ${CHANGE_KINDS[kind].label.toLowerCase()}`;
}

function LargestChange({ change }) {
	const { subject, before, after } = change;
	const beforeText = formatSubjectValue(subject, before.mean);
	const afterText = formatSubjectValue(subject, after.mean);

	return (
		<BeforeAfterRow beforeAfter={change}>
			<SubjectLabel subject={subject} sleepBasis={change.sleepBasis} />
			<View
				accessible
				aria-label={`${describeChange(change)}, from ${beforeText} to ${afterText}`}
				className="mt-0.5 flex-row flex-wrap items-center gap-x-1.5"
			>
				<Text variant="strong" className="text-muted-foreground">
					{beforeText}
				</Text>
				<Icon name="arrow-forward" size={14} color="mutedForeground" />
				<Text variant="strong">{afterText}</Text>
			</View>
		</BeforeAfterRow>
	);
}

/** Lists the `Badge` props that say how far the comparison is, and why it has no change. */
function listStateBadges({ state, afterWeekCount, findings }) {
	if (state === 'waiting') return [{ icon: 'hourglass-outline', label: 'Waiting for data' }];
	const badges = [];
	if (!findings.some(({ isComparable }) => isComparable)) {
		badges.push({ icon: CHANGE_KINDS.missing.icon, label: 'Not enough data' });
	} else if (findings.every(({ kind }) => kind === null)) {
		badges.push({ icon: 'reorder-two', label: 'No notable change' });
	}
	if (state === 'partial') {
		badges.push({ icon: 'hourglass-outline', label: formatElapsedWeeks(afterWeekCount) });
	}
	return badges;
}

export default function MomentSummary({ moment }) {
	const [largestChange, ...otherChanges] = rankChanges(moment.comparison.findings);
	const changeBadges = otherChanges.map((change) => ({
		icon: CHANGE_KINDS[change.kind].icon,
		label: describeChange(change),
	}));
	const badges = [...changeBadges, ...listStateBadges(moment.comparison)];

	return (
		<View className="gap-2">
			<View className="flex-row items-center justify-between gap-2">
				<MomentDateLabel moment={moment} />
				<Icon name="chevron-forward" size={16} color="mutedForeground" />
			</View>
			<Text variant="headline">{moment.title}</Text>
			{largestChange && (
				<>
					<Separator className="my-0.5" />
					<LargestChange change={largestChange} />
				</>
			)}
			{badges.length > 0 && (
				<View className="mt-1 flex-row flex-wrap gap-1.5">
					{badges.map((badge) => (
						<Badge key={badge.label} {...badge} />
					))}
				</View>
			)}
		</View>
	);
}
