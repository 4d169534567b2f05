import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { EmptyState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { selectIsOnboarded } from '@/store/onboardingSlice';

export default function NotFoundScreen() {
	const isOnboarded = useSelector(selectIsOnboarded);
	const action = isOnboarded
		? { label: 'Go to Changelog', onPress: () => router.dismissTo('/') }
		: { label: 'Get started', onPress: () => router.dismissTo('/welcome') };

	return (
		<StackScreen title="Not found">
			<EmptyState
				icon="trail-sign-outline"
				title="This page does not exist"
				message="The link may be incomplete or out of date."
				action={action}
			/>
		</StackScreen>
	);
}
