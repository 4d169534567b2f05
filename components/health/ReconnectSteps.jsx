import { Platform, View } from 'react-native';

import OpenHealthSettingsButton from '@/components/health/OpenHealthSettingsButton';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

const { steps, buttonLabel } = Platform.select({
	android: {
		steps: [
			'Open Health Connect and tap App permissions.',
			'Choose Weekdiff and turn on Allow all.',
			'Under Additional access, turn on Access past data.',
		],
		buttonLabel: 'Open Health Connect',
	},
	default: {
		steps: [
			'Open the Health app and tap your profile picture.',
			'Under Privacy, tap Apps, then Weekdiff.',
			'Turn on Sleep, Steps, Workouts and Mindful Minutes.',
		],
		buttonLabel: 'Open the Health app',
	},
});

export default function ReconnectSteps() {
	return (
		<View className="gap-2.5">
			<Card className="gap-3">
				{steps.map((step, index) => (
					<View key={step} accessible className="flex-row items-start gap-3">
						<View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-border px-1.5">
							<Text variant="version">{index + 1}</Text>
						</View>
						<Text className="flex-1 pt-px">{step}</Text>
					</View>
				))}
			</Card>
			<OpenHealthSettingsButton label={buttonLabel} />
		</View>
	);
}
