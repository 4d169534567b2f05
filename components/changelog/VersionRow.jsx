import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import VersionCard from '@/components/changelog/VersionCard';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { listCountBadges } from '@/lib/changelogRows';
import { cn } from '@/lib/classNames';
import { NO_DATA_TEXT } from '@/lib/summary';

function formatSpokenContent({ summary, hasData, moments, note }, badges) {
	const sentences = [
		summary,
		!hasData && NO_DATA_TEXT,
		...badges.map(({ label }) => `${label}.`),
		...moments.map(({ title }) => `Moment: ${title}.`),
		note !== null && `Note: ${note}`,
	];
	return sentences.filter(Boolean).join(' ');
}

function Annotation({ icon, text }) {
	return (
		<View className="flex-row gap-2">
			<View className="pt-0.5">
				<Icon name={icon} size={15} color="mutedForeground" />
			</View>
			<Text variant="secondary" numberOfLines={2} className="flex-1">
				{text}
			</Text>
		</View>
	);
}

function VersionRow({ version, isLatest }) {
	const { weekId, summary, isQuiet, hasData, itemCounts, moments, note } = version;
	const badges = listCountBadges(itemCounts);

	return (
		<VersionCard
			version={version}
			isLatest={isLatest}
			spokenContent={formatSpokenContent(version, badges)}
			onPress={() => router.push(`/report/${weekId}`)}
		>
			<View className="gap-0.5">
				<Text
					variant={isLatest ? 'headline' : 'body'}
					className={cn(isQuiet && !isLatest && 'text-muted-foreground')}
				>
					{summary}
				</Text>
				{!hasData && <Text variant="secondary">{NO_DATA_TEXT}</Text>}
			</View>
			{badges.length > 0 && (
				<View className="mt-1 flex-row flex-wrap gap-1.5">
					{badges.map(({ icon, label }) => (
						<Badge key={label} icon={icon} label={label} />
					))}
				</View>
			)}
			{(moments.length > 0 || note !== null) && (
				<View className="mt-1.5 gap-1.5 border-t border-border pt-3">
					{moments.map(({ id, title }) => (
						<Annotation key={id} icon="flag-outline" text={title} />
					))}
					{note !== null && <Annotation icon="create-outline" text={note} />}
				</View>
			)}
		</VersionCard>
	);
}

export default memo(VersionRow);
