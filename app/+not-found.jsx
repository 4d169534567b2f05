import { useSelector } from 'react-redux';

import { NotFoundState } from '@/components/ui/not-found-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { selectIsOnboarded } from '@/store/onboardingSlice';

export default function NotFoundScreen() {
	const isOnboarded = useSelector(selectIsOnboarded);
	const exitProps = isOnboarded ? {} : { exitLabel: 'Get started', exitHref: '/welcome' };

	return (
		<StackScreen title="Not found">
			<NotFoundState title="This page does not exist" {...exitProps} />
		</StackScreen>
	);
}
