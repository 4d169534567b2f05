import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useVersionDates } from '@/hooks/useVersionDates';
import { cn } from '@/lib/classNames';

/** The frame of a row. A screen reader speaks its version, its dates and `spokenContent`. */
export default function VersionCard({
	version,
	isLatest = false,
	spokenContent,
	onPress,
	children,
}) {
	const { versionNumber, status, isLocked } = version;
	const dateRange = useVersionDates(version);
	const isInProgress = status === 'open';
	const spokenDates = isInProgress ? `${dateRange}, in progress` : dateRange;

	return (
		<Card
			aria-label={`Version ${versionNumber}, ${spokenDates}. ${spokenContent}`}
			onPress={onPress}
			className={isLatest ? 'gap-2.5' : 'gap-1.5'}
		>
			<View className="flex-row items-center gap-2">
				<View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
					<View className={cn(isLatest && 'rounded-lg bg-primary px-2 py-0.5')}>
						<Text variant="version" className={cn(isLatest && 'text-primary-foreground')}>
							v{versionNumber}
						</Text>
					</View>
					<Text variant="secondary" className="shrink">
						{dateRange}
					</Text>
					{isInProgress && <Badge icon="time-outline" label="In progress" />}
				</View>
				<Icon
					name={isLocked ? 'lock-closed' : 'chevron-forward'}
					size={16}
					color="mutedForeground"
				/>
			</View>
			{children}
		</Card>
	);
}
