import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { CONNECTION_FAILURES } from '@/components/health/connectionFailures';
import OpenHealthSettingsButton from '@/components/health/OpenHealthSettingsButton';
import PermissionHeading from '@/components/health/PermissionHeading';
import ReconnectSteps from '@/components/health/ReconnectSteps';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { selectIsOnboarded } from '@/store/onboardingSlice';

function FailureActions({ failure, onRetry }) {
	const isOnboarded = useSelector(selectIsOnboarded);
	const closeScreen = useCloseScreen();

	const retryAction = { label: 'Try again', onPress: onRetry };
	const exitAction = isOnboarded
		? { label: 'Close', onPress: closeScreen }
		: { label: 'Continue with check-ins', onPress: () => router.replace('/check-in-setup') };

	if (failure.isPermanent) {
		return <Button {...exitAction} />;
	}
	const [primaryAction, secondaryAction] =
		isOnboarded || failure.isError ? [retryAction, exitAction] : [exitAction, retryAction];
	return (
		<>
			<Button {...primaryAction} />
			<Button variant="text" {...secondaryAction} />
		</>
	);
}

export default function ConnectionFailure({ status, onRetry }) {
	const failure = CONNECTION_FAILURES[status];
	const { icon, title, message, isError } = failure;

	return (
		<ScreenBody footer={<FailureActions failure={failure} onRetry={onRetry} />}>
			<PermissionHeading icon={icon} title={title} message={message} isError={isError} />
			<Card variant="missing" accessible className="py-3">
				<Text variant="strong">Health metrics will show as missing</Text>
				<Text variant="secondary">
					{failure.isPermanent
						? 'Missing data is never counted as zero.'
						: 'You can connect them later in Settings.'}
				</Text>
			</Card>
			{failure.hasReconnectSteps && (
				<>
					<SectionHeading title="To allow access" />
					<ReconnectSteps />
				</>
			)}
			{failure.hasStoreLink && <OpenHealthSettingsButton label="Open Google Play" />}
		</ScreenBody>
	);
}
