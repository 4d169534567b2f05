import { View } from 'react-native';

import { HEALTH_STATES } from '@/components/settings/healthStates';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';

// Above this scale, "Disconnected" does not fit beside the icon on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.3;

export default function HealthStatusCard({ state, lastSuccessAt }) {
	const { formatDateTime } = useDateFormats();
	const { label, icon, message } = HEALTH_STATES[state];

	return (
		<Card className="gap-3">
			<View className="flex-row items-center gap-3">
				<IconCircle icon={icon} variant={state === 'connected' ? 'primary' : 'muted'} />
				<View className="flex-1">
					<Text variant="headline" role="heading" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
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
