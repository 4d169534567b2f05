import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from '@/components/Logo';
import ExampleVersion from '@/components/onboarding/ExampleVersion';
import FeatureRow from '@/components/onboarding/FeatureRow';
import FooterLink from '@/components/onboarding/FooterLink';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';

// In a shorter window, the example would move the headline out of the first viewport.
const MIN_HEIGHT_FOR_LEADING_EXAMPLE = 660;

export default function WelcomeScreen() {
	const insets = useSafeAreaInsets();
	const { height, fontScale } = useWindowDimensions();
	const isExampleFirst = height / fontScale >= MIN_HEIGHT_FOR_LEADING_EXAMPLE;

	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<ScreenBody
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
					<FeatureRow
						icon="calendar-clear-outline"
						title="One report, every Monday"
						description="No streaks, scores or daily tasks."
					/>
					<FeatureRow
						icon="lock-closed-outline"
						title="It stays on your phone"
						description="No account. Health data is only read."
					/>
				</View>
				{!isExampleFirst && <ExampleVersion />}
				<View className="mt-auto flex-row flex-wrap justify-center">
					<FooterLink label="Restore from a file" href="/restore" />
					<FooterLink label="Privacy" href="/privacy" />
				</View>
			</ScreenBody>
		</View>
	);
}
