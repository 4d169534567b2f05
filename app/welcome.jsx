import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import Logo from '@/components/Logo';
import ExampleVersion from '@/components/onboarding/ExampleVersion';
import { Button } from '@/components/ui/button';
import { FeatureList } from '@/components/ui/feature-list';
import { HeaderlessScreen } from '@/components/ui/headerless-screen';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';

// In a shorter window, the example would move the headline out of the first viewport.
const MIN_HEIGHT_FOR_LEADING_EXAMPLE = 660;

const FEATURES = [
	{
		icon: 'calendar-clear-outline',
		label: 'One report, every Monday',
		detail: 'No streaks, scores or daily tasks.',
	},
	{
		icon: 'lock-closed-outline',
		label: 'It stays on your phone',
		detail: 'No account. Health data is only read.',
	},
];

export default function WelcomeScreen() {
	const { height, fontScale } = useWindowDimensions();
	const isExampleFirst = height / fontScale >= MIN_HEIGHT_FOR_LEADING_EXAMPLE;

	return (
		<HeaderlessScreen
			contentClassName="gap-6 px-6 pb-0 pt-4"
			footer={
				<View className="gap-1 px-2">
					<Button label="Connect health data" onPress={() => router.push('/permission')} />
					<Button variant="text" label="Skip" onPress={() => router.push('/check-in-setup')} />
				</View>
			}
		>
			<View className="flex-row items-center gap-2">
				<Logo />
				<Text variant="title">Weekdiff</Text>
			</View>
			{isExampleFirst && <ExampleVersion />}
			<View className="gap-3.5">
				<Text variant="display" role="heading" className="py-1.5">
					Every week is a new version of you.
				</Text>
				<FeatureList features={FEATURES} labelVariant="strong" />
			</View>
			{!isExampleFirst && <ExampleVersion />}
			<View className="mt-auto flex-row flex-wrap justify-center">
				<TextLink label="Restore from a file" href="/restore" />
				<TextLink label="Privacy" href="/privacy" />
			</View>
		</HeaderlessScreen>
	);
}
