import { View } from 'react-native';

import { HEALTH_STATES } from '@/components/settings/healthStates';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { cn } from '@/lib/classNames';

export default function HealthStatusCard({ state, lastSuccessAt }) {
	const { formatDateTime } = useDateFormats();
	const { label, icon, message } = HEALTH_STATES[state];
	const isConnected = state === 'connected';

	return (
		<Card className="gap-3">
			<View className="flex-row items-center gap-3">
				<View
					className={cn(
						'h-12 w-12 items-center justify-center rounded-full',
						isConnected ? 'bg-primary' : 'bg-border',
					)}
				>
					<Icon name={icon} size={24} color={isConnected ? 'primaryForeground' : 'foreground'} />
				</View>
				<View className="flex-1">
					<Text variant="headline" role="heading">
						{label}
					</Text>
					<Text variant="secondary">
						{lastSuccessAt === null
							? 'Not synced yet'
							: `Last synced ${formatDateTime(lastSuccessAt)}`}
					</Text>
				</View>
			</View>
			<Text>{message}</Text>
		</Card>
	);
}
