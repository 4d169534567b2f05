import { router } from 'expo-router';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { markCheckInSetupOffered } from '@/store/onboardingSlice';

export default function CheckInSetupOffer() {
	const dispatch = useDispatch();

	function dismissOffer() {
		dispatch(markCheckInSetupOffered());
	}

	function acceptOffer() {
		router.push('/check-in-setup');
		dismissOffer();
	}

	return (
		<Card variant="tinted" className="flex-row gap-3 pb-1 pt-3">
			<Icon name="chatbubble-ellipses" size={24} color="tint" />
			<View className="flex-1">
				<Text variant="strong">Add a weekly check-in</Text>
				<Text variant="secondary">One question each on work, family, money and learning.</Text>
				<View className="flex-row flex-wrap gap-x-6">
					<Button variant="text" label="Set up check-in" className="px-0" onPress={acceptOffer} />
					<Button variant="text" label="Not now" className="px-0" onPress={dismissOffer} />
				</View>
			</View>
		</Card>
	);
}
