import { Stack } from 'expo-router';

import BackfillProgress from '@/components/health/BackfillProgress';
import ConnectionFailure from '@/components/health/ConnectionFailure';
import PermissionRequest from '@/components/health/PermissionRequest';
import { useHealthBackfill } from '@/hooks/useHealthBackfill';

function PermissionStage() {
	const { status, progress, startBackfill } = useHealthBackfill();

	switch (status) {
		case 'idle':
			return <PermissionRequest onContinue={startBackfill} />;
		case 'reading':
			return <BackfillProgress progress={progress} />;
		default:
			return <ConnectionFailure status={status} onRetry={startBackfill} />;
	}
}

export default function PermissionScreen() {
	return (
		<>
			<Stack.Screen options={{ title: 'Health data' }} />
			<PermissionStage />
		</>
	);
}
